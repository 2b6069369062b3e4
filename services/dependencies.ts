import type { ComponentType, Ref } from 'react';

import type { RegionalSettings } from '~/lib/localizer';
import type { Billing } from '~/services/billing';
import type { DeviceLock } from '~/services/consent/handover';
import type { Signature } from '~/services/consent/signing';
import type { ImageEncoder, PhotoSources } from '~/services/media/photo-library';
import type { DocumentOutput } from '~/services/pdf/export-pdf';
import type { Platform } from '~/services/platform';

export interface CameraHandle {
  /** Returns the URI of a temporary file. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  onReady: () => void;
  onError: () => void;
}

export interface SignaturePadHandle {
  readSignature(): Promise<Signature>;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
}

export interface DeviceAdapters extends Platform {
  /** `languageCodes` lists the phone's languages in order of preference. */
  readLocale: () => RegionalSettings & { languageCodes: (string | null)[] };
  imageEncoder: ImageEncoder;
  photoSources: PhotoSources;
  documents: DocumentOutput;
  deviceLock: DeviceLock;
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Fills its parent. Remount it to clear it. */
  SignaturePad: ComponentType<SignaturePadProps>;
}

/** What an entry point hands to the app. */
export interface Dependencies extends DeviceAdapters {
  /** Null when the build has no usable server address. The app then says so and does not start. */
  apiUrl: string | null;
  /** Null when the build has no store adapter. */
  billing: Billing | null;
}
