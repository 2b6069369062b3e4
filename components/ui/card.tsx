import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '~/lib/class-names';

interface CardProps {
  children: ReactNode;
  isTinted?: boolean;
  onPress?: () => void;
  className?: string;
}

export function Card({ children, isTinted, onPress, className }: CardProps) {
  const classes = mergeClasses(
    'rounded-2xl border border-border px-4 py-3',
    isTinted ? 'bg-tile' : 'bg-background',
    className,
  );
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${classes} active:bg-primary-soft`}>
      {children}
    </Pressable>
  );
}
