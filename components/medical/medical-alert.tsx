import { Pressable, View } from 'react-native';

import { getSectionPath, navigateTo } from '~/components/shell/routes';
import { Icon } from '~/components/ui/icon';
import { ChevronRightIcon, TriangleAlertIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { listAlertItems } from '~/models/medical-alert';
import type { AppRecord } from '~/models/records';
import { describeAlertItem } from '~/services/describe/summaries';

import { HistoryLine } from './history-line';

export function MedicalMark() {
  const { t } = useLocalizer();
  return <Icon icon={TriangleAlertIcon} color="alert" label={t('medical.alert')} />;
}

export function MedicalAlert({ history }: { history: AppRecord<'medicalHistory'> | null | undefined }) {
  const localizer = useLocalizer();
  const lines = listAlertItems(history?.data).map((item) => describeAlertItem(item, localizer));
  if (!history || lines.length === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() => navigateTo(getSectionPath(history.id, 'medicalHistory'))}
      className="flex-row items-center gap-3 rounded-2xl border border-alert-border bg-alert-surface px-3.5 py-3 active:opacity-70"
    >
      <MedicalMark />
      <View className="flex-1">
        {lines.map((line) => (
          <HistoryLine key={line.label} {...line} color="alert" numberOfLines={5} />
        ))}
      </View>
      <Icon icon={ChevronRightIcon} color="alert" />
    </Pressable>
  );
}
