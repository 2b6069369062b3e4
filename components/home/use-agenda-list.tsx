import { View } from 'react-native';

import { AppointmentCard } from '~/components/appointments/appointment-card';
import { NoClients } from '~/components/clients/no-clients';
import { navigateTo } from '~/components/shell/routes';
import { QueryPlaceholder } from '~/components/shell/status-screens';
import { EditButton } from '~/components/subscription/edit-buttons';
import { TrialNotice } from '~/components/subscription/trial-notice';
import { FirstDownloadProgress } from '~/components/sync/first-download';
import { EmptyState } from '~/components/ui/empty-state';
import type { ListProps } from '~/components/ui/list';
import { Heading } from '~/components/ui/text';
import { TileGrid } from '~/components/ui/tile';
import { CalendarDaysIcon, CalendarPlusIcon, UsersIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { UPCOMING_DAYS } from '~/models/scheduling';
import { useAccountQuery } from '~/providers/queries';
import {
  type AgendaItem,
  listAppointments,
  listUnsettledAppointments,
} from '~/services/queries/appointments';
import { countClients } from '~/services/queries/clients';

function HomeTiles({ clientCount, upcomingCount }: { clientCount: number; upcomingCount: number }) {
  const { t, formatNumber } = useLocalizer();
  return (
    <TileGrid
      tiles={[
        {
          icon: UsersIcon,
          title: t('clients.title'),
          summary: t('home.files', { count: clientCount, total: formatNumber(clientCount) }),
          path: '/clients',
        },
        {
          icon: CalendarDaysIcon,
          title: t('sections.appointment'),
          summary: t('home.upcoming', { total: upcomingCount, days: UPCOMING_DAYS }),
          path: '/appointments',
        },
      ]}
    />
  );
}

/** Returns the props of Home's list: earlier appointments that still need a status, then today and the next days. */
export function useAgendaList(): ListProps<AgendaItem> {
  const { t, today, formatDayHeading } = useLocalizer();
  const query = useAccountQuery(['home', today], async ({ database }) => {
    const [clientCount, unsettled, upcoming] = await Promise.all([
      countClients(database),
      listUnsettledAppointments(database, today),
      listAppointments(database, today, UPCOMING_DAYS + 1),
    ]);
    return {
      clientCount,
      upcomingCount: upcoming.filter(({ data }) => data.status === 'scheduled').length,
      items: [...unsettled, ...upcoming.filter(({ data }) => data.status !== 'cancelled')],
    };
  });
  const overview = query.data;
  const getHeading = ({ day }: AgendaItem) => (day < today ? t('home.unsettled') : formatDayHeading(day));

  function renderEmptyState() {
    if (!overview) return <QueryPlaceholder query={query} />;
    if (overview.clientCount === 0) return <NoClients />;
    return (
      <EmptyState
        icon={CalendarPlusIcon}
        title={t('clients.nothingBooked')}
        message={t('home.freeWeek', { days: UPCOMING_DAYS })}
      >
        <EditButton
          variant="secondary"
          label={t('entries.appointment.add')}
          onPress={() => navigateTo('/appointments/new')}
        />
      </EmptyState>
    );
  }

  return {
    items: overview?.items ?? [],
    empty: renderEmptyState(),
    header: (
      <View className="gap-3 pt-2">
        <TrialNotice />
        {overview && overview.clientCount > 0 && (
          <>
            <FirstDownloadProgress />
            <HomeTiles {...overview} />
          </>
        )}
      </View>
    ),
    renderItem: (item, previous) => (
      <>
        {(!previous || getHeading(previous) !== getHeading(item)) && (
          <Heading className="-mb-1 mt-4">{getHeading(item)}</Heading>
        )}
        <AppointmentCard item={item} showsDate={item.day < today} />
      </>
    ),
  };
}
