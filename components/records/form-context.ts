import { type FieldPath, useFormContext } from 'react-hook-form';

import { useLocalizer } from '~/lib/localizer-context';
import { createRequiredContext } from '~/lib/required-context';
import type { RecordData, RecordType } from '~/models/records';
import { getFieldLabel } from '~/services/describe/fields';
import type { FormSubject } from '~/services/queries/form-subject';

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
