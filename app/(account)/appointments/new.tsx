import { router, useLocalSearchParams } from 'expo-router';

import { ClientListScreen } from '~/components/clients/client-list-screen';
import { getFormPath } from '~/components/shell/routes';
import { useLocalizer } from '~/lib/localizer-context';

export default function NewAppointmentRoute() {
  const { t, today } = useLocalizer();
  const { day = today } = useLocalSearchParams<{ day?: string }>();
  return (
    <ClientListScreen
      title={t('appointments.chooseClient')}
      onSelect={(clientId) =>
        router.replace({ pathname: getFormPath(clientId, 'appointment'), params: { day } })
      }
      onAdd={() => router.replace({ pathname: '/clients/new', params: { day } })}
    />
  );
}
