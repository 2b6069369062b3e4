import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '~/lib/icons';

import { Icon } from './icon';
import { Heading, Text } from './text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-2 py-10">
      <View className="mb-3 rounded-full bg-tile p-4">
        <View className="rounded-full bg-primary-soft p-5">
          <Icon icon={icon} size={32} />
        </View>
      </View>
      <Heading variant="title" className="max-w-full text-center">
        {title}
      </Heading>
      <Text color="muted-foreground" className="mb-2 max-w-full text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
