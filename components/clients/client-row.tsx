import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { MedicalMark } from '~/components/medical/medical-alert';
import { useOpenRecord } from '~/components/shell/use-open-record';
import { Avatar } from '~/components/ui/avatar';
import { Text } from '~/components/ui/text';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { getFullName } from '~/models/records/client';
import { describeLastVisit, describeNextAppointment } from '~/services/describe/visits';
import type { ClientSummary } from '~/services/queries/clients';

export const ClientRow = memo(function ClientRow({
  client,
  onSelect,
}: {
  client: ClientSummary;
  /** Defaults to opening the client's file. */
  onSelect?: (clientId: string) => void;
}) {
  const localizer = useLocalizer();
  const openRecord = useOpenRecord();
  const { id } = client;
  return (
    <Pressable
      role="button"
      onPress={() => (onSelect ? onSelect(id) : openRecord({ type: 'client', id, clientId: id }))}
      className="flex-row items-center gap-3 border-b border-border py-3 active:bg-tile"
    >
      <Avatar names={[client.firstName, client.lastName]} />
      <View className="flex-1">
        <Text variant="label">{getFullName(client)}</Text>
        <Text variant="small">
          {joinParts(describeLastVisit(client, localizer), describeNextAppointment(client, localizer))}
        </Text>
      </View>
      {client.hasMedicalAlert && <MedicalMark />}
    </Pressable>
  );
});
