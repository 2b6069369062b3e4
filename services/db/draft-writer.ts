import type { Database } from './database';
import { deleteDraft, type Draft, type DraftKey, saveDraft } from './drafts';

export type DraftContent = Omit<Draft, keyof DraftKey>;

/**
 * Returns a function that stores a form's latest draft, or deletes it when given null. There is no delay in which
 * a killed app could lose text: input that arrives during a write is stored by the next write.
 */
export function createDraftWriter(database: Database, key: DraftKey) {
  let queued: { content: DraftContent | null } | null = null;
  let activeWrite: Promise<void> | null = null;

  async function writeUntilCurrent(): Promise<void> {
    try {
      while (queued) {
        const { content } = queued;
        queued = null;
        await (content ? saveDraft(database, { ...key, ...content }) : deleteDraft(database, key));
      }
    } finally {
      activeWrite = null;
    }
  }

  return function writeDraft(content: DraftContent | null): Promise<void> {
    queued = { content };
    activeWrite ??= writeUntilCurrent();
    return activeWrite;
  };
}
