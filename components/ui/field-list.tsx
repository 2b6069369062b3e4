import { View } from 'react-native';

import { useLocalizer } from '~/lib/localizer-context';

import { Card } from './card';
import { Text } from './text';

/** Shows labelled values in a card. A blank value reads "Not recorded". */
export function FieldList({ fields }: { fields: { label: string; value: string }[] }) {
  const { t } = useLocalizer();
  return (
    <Card className="py-1">
      {fields.map(({ label, value }, index) => (
        <View key={label} className={index === 0 ? 'py-2.5' : 'border-t border-border py-2.5'}>
          <Text variant="small">{label}</Text>
          <Text selectable color={value ? 'foreground' : 'muted-foreground'}>
            {value || t('common.notRecorded')}
          </Text>
        </View>
      ))}
    </Card>
  );
}
