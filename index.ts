import { parseHttpsUrl } from '~/services/api/transport';
import { createDeviceAdapters } from '~/services/device';
import { startApp } from '~/start-app';

startApp({
  ...createDeviceAdapters(),
  apiUrl: parseHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
  billing: null,
});
