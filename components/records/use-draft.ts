import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { type JsonObject, listChangedFields, pickFields } from '~/models/json';
import { getMediaIds } from '~/models/media';
import { useAccount } from '~/providers/account';
import { useDependencies } from '~/providers/dependencies';
import { createDraftWriter, type DraftContent } from '~/services/db/draft-writer';
import type { FormSubject } from '~/services/queries/form-subject';

export type DraftStatus = 'none' | 'kept' | 'failed';

/** Stores the form's input as a draft on every change, and deletes the photos that the form no longer holds. */
export function useDraft(form: UseFormReturn, { id, draftKey, draft }: FormSubject, baseline: JsonObject) {
  const { database, media, changes } = useAccount();
  const { clock } = useDependencies();
  const [status, setStatus] = useState<DraftStatus>(draft ? 'kept' : 'none');
  const [writeDraft] = useState(() => createDraftWriter(database, draftKey));
  const lastWrite = useRef<Promise<void>>(null);
  const isSuspended = useRef(false);
  const heldMediaIds = useRef(getMediaIds(draft?.changes ?? {}));

  function buildContent(values: JsonObject): DraftContent | null {
    const changedFields = listChangedFields(baseline, values);
    if (changedFields.length === 0) return null;
    // A new entry keeps every field, because a default such as today's date is different tomorrow.
    const fields = draftKey.recordId !== id ? Object.keys(values) : changedFields;
    return {
      changes: pickFields(values, fields),
      original: pickFields(baseline, fields),
      updatedAt: clock.now().toISOString(),
    };
  }

  function storeDraft(content: DraftContent | null): void {
    if (isSuspended.current) return;
    const mediaIds = getMediaIds(content?.changes ?? {});
    const releasedMediaIds = heldMediaIds.current.filter((id) => !mediaIds.includes(id));
    heldMediaIds.current = mediaIds;
    lastWrite.current = writeDraft(content)
      .then(() => media.deleteUnreferenced(releasedMediaIds))
      .then(
        () => setStatus(content ? 'kept' : 'none'),
        () => setStatus('failed'),
      );
  }

  const storeCurrentValues = () => storeDraft(buildContent(form.getValues()));
  const handleChange = useEffectEvent(storeCurrentValues);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ name }) => name && handleChange() }),
    [form],
  );

  // The file lists unfinished forms, so it is refreshed when a form closes without saving.
  useEffect(
    () => () =>
      void lastWrite.current?.then(() => changes.emit({ origin: 'deviceOnly', previousMediaIds: [] })),
    [changes],
  );

  return {
    status,
    storeCurrentValues,
    deleteDraft: () => storeDraft(null),
    /** Runs a save with draft writes off, because a late write would bring the draft back. A failure turns them on again. */
    async replaceDraftWith(saveRecord: () => Promise<boolean>): Promise<boolean> {
      isSuspended.current = true;
      await lastWrite.current;
      lastWrite.current = null;
      let isSaved = false;
      try {
        isSaved = await saveRecord();
        return isSaved;
      } finally {
        isSuspended.current = isSaved;
        storeCurrentValues();
      }
    },
  };
}
