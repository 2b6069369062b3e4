import type { DatabaseDriver } from '~/services/db/database';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state soon after subscribing, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToResume(listener: () => void): Unsubscribe;
}

/** A flat directory of private files, addressed by relative name. */
export interface FileDirectory {
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Returns null when the file does not exist. */
  readFile(name: string): Promise<Uint8Array | null>;
  /** Returns a URI that an image view can load, or null when the file does not exist. Do not persist it. */
  getFileUri(name: string): Promise<string | null>;
  listFiles(): Promise<string[]>;
  deleteFile(name: string): Promise<void>;
}

export interface FileStorage {
  openDirectory(name: string): FileDirectory;
  deleteDirectory(name: string): Promise<void>;
  /** Deletes a file that the camera, the picker or the image encoder produced. */
  deleteTemporaryFile(uri: string): void;
  /** Deletes exported PDFs, and any camera file that a killed app left behind. */
  clearTemporaryFiles(): Promise<void>;
}

/** The device capabilities that storage, sessions and sync need. */
export interface Platform {
  clock: Clock;
  createId: () => string;
  databases: DatabaseDriver;
  files: FileStorage;
  /** The device keystore. Keys allow letters, digits, ".", "-" and "_"; values stay under 2 KB. */
  secrets: KeyValueStore;
  preferences: KeyValueStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
}
