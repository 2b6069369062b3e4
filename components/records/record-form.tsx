import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useId } from 'react';

import { PlaceholderScreen } from '~/components/shell/status-screens';
import { TrialNotice } from '~/components/subscription/trial-notice';
import { FieldList } from '~/components/ui/field-list';
import { ScrollScreen } from '~/components/ui/screen';
import { useLocalizer } from '~/lib/localizer-context';
import { type RecordType, type TypedData } from '~/models/records';
import { getBlankData } from '~/models/records/blank-data';
import { useAccount, useIsEditingLocked } from '~/providers/account';
import { useDependencies } from '~/providers/dependencies';
import { type DraftKey } from '~/services/db/drafts';
import { describeRecord } from '~/services/describe/fields';
import { loadFormSubject } from '~/services/queries/form-subject';

import { FormSubjectContext } from './form-context';
import { enqueueFormWork } from './form-work';
import { RecordEditor, type RecordEditorProps } from './record-editor';

interface RecordFormProps<Type extends RecordType>
  extends Omit<RecordEditorProps<Type>, 'title'>, Omit<DraftKey, 'type'> {
  /** Defaults to the name of the record type. */
  title?: string;
  /** Actions that stay available while editing is locked. */
  readOnlyActions?: ReactNode;
}

/** The screen of every record form: loading, draft, validation, saving, and a read-only view while locked. */
export function RecordForm<Type extends RecordType>({
  clientId,
  recordId,
  readOnlyActions,
  ...editorProps
}: RecordFormProps<Type>) {
  const localizer = useLocalizer();
  const { type, defaults, title = localizer.messages.records[type] } = editorProps;
  const { database } = useAccount();
  const { createId } = useDependencies();
  const isLocked = useIsEditingLocked();
  const query = useQuery({
    // With isLocked in the key, a form that is unlocked again reloads the draft it had written.
    queryKey: ['form', useId(), type, clientId, recordId, isLocked],
    queryFn: () => enqueueFormWork(() => loadFormSubject(database, { type, clientId, recordId }, createId())),
  });

  if (!query.data) return <PlaceholderScreen title={title} query={query} />;
  if (isLocked) {
    const record =
      query.data.record ?? ({ type, data: { ...getBlankData<RecordType>(type), ...defaults } } as TypedData);
    return (
      <ScrollScreen title={title}>
        <TrialNotice />
        {recordId !== null && <FieldList fields={describeRecord(record, localizer)} />}
        {readOnlyActions}
      </ScrollScreen>
    );
  }
  return (
    <FormSubjectContext value={query.data}>
      <RecordEditor {...editorProps} title={title} />
    </FormSubjectContext>
  );
}
