import { Pressable, View } from 'react-native';

import { CheckIcon, ChevronRightIcon, type IconComponent } from '~/lib/icons';

import { Icon } from './icon';
import { Text } from './text';

interface ListRowProps {
  icon: IconComponent;
  title: string;
  summary?: string;
  onPress: () => unknown;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-md border ${isChecked ? 'border-primary bg-primary' : 'border-input'}`}
    >
      {isChecked && <Icon icon={CheckIcon} color="background" size={16} />}
    </View>
  );
}

export function ListRow({ icon, title, summary, onPress, isChecked }: ListRowProps) {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => void onPress()}
      className="min-h-[52px] flex-row items-center gap-3.5 border-b border-border py-2.5 active:bg-tile"
    >
      <Icon icon={icon} size={22} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {summary ? <Text variant="small">{summary}</Text> : null}
      </View>
      {isChecked === undefined ? (
        <Icon icon={ChevronRightIcon} color="muted-foreground" />
      ) : (
        <CheckMark isChecked={isChecked} />
      )}
    </Pressable>
  );
}
