import { randomUUID } from 'node:crypto';

import { createEmitter } from '~/services/emitter';
import type { FileStorage, KeyValueStore, Platform } from '~/services/platform';

import { createSqliteDriver } from './sqlite-driver';

export function createTestClock(initialTime = '2027-01-07T10:00:00.000Z') {
  let timeMs = Date.parse(initialTime);
  return {
    now: () => new Date(timeMs),
    setTime: (time: string) => void (timeMs = Date.parse(time)),
    advanceTime: (durationMs: number) => void (timeMs += durationMs),
  };
}

function createMemoryKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createMemoryFileStorage(): FileStorage {
  const directories = new Map<string, Map<string, Uint8Array>>();
  return {
    openDirectory(directoryName) {
      const files = directories.get(directoryName) ?? new Map<string, Uint8Array>();
      directories.set(directoryName, files);
      return {
        writeFile: async (name, bytes) => void files.set(name, bytes),
        readFile: async (name) => files.get(name) ?? null,
        getFileUri: async (name) => (files.has(name) ? `memory://${directoryName}/${name}` : null),
        listFiles: async () => [...files.keys()],
        deleteFile: async (name) => void files.delete(name),
      };
    },
    deleteDirectory: async (directoryName) => directories.get(directoryName)?.clear(),
    deleteTemporaryFile: () => undefined,
    clearTemporaryFiles: async () => undefined,
  };
}

function createTestNetwork() {
  const events = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return events.subscribe(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      events.emit(value);
    },
  };
}

function createTestLifecycle() {
  const events = createEmitter<void>();
  return { subscribeToResume: events.subscribe, emitResume: () => events.emit() };
}

/** A device whose clock, network and lifecycle the test controls. Pass `databaseDirectory` to survive a restart. */
export function createTestPlatform(databaseDirectory?: string) {
  return {
    clock: createTestClock(),
    createId: (): string => randomUUID(),
    databases: createSqliteDriver(databaseDirectory),
    files: createMemoryFileStorage(),
    secrets: createMemoryKeyValueStore(),
    preferences: createMemoryKeyValueStore(),
    network: createTestNetwork(),
    lifecycle: createTestLifecycle(),
  } satisfies Platform;
}
