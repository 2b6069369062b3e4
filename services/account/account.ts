import type { Professional } from '~/models/auth';
import type { Instant } from '~/models/dates';
import type { AccountApi } from '~/services/api/account-api';
import type { Billing } from '~/services/billing';
import { type Handover, openHandover } from '~/services/consent/handover';
import { type Database, openDatabase } from '~/services/db/database';
import { type ChangeEvent, createRecordWriter, type RecordWriter } from '~/services/db/record-writer';
import { createEmitter, type Emitter } from '~/services/emitter';
import { createMediaStore, type MediaStore } from '~/services/media/media-store';
import type { Clock, Platform } from '~/services/platform';
import { createSyncService, type SyncService } from '~/services/sync/sync-service';

import { createEntitlementMonitor, type EntitlementMonitor } from './entitlement-monitor';
import { openServerClock } from './server-clock';

/** Everything that belongs to the signed-in professional. Closing it releases all of it. */
export interface Account {
  /** As of sign-in or launch. A `professional` record overrides its name, business name and licence number. */
  professional: Professional;
  api: AccountApi;
  database: Database;
  /** The server's time as this device estimates it. */
  clock: Clock;
  writer: RecordWriter;
  media: MediaStore;
  changes: Emitter<ChangeEvent>;
  sync: SyncService;
  entitlement: EntitlementMonitor;
  handover: Handover;
  close(): Promise<void>;
}

export interface AccountOptions {
  professional: Professional;
  api: AccountApi;
  billing: Billing | null;
  /** Known when the account is opened by a sign-in. */
  serverTime?: Instant;
  isNewAccount: boolean;
  onProfessionalFetched: (professional: Professional) => Promise<void>;
}

function getStorageNames(accountId: string) {
  return {
    database: `account-${accountId}.db`,
    mediaDirectory: `media-${accountId}`,
    subscription: `subscription.${accountId}`,
  };
}

export async function openAccount(platform: Platform, options: AccountOptions): Promise<Account> {
  const { professional, api, billing, serverTime, isNewAccount } = options;
  const names = getStorageNames(professional.id);
  const database = await openDatabase(platform.databases, names.database);
  const clock = await openServerClock(database, platform.clock);
  if (serverTime) await clock.calibrateWith(Promise.resolve({ serverTime }));

  const entitlement = await createEntitlementMonitor({
    ...platform,
    clock,
    billing,
    preferenceKey: names.subscription,
    trialEndsAt: professional.trialEndsAt,
    async fetchTrialEnd() {
      const response = await clock.calibrateWith(api.getAccount());
      await options.onProfessionalFetched(response.professional);
      return response.professional.trialEndsAt;
    },
  });
  const handover = await openHandover(database);
  const changes = createEmitter<ChangeEvent>();
  const writer = createRecordWriter({ database, clock, changes, canEdit: entitlement.canEdit });
  const media = createMediaStore(database, platform.files.openDirectory(names.mediaDirectory));
  const sync = await createSyncService({ ...platform, clock, api, database, media, changes, isNewAccount });

  // A file that fails to delete is collected at the next launch.
  changes.subscribe(
    ({ previousMediaIds }) => void media.deleteUnreferenced(previousMediaIds).catch(() => undefined),
  );
  const garbageCollection = Promise.allSettled([
    media.collectGarbage(),
    platform.files.clearTemporaryFiles(),
  ]);
  const stopEntitlementChecks = entitlement.start();
  sync.start();

  async function close(): Promise<void> {
    stopEntitlementChecks();
    api.abortRequests();
    await Promise.allSettled([sync.stop(), garbageCollection, platform.files.clearTemporaryFiles()]);
    await database.close();
  }

  return { professional, api, database, clock, writer, media, changes, sync, entitlement, handover, close };
}

/** Deletes a closed account's data from this device. */
export async function deleteAccountStorage(
  { databases, files, preferences }: Platform,
  accountId: string,
): Promise<void> {
  const names = getStorageNames(accountId);
  await files.deleteDirectory(names.mediaDirectory);
  await databases.deleteDatabase(names.database);
  await preferences.removeItem(names.subscription);
}
