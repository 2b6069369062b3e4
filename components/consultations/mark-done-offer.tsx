import { useAction } from '~/components/shell/use-action';
import { EditButton } from '~/components/subscription/edit-buttons';
import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { showToast } from '~/components/ui/toast';
import { CheckIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import type { AppRecord } from '~/models/records';
import { findConsultationAppointment } from '~/models/scheduling';
import { useAccount } from '~/providers/account';
import { useClientRecords } from '~/providers/queries';

/** Offers to settle the appointment of a consultation that was recorded from the file. */
export function MarkDoneOffer({ clientId, consultationAt }: { clientId: string; consultationAt: string }) {
  const { t, formatTime } = useLocalizer();
  const { writer } = useAccount();
  const { runAction } = useAction();
  const { data: appointments = [] } = useClientRecords(clientId, 'appointment');
  const appointment = findConsultationAppointment(appointments, consultationAt);
  if (appointment?.data.status !== 'scheduled') return null;

  async function markAsDone(record: AppRecord<'appointment'>): Promise<void> {
    await writer.saveRecord({ ...record, changes: { status: 'done' } });
    showToast(t('common.saved'));
  }

  return (
    <Card isTinted className="gap-2 px-3.5">
      <Text variant="label">
        {t('consultations.openAppointment', { time: formatTime(appointment.data.startAt) })}
      </Text>
      <EditButton
        variant="secondary"
        icon={CheckIcon}
        label={t('appointments.markAs.done')}
        onPress={() => runAction(() => markAsDone(appointment))}
      />
    </Card>
  );
}
