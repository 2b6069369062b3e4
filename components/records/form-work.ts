import { createTaskQueue } from '~/services/task-queue';

/**
 * Orders the loading, background work and saving of all forms. Save therefore waits for a photo that is still being
 * encoded, and a reopened form loads its draft only after the closed one has finished writing it.
 */
export const enqueueFormWork = createTaskQueue();
