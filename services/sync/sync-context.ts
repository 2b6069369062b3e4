import type { ServerClock } from '~/services/account/server-clock';
import type { AccountApi } from '~/services/api/account-api';
import type { Database } from '~/services/db/database';
import type { ChangeEvent } from '~/services/db/record-writer';
import type { Emitter } from '~/services/emitter';
import type { MediaStore } from '~/services/media/media-store';

export type SyncApi = Pick<AccountApi, 'pushRecords' | 'pullRecords' | 'uploadMedia' | 'downloadMedia'>;

export interface SyncContext {
  api: SyncApi;
  database: Database;
  media: MediaStore;
  changes: Emitter<ChangeEvent>;
  clock: ServerClock;
  createId: () => string;
  /** Defaults to the server's limit. */
  maxPushRecords?: number;
  /**
   * Keeps this device's own pushes out of its pulls. It is new at each launch, so that a database restored
   * from a phone backup still receives what the device wrote after that backup.
   */
  writerId: string;
}
