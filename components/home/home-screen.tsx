import { useState } from 'react';
import { View } from 'react-native';

import { AddClientButton } from '~/components/clients/client-list-screen';
import { useClientList } from '~/components/clients/use-client-list';
import { Wordmark } from '~/components/shell/brand';
import { navigateTo } from '~/components/shell/routes';
import { IconButton } from '~/components/ui/button';
import { List } from '~/components/ui/list';
import { Screen } from '~/components/ui/screen';
import { SearchInput } from '~/components/ui/search-input';
import { Heading, Text } from '~/components/ui/text';
import { SettingsIcon } from '~/lib/icons';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { useIsCompact } from '~/lib/text-size';
import { CONTENT_COLUMN } from '~/lib/theme';
import { useSyncStatus } from '~/providers/account';
import { useCurrentTime } from '~/providers/current-time';
import { useProfile } from '~/providers/queries';
import { summarizeSync } from '~/services/sync/sync-status';

import { useAgendaList } from './use-agenda-list';

function getPartOfDay(hour: number) {
  if (hour < 12) return 'morning';
  return hour < 19 ? 'afternoon' : 'evening';
}

function Greeting() {
  const { t, today, formatLongDate } = useLocalizer();
  const hour = useCurrentTime().getHours();
  const [firstName] = useProfile().name.split(' ');
  const syncSummary = useSyncStatus(summarizeSync);
  const isCompact = useIsCompact();
  return (
    <View>
      <Heading variant={isCompact ? 'title' : 'display'} numberOfLines={2}>
        {t(`home.greeting.${getPartOfDay(hour)}`, { name: firstName })}
      </Heading>
      <Text variant="small">{joinParts(formatLongDate(today), t(`sync.summary.${syncSummary}`))}</Text>
    </View>
  );
}

function HomeContent() {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const clientList = useClientList(query, { isEnabled: isSearching });
  const agendaList = useAgendaList();
  return (
    <>
      <View className="gap-3 pb-1" style={CONTENT_COLUMN}>
        {/* With the keyboard open, the results need the space. */}
        {!isSearching && <Greeting />}
        <SearchInput value={query} onChange={setQuery} />
      </View>
      {/* Both are the same list instance, so the first keystroke does not mount and measure a new one. */}
      {isSearching ? <List {...clientList} /> : <List {...agendaList} />}
    </>
  );
}

export function HomeScreen() {
  const { t } = useLocalizer();
  return (
    <Screen
      title={<Wordmark />}
      leftAction={null}
      rightAction={
        <IconButton icon={SettingsIcon} label={t('settings.title')} onPress={() => navigateTo('/settings')} />
      }
      footer={<AddClientButton />}
    >
      <HomeContent />
    </Screen>
  );
}
