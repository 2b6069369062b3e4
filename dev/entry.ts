import '@expo/metro-runtime';
import './stand-ins/browser.css';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBillingStandIn } from '~/dev/stand-ins/billing';
import { createBrowserStandIns } from '~/dev/stand-ins/browser';
import { runInSingleTab } from '~/dev/stand-ins/single-tab';
import { createDeviceAdapters } from '~/services/device';
import { startApp } from '~/start-app';

/** The dev API runs on the machine that serves the bundle. */
function buildApiUrl(bundleHost: string): string {
  const { hostname, port } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? port}`;
}

const deviceAdapters = createDeviceAdapters();
const billing = createBillingStandIn(deviceAdapters);

if (Platform.OS === 'web') {
  const apiUrl = buildApiUrl(location.host);
  runInSingleTab(() => startApp({ ...createBrowserStandIns(deviceAdapters, apiUrl), billing, apiUrl }));
} else {
  startApp({ ...deviceAdapters, billing, apiUrl: buildApiUrl(Constants.expoConfig?.hostUri ?? 'localhost') });
}
