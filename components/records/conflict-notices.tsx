import { useAction } from '~/components/shell/use-action';
import { EditButton } from '~/components/subscription/edit-buttons';
import { Notice } from '~/components/ui/notice';
import { Text } from '~/components/ui/text';
import { GitCompareArrowsIcon } from '~/lib/icons';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { pickFields } from '~/models/json';
import type { AppRecord } from '~/models/records';
import type { FieldConflict } from '~/models/records/fields';
import { type ConflictChoice, listConflictChoices } from '~/models/sync/conflict-choices';
import { useAccount } from '~/providers/account';
import { describeRecord, formatFieldValue, getFieldLabel } from '~/services/describe/fields';

function ConflictNotice({ record, conflict }: { record: AppRecord; conflict: FieldConflict }) {
  const localizer = useLocalizer();
  const { t, messages, today, formatRelativeDateTime } = localizer;
  const { writer } = useAccount();
  const { runAction } = useAction();
  const currentValue = describeRecord(record, localizer).find(({ field }) => field === conflict.field)?.value;

  function applyChoice({ changes }: ConflictChoice) {
    return writer.saveRecord({ ...record, changes, original: pickFields(record.data, Object.keys(changes)) });
  }

  return (
    <Notice
      tone="caution"
      icon={GitCompareArrowsIcon}
      title={t('conflicts.title', { field: getFieldLabel(record.type, conflict.field, localizer) })}
      message={t('conflicts.currentValue', { value: currentValue || t('common.notRecorded') })}
      actions={listConflictChoices(record, conflict, today).map((choice) => (
        <EditButton
          key={choice.action}
          variant="link"
          label={t(`conflicts.${choice.action}`)}
          onPress={() => runAction(() => applyChoice(choice))}
        />
      ))}
    >
      <Text variant="small" color="caution">
        {joinParts(messages.records[record.type], formatRelativeDateTime(conflict.updatedAt))}
      </Text>
      <Text selectable className="my-1">
        {formatFieldValue(conflict.field, conflict.value, localizer)}
      </Text>
    </Notice>
  );
}

/** Shows each value that lost a sync conflict, until she keeps or dismisses it. */
export function ConflictNotices({ records }: { records: AppRecord[] }) {
  return records.flatMap((record) =>
    record.data.conflicts.map((conflict, index) => (
      <ConflictNotice key={`${record.type}/${record.id}/${index}`} record={record} conflict={conflict} />
    )),
  );
}
