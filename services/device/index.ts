import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import type { DeviceAdapters } from '~/services/dependencies';

import { CameraPreview } from './camera-preview';
import { deviceLock } from './device-lock';
import { documentOutput } from './documents';
import { fileStorage } from './file-storage';
import { createImageEncoder } from './image-encoder';
import { photoSources } from './photo-sources';
import { SignaturePad } from './signature-pad';
import { sqliteDriver } from './sqlite';

/** Lets a refresh that ends just after the phone locks store its tokens, and keeps them out of backups. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceAdapters(): DeviceAdapters {
  // NetInfo would otherwise poll a third-party host. This must precede the first listener.
  configureNetInfo({ reachabilityShouldRun: () => false });

  return {
    clock: { now: () => new Date() },
    createId: randomUUID,
    databases: sqliteDriver,
    files: fileStorage,
    preferences: AsyncStorage,
    secrets: {
      getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    network: {
      subscribe: (listener) => addNetworkListener((state) => listener(state.isConnected !== false)),
    },
    lifecycle: {
      subscribeToResume(listener) {
        const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
        return () => subscription.remove();
      },
    },
    readLocale() {
      const locales = getLocales();
      const [calendar] = getCalendars();
      return {
        languageCodes: locales.map((locale) => locale.languageCode),
        regionCode: locales[0].regionCode,
        uses24HourClock: calendar.uses24hourClock,
        firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      };
    },
    imageEncoder: createImageEncoder(fileStorage),
    photoSources,
    documents: documentOutput,
    deviceLock,
    CameraPreview,
    SignaturePad,
  };
}
