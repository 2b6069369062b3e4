import { type FieldPath, useFormContext } from 'react-hook-form';

import { useLocalizer } from '~/lib/localizer-context';
import { createRequiredContext } from '~/lib/required-context';
import type { AppRecord, RecordData, RecordType } from '~/models/records';
import type { Draft, DraftKey } from '~/services/db/drafts';
import { getFieldLabel } from '~/services/describe/fields';

/** What a form was opened on. It is read once, so that sync never changes an open form. */
export interface FormSubject {
  draftKey: DraftKey;
  /** The id that the record has, or will have once it is saved. */
  id: string;
  client: AppRecord<'client'> | null;
  record: AppRecord | null;
  draft: Draft | null;
}

export const [FormSubjectContext, useFormSubject] = createRequiredContext<FormSubject>('FormSubject');

/** Lets a field make Save wait for its background work, such as a photo that is still being encoded. */
export const [PendingWorkContext, usePendingWork] =
  createRequiredContext<(task: () => Promise<void>) => Promise<void>>('PendingWork');

/** The enclosing record form. `bindField` returns the control, name and label that every field component takes. */
export function useRecordFields<Type extends RecordType>(type: Type) {
  const localizer = useLocalizer();
  const form = useFormContext<RecordData<Type>>();
  const bindField = (name: FieldPath<RecordData<Type>>) => ({
    control: form.control,
    name,
    label: getFieldLabel(type, name, localizer),
  });
  return { form, bindField };
}
