import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { ServerContext } from '~/server/context';
import { openDirectoryStorage } from '~/server/media/directory-storage';
import { openPostgresStore } from '~/server/store/postgres';

import { createMemoryMediaStorage } from './memory-media-storage';
import { createMemoryState, type MemoryState } from './memory-state';
import { createMemoryStore } from './memory-store';

export type ServerStorage = Pick<ServerContext, 'store' | 'mediaStorage'>;

/** In-memory storage that is loaded from `snapshotPath` and saved there after every change. */
export function openStandInStorage(snapshotPath: string): ServerStorage {
  mkdirSync(dirname(snapshotPath), { recursive: true });
  const state = existsSync(snapshotPath)
    ? (deserialize(readFileSync(snapshotPath)) as MemoryState)
    : createMemoryState();

  function saveSnapshot(): void {
    writeFileSync(`${snapshotPath}.tmp`, serialize(state));
    renameSync(`${snapshotPath}.tmp`, snapshotPath);
  }

  return { store: createMemoryStore(state, saveSnapshot), mediaStorage: createMemoryMediaStorage(state) };
}

export async function openPostgresStorage(
  databaseUrl: string,
  mediaDirectory: string,
): Promise<ServerStorage> {
  return {
    store: await openPostgresStore(databaseUrl),
    mediaStorage: await openDirectoryStorage(mediaDirectory),
  };
}
