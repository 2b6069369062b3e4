import { View } from 'react-native';

import { useLocalizer } from '~/lib/localizer-context';

import { Text } from './text';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View className="w-full gap-2.5">
      <Text variant="small" className="text-center">
        {label}
      </Text>
      <View
        role="progressbar"
        accessible
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-muted"
      >
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

/** The current step counts as half done. */
export function StepProgress({ step, total, name }: { step: number; total: number; name: string }) {
  const { t } = useLocalizer();
  return <ProgressBar label={t('common.step', { step, total, name })} fraction={(step - 0.5) / total} />;
}
