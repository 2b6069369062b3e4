import { View } from 'react-native';

import { navigateTo } from '~/components/shell/routes';
import { PlaceholderScreen } from '~/components/shell/status-screens';
import { EditButton } from '~/components/subscription/edit-buttons';
import { EmptyState } from '~/components/ui/empty-state';
import { ListRow } from '~/components/ui/list-row';
import { ScrollScreen } from '~/components/ui/screen';
import { Text } from '~/components/ui/text';
import { FileTextIcon, PlusIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';

import { useTemplates } from './use-templates';

export function TemplateListScreen() {
  const { t } = useLocalizer();
  const query = useTemplates();
  if (!query.data) return <PlaceholderScreen title={t('templates.title')} query={query} />;
  return (
    <ScrollScreen
      title={t('templates.title')}
      footer={
        <EditButton
          icon={PlusIcon}
          label={t('templates.add')}
          onPress={() => navigateTo('/settings/templates/new')}
        />
      }
    >
      <Text variant="small">{t('templates.disclaimer')}</Text>
      {query.data.length === 0 && (
        <EmptyState
          icon={FileTextIcon}
          title={t('templates.emptyTitle')}
          message={t('templates.emptyMessage')}
        />
      )}
      <View>
        {query.data.map(({ id, title }) => (
          <ListRow
            key={id}
            icon={FileTextIcon}
            title={title}
            onPress={() => navigateTo(`/settings/templates/${id}`)}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}
