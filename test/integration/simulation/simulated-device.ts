import { randomUUID } from 'node:crypto';

import type { Random } from '~/dev/sample-data/random';
import type { ServerContext } from '~/server/context';
import { pullRecords } from '~/server/sync/pull';
import { pushRecords } from '~/server/sync/push';
import { openServerClock } from '~/services/account/server-clock';
import { ApiError } from '~/services/api/api-error';
import { openDatabase } from '~/services/db/database';
import { type ChangeEvent, createRecordWriter } from '~/services/db/record-writer';
import { createEmitter } from '~/services/emitter';
import { createMediaStore } from '~/services/media/media-store';
import type { SyncApi } from '~/services/sync/sync-context';
import { createSyncService } from '~/services/sync/sync-service';
import { createTestPlatform } from '~/test/support/test-platform';

export interface SimulatedServer {
  context: ServerContext;
  accountId: string;
  files: Map<string, Uint8Array>;
}

const cloneAsJson = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

/** The real write path and sync on real SQLite, with injected network faults, crashes and clock errors. */
export async function createSimulatedDevice({ context, accountId, files }: SimulatedServer, random: Random) {
  const platform = createTestPlatform();
  const connection = await platform.databases.openConnection('account.db');
  const conditions = { faultProbability: 0, clockErrorMs: 0, hasCrashed: false, duringCall: async () => {} };
  const isFaultDue = () => random.nextBoolean(conditions.faultProbability);

  /** A crash aborts the open transaction, and nothing more is committed until the relaunch. */
  async function executeScript(sql: string): Promise<void> {
    if (sql === 'COMMIT' && (conditions.hasCrashed ||= isFaultDue())) throw new Error('Simulated crash');
    return connection.executeScript(sql);
  }

  async function callServer<Reply>(handleRequest: () => Promise<Reply>): Promise<Reply> {
    if (isFaultDue()) throw new ApiError('unreachable', 'The request was lost');
    const reply = await handleRequest();
    await conditions.duringCall();
    if (isFaultDue()) throw new ApiError('timeout', 'The reply was lost');
    return reply;
  }

  const api: SyncApi = {
    pushRecords: (request) =>
      callServer(() => pushRecords(context, accountId, cloneAsJson(request)).then(cloneAsJson)),
    pullRecords: (request) => callServer(() => pullRecords(context, accountId, request).then(cloneAsJson)),
    uploadMedia: (id, _kind, bytes) => callServer(async () => void files.set(id, bytes)),
    downloadMedia: (id) =>
      callServer(async () => files.get(id) ?? Promise.reject(new ApiError('not_found', id))),
  };

  async function launchApp() {
    conditions.hasCrashed = false;
    const database = await openDatabase(
      { ...platform.databases, openConnection: async () => ({ ...connection, executeScript }) },
      '',
    );
    const clock = await openServerClock(database, {
      now: () => new Date(context.clock.now().getTime() + conditions.clockErrorMs),
    });
    const changes = createEmitter<ChangeEvent>();
    const media = createMediaStore(database, platform.files.openDirectory('media'));
    await media.collectGarbage();
    const sync = await createSyncService({
      ...platform,
      createId: randomUUID,
      api,
      database,
      media,
      changes,
      clock,
      isNewAccount: false,
      maxPushRecords: 2,
    });
    return {
      database,
      media,
      sync,
      writer: createRecordWriter({ database, clock, changes, canEdit: () => true }),
    };
  }

  const device = {
    conditions,
    app: await launchApp(),
    async relaunch() {
      device.app = await launchApp();
    },
    close: connection.close,
  };
  return device;
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;
