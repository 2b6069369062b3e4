import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useId } from 'react';

import { PlaceholderScreen } from '~/components/shell/status-screens';
import { TrialNotice } from '~/components/subscription/trial-notice';
import { FieldList } from '~/components/ui/field-list';
import { ScrollScreen } from '~/components/ui/screen';
import { useLocalizer } from '~/lib/localizer-context';
import { isAccountLevelType, isKeyedByClientId, type RecordType, type TypedData } from '~/models/records';
import { getBlankData } from '~/models/records/blank-data';
import { useAccount, useIsEditingLocked } from '~/providers/account';
import { useDependencies } from '~/providers/dependencies';
import type { SqlReader } from '~/services/db/database';
import { type DraftKey, findDraft } from '~/services/db/drafts';
import { findRecord } from '~/services/db/record-queries';
import { describeRecord } from '~/services/describe/fields';

import { type FormSubject, FormSubjectContext } from './form-context';
import { RecordEditor, type RecordEditorProps } from './record-editor';

/** Returns null when the client, or the entry to edit, does not exist. */
async function loadSubject(reader: SqlReader, draftKey: DraftKey, id: string): Promise<FormSubject | null> {
  const { type, clientId, recordId } = draftKey;
  const [client, record, draft] = await Promise.all([
    clientId === null ? null : findRecord(reader, { type: 'client', id: clientId }),
    recordId === null ? null : findRecord(reader, { type, id: recordId }),
    findDraft(reader, draftKey),
  ]);
  const mustExist = recordId !== null && !isKeyedByClientId(type) && !isAccountLevelType(type);
  return (clientId !== null && !client) || (mustExist && !record)
    ? null
    : { draftKey, id, client, record, draft };
}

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
    queryFn: () => loadSubject(database, { type, clientId, recordId }, recordId ?? createId()),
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
