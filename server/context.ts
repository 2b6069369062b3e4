import type { Mailer } from './mail/mailer';
import type { MediaStorage } from './media/media-storage';
import type { Store } from './store/store';

/** What an entry point hands to the server. */
export interface ServerContext {
  store: Store;
  mediaStorage: MediaStorage;
  mailer: Mailer;
  clock: { now(): Date };
}
