import { router, useLocalSearchParams } from 'expo-router';

import { ClientForm } from '~/components/clients/client-form';
import { getClientPath, getFormPath } from '~/components/shell/routes';

/** With a `day` parameter, saving continues to an appointment on that day instead of the new file. */
export default function NewClientRoute() {
  const { day } = useLocalSearchParams<{ day?: string }>();

  function openNextScreen(clientId: string): void {
    if (day) router.replace({ pathname: getFormPath(clientId, 'appointment'), params: { day } });
    else router.replace(getClientPath(clientId));
  }

  return <ClientForm clientId={null} onSaved={openNextScreen} />;
}
