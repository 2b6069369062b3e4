import { useState } from 'react';
import { View } from 'react-native';

import { navigateTo } from '~/components/shell/routes';
import { EditButton } from '~/components/subscription/edit-buttons';
import { List } from '~/components/ui/list';
import { Screen } from '~/components/ui/screen';
import { SearchInput } from '~/components/ui/search-input';
import { PlusIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { CONTENT_COLUMN } from '~/lib/theme';

import { useClientList } from './use-client-list';

export function AddClientButton({ onPress = () => navigateTo('/clients/new') }: { onPress?: () => void }) {
  const { t } = useLocalizer();
  return <EditButton icon={PlusIcon} label={t('clients.add')} onPress={onPress} />;
}

function ClientSearch({ onSelect }: { onSelect?: (clientId: string) => void }) {
  const [query, setQuery] = useState('');
  const clientList = useClientList(query, { onSelect });
  return (
    <>
      <View className="py-1" style={CONTENT_COLUMN}>
        <SearchInput value={query} onChange={setQuery} />
      </View>
      <List {...clientList} />
    </>
  );
}

interface ClientListScreenProps {
  title?: string;
  /** Defaults to opening the client's file. */
  onSelect?: (clientId: string) => void;
  /** Defaults to opening the form of a new client. */
  onAdd?: () => void;
}

export function ClientListScreen({ title, onSelect, onAdd }: ClientListScreenProps) {
  const { t } = useLocalizer();
  return (
    <Screen title={title ?? t('clients.title')} footer={<AddClientButton onPress={onAdd} />}>
      <ClientSearch onSelect={onSelect} />
    </Screen>
  );
}
