import { memo } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '~/lib/icons';
import { type ColorName, colors } from '~/lib/theme';

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  /** Without a label, the icon is hidden from screen readers. */
  label?: string;
}

export const Icon = memo(function Icon({ icon: Glyph, color = 'primary', size = 20, label }: IconProps) {
  return (
    <View {...(label ? { role: 'img', accessible: true, 'aria-label': label } : { 'aria-hidden': true })}>
      <Glyph color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
});
