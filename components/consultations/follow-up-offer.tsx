import { View } from 'react-native';

import { getFormPath, navigateTo } from '~/components/shell/routes';
import { EditButton } from '~/components/subscription/edit-buttons';
import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { FOLLOW_UP_WEEKS, getFollowUpStart } from '~/models/scheduling';
import { useCurrentTime } from '~/providers/current-time';
import { useAccountQuery } from '~/providers/queries';
import { readClientVisits } from '~/services/queries/clients';

/** Offers the follow-up dates that are still in the future, and says if something is booked already. */
export function FollowUpOffer({ clientId, consultationAt }: { clientId: string; consultationAt: string }) {
  const { t, formatRelativeDateTime } = useLocalizer();
  const now = useCurrentTime();
  const bookedAt = useAccountQuery(['visits', clientId], ({ database }) =>
    readClientVisits(database, clientId, now),
  ).data?.nextAppointmentAt;
  const options = FOLLOW_UP_WEEKS.map((weeks) => ({
    weeks,
    followUpAt: getFollowUpStart(consultationAt, weeks),
  })).filter(({ followUpAt }) => new Date(followUpAt) > now);
  if (options.length === 0) return null;

  return (
    <Card isTinted className="px-3.5">
      <Text variant="label">{t('consultations.followUpTitle')}</Text>
      <Text variant="small">
        {bookedAt
          ? t('consultations.alreadyBooked', { time: formatRelativeDateTime(bookedAt) })
          : t('clients.nothingBooked')}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        {options.map(({ weeks, followUpAt }) => (
          <EditButton
            key={weeks}
            variant="secondary"
            label={t('consultations.followUpWeeks', { weeks })}
            onPress={() => navigateTo(getFormPath(clientId, 'appointment'), { followUpAt })}
            className="grow px-2"
          />
        ))}
      </View>
    </Card>
  );
}
