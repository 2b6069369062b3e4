import { useState } from 'react';
import { View } from 'react-native';

import { navigateTo } from '~/components/shell/routes';
import { EditButton } from '~/components/subscription/edit-buttons';
import { Screen } from '~/components/ui/screen';
import { SearchInput } from '~/components/ui/search-input';
import { PlusIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { CONTENT_COLUMN } from '~/lib/theme';

import { ClientResults } from './client-results';

export function AddClientButton() {
  const { t } = useLocalizer();
  return <EditButton icon={PlusIcon} label={t('clients.add')} onPress={() => navigateTo('/clients/new')} />;
}

function ClientSearch({ onSelect }: { onSelect?: (clientId: string) => void }) {
  const [query, setQuery] = useState('');
  return (
    <>
      <View className="py-1" style={CONTENT_COLUMN}>
        <SearchInput value={query} onChange={setQuery} />
      </View>
      <ClientResults query={query} onSelect={onSelect} />
    </>
  );
}

/** Opens the chosen client's file, unless `onSelect` uses the choice for something else. */
export function ClientListScreen({
  title,
  onSelect,
}: {
  title?: string;
  onSelect?: (clientId: string) => void;
}) {
  const { t } = useLocalizer();
  return (
    <Screen title={title ?? t('clients.title')} footer={<AddClientButton />}>
      <ClientSearch onSelect={onSelect} />
    </Screen>
  );
}
