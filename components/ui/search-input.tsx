import { SearchIcon, XIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';

import { IconButton } from './button';
import { Icon } from './icon';
import { Input } from './input';

const MAX_QUERY_LENGTH = 200;

export function SearchInput({ value, onChange }: { value: string; onChange: (query: string) => void }) {
  const { t } = useLocalizer();
  return (
    <Input
      role="searchbox"
      aria-label={t('clients.search')}
      placeholder={t('clients.search')}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      prefix={<Icon icon={SearchIcon} color="muted-foreground" />}
      suffix={
        value !== '' && (
          <IconButton
            icon={XIcon}
            label={t('clients.clearSearch')}
            onPress={() => onChange('')}
            className="-mr-3 bg-transparent"
          />
        )
      }
    />
  );
}
