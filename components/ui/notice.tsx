import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type IconComponent, TriangleAlertIcon } from '~/lib/icons';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  tone: Tone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  children?: ReactNode;
  /** Link buttons, shown in a row under the text. */
  actions?: ReactNode;
}

export function Notice({ tone, icon = TriangleAlertIcon, title, message, children, actions }: NoticeProps) {
  const { color, surface, border } = TONES[tone];
  const isUrgent = tone === 'alert' || tone === 'caution';
  return (
    <View
      role={isUrgent ? 'alert' : undefined}
      aria-live={isUrgent ? 'polite' : undefined}
      className={`flex-row gap-3 rounded-2xl border px-3.5 py-3 ${surface} ${border}`}
    >
      <Icon icon={icon} color={color} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        {children}
        {message !== undefined && (
          <Text variant="small" color={tone === 'primary' ? undefined : color}>
            {message}
          </Text>
        )}
        {actions ? <View className="-mb-2 flex-row flex-wrap gap-x-6">{actions}</View> : null}
      </View>
    </View>
  );
}
