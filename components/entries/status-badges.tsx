import { View } from 'react-native';

import { Badge } from '~/components/ui/badge';
import { useLocalizer } from '~/lib/localizer-context';
import type { AppRecord, EntryType, RecordData } from '~/models/records';
import { needsStatus } from '~/models/scheduling';
import { useCurrentTime } from '~/providers/current-time';

const STATUS_TONES = {
  scheduled: 'primary',
  done: 'success',
  cancelled: 'neutral',
  no_show: 'neutral',
  draft: 'neutral',
  client_signed: 'caution',
  completed: 'success',
} as const;

export function AppointmentBadge({
  appointment,
  hidesScheduled,
}: {
  appointment: RecordData<'appointment'>;
  hidesScheduled?: boolean;
}) {
  const { t } = useLocalizer();
  if (needsStatus(appointment, useCurrentTime()))
    return <Badge tone="caution" label={t('appointments.needsStatus')} />;
  if (hidesScheduled && appointment.status === 'scheduled') return null;
  return <Badge tone={STATUS_TONES[appointment.status]} label={t(`options.status.${appointment.status}`)} />;
}

/** Renders nothing for the entry types that have no status. */
export function EntryBadge({ entry }: { entry: AppRecord<EntryType> }) {
  const { t } = useLocalizer();
  if (entry.type !== 'appointment' && entry.type !== 'consentForm') return null;
  return (
    <View className="mt-1.5 flex-row">
      {entry.type === 'appointment' ? (
        <AppointmentBadge appointment={entry.data} />
      ) : (
        <Badge tone={STATUS_TONES[entry.data.status]} label={t(`options.status.${entry.data.status}`)} />
      )}
    </View>
  );
}
