import type { DeviceAdapters } from '~/services/dependencies';
import { createImageEncoder } from '~/services/device/image-encoder';

import { createBrowserDocuments } from './browser-documents';
import { browserFileStorage } from './browser-files';
import { BrowserSignaturePad } from './browser-signature-pad';

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** Replaces what only a phone has. SQLite, the camera, the picker and the image encoder stay the real libraries. */
export function createBrowserStandIns(device: DeviceAdapters, apiUrl: string): DeviceAdapters {
  return {
    ...device,
    secrets: device.preferences,
    files: browserFileStorage,
    imageEncoder: createImageEncoder(browserFileStorage),
    documents: createBrowserDocuments(apiUrl),
    deviceLock: { confirmOwner: async (prompt) => window.confirm(prompt) },
    SignaturePad: BrowserSignaturePad,
    photoSources: {
      ...device.photoSources,
      openSystemSettings: async () =>
        window.alert('In a browser, allow the camera in the site settings of the address bar.'),
    },
    readLocale() {
      // In a browser, expo-localization reports no first weekday.
      const { firstDay = 1 } =
        (new Intl.Locale(navigator.language) as LocaleWithWeekInfo).getWeekInfo?.() ?? {};
      return { ...device.readLocale(), firstWeekday: firstDay % 7 };
    },
  };
}
