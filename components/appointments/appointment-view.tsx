import { min as getEarliestDate } from 'date-fns/min';

import { EntryLayout, type EntryViewProps, OpenFileButton } from '~/components/entries/entry-layout';
import { FieldRow } from '~/components/form/field-row';
import { MedicalAlert } from '~/components/medical/medical-alert';
import { getFormPath, navigateTo } from '~/components/shell/routes';
import { useAction } from '~/components/shell/use-action';
import { EditButton } from '~/components/subscription/edit-buttons';
import { requestConfirmation } from '~/components/ui/confirm-dialog';
import { FieldList } from '~/components/ui/field-list';
import { CheckIcon, ClipboardListIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import type { RecordData } from '~/models/records';
import { getEntryDay } from '~/models/records/entry-date';
import { useAccount } from '~/providers/account';
import { useDependencies } from '~/providers/dependencies';
import { useClientRecords, useRecord } from '~/providers/queries';
import { listRecordedFields } from '~/services/describe/fields';

type Status = RecordData<'appointment'>['status'];

export function AppointmentView({ entry, client }: EntryViewProps<'appointment'>) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { clock } = useDependencies();
  const { writer } = useAccount();
  const { runAction } = useAction();
  const history = useRecord('medicalHistory', client.id).data;
  const hasConsultation = useClientRecords(client.id, 'consultation').data?.some(
    (consultation) => getEntryDay(consultation) === getEntryDay(entry),
  );
  const { status, startAt } = entry.data;
  const isOnLaterDay = getEntryDay(entry) > localizer.today;

  function recordConsultation(): void {
    navigateTo(getFormPath(client.id, 'consultation'), {
      at: getEarliestDate([startAt, clock.now()]).toISOString(),
    });
  }

  async function setStatus(nextStatus: Status): Promise<void> {
    await writer.saveRecord({ ...entry, changes: { status: nextStatus } });
    if (nextStatus !== 'done' || hasConsultation) return;
    const question = {
      title: t('appointments.recordTitle'),
      message: t('appointments.recordMessage'),
      confirmLabel: t('appointments.record'),
      cancelLabel: t('common.notNow'),
    };
    if (await requestConfirmation(question)) recordConsultation();
  }

  function renderStatusButton(nextStatus: Status) {
    const appearance = nextStatus === 'done' ? { icon: CheckIcon } : { variant: 'secondary' as const };
    return (
      <EditButton
        {...appearance}
        label={t(`appointments.markAs.${nextStatus}`)}
        onPress={() => runAction(() => setStatus(nextStatus))}
      />
    );
  }

  function renderPrimaryAction() {
    if (status === 'scheduled') return isOnLaterDay ? null : renderStatusButton('done');
    if (status !== 'done' || hasConsultation) return null;
    return (
      <EditButton icon={ClipboardListIcon} label={t('appointments.record')} onPress={recordConsultation} />
    );
  }

  return (
    <EntryLayout
      entry={entry}
      client={client}
      heading={`${localizer.formatDayWithWeekday(startAt)}, ${localizer.formatTime(startAt)}`}
      footer={renderPrimaryAction()}
    >
      <MedicalAlert history={history} />
      <OpenFileButton clientId={client.id} />
      <FieldList fields={listRecordedFields(entry, localizer, ['startAt', 'status'])} />
      {status === 'scheduled' ? (
        <FieldRow>
          {renderStatusButton('cancelled')}
          {!isOnLaterDay && renderStatusButton('no_show')}
        </FieldRow>
      ) : (
        renderStatusButton('scheduled')
      )}
    </EntryLayout>
  );
}
