import { memo } from 'react';
import { View } from 'react-native';

import { AppointmentBadge } from '~/components/entries/status-badges';
import { MedicalMark } from '~/components/medical/medical-alert';
import { useOpenRecord } from '~/components/shell/use-open-record';
import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { useIsCompact } from '~/lib/text-size';
import { getFullName } from '~/models/records/client';
import { formatFieldValue } from '~/services/describe/fields';
import type { AgendaItem } from '~/services/queries/appointments';

/** With `showsDate`, the day replaces the duration, for a list that is not grouped by day. */
export const AppointmentCard = memo(function AppointmentCard({
  item: { id, data, client },
  showsDate,
}: {
  item: AgendaItem;
  showsDate?: boolean;
}) {
  const localizer = useLocalizer();
  const { t, formatTime, formatShortDate } = localizer;
  const timeColumnClass = localizer.showsDayPeriod() ? 'min-w-[76px]' : 'min-w-[52px]';
  const openRecord = useOpenRecord();
  const isCompact = useIsCompact();
  return (
    <Card
      onPress={() => openRecord({ clientId: client.id, type: 'appointment', id })}
      className={`mt-3 px-3.5 ${isCompact ? 'gap-1' : 'flex-row gap-3'}`}
    >
      <View className={isCompact ? 'flex-row items-baseline gap-2' : timeColumnClass}>
        <Text variant="label">{formatTime(data.startAt)}</Text>
        <Text variant="small">
          {showsDate
            ? formatShortDate(data.startAt)
            : formatFieldValue('durationMin', data.durationMin, localizer)}
        </Text>
      </View>
      <View className={`flex-row items-center gap-2 ${isCompact ? '' : 'flex-1'}`}>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Text variant="label">{getFullName(client)}</Text>
            <Text variant="small">{t(`options.type.${data.type}`)}</Text>
          </View>
          <AppointmentBadge appointment={data} hidesScheduled />
        </View>
        {client.hasMedicalAlert && <MedicalMark />}
      </View>
    </Card>
  );
});
