import { View } from 'react-native';

import { useLocalizer } from '~/lib/localizer-context';

export function Skeleton() {
  const { t } = useLocalizer();
  return (
    <View role="progressbar" accessible aria-label={t('common.loading')} className="gap-3 pt-2">
      <View className="h-7 w-3/5 rounded-lg bg-muted" />
      <View className="h-20 rounded-2xl bg-tile" />
      <View className="h-20 rounded-2xl bg-tile" />
      <View className="h-20 rounded-2xl bg-tile" />
    </View>
  );
}
