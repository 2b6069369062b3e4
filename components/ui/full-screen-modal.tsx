import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { XIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';

import { IconButton } from './button';
import { Heading } from './text';

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  controls: ReactNode;
  children: ReactNode;
}

/** The dark frame of the camera and the photo viewer. */
export function FullScreenModal({ title, onClose, controls, children }: FullScreenModalProps) {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View
          className="flex-1 bg-foreground"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 px-5 py-3">
            <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
            <Heading color="background" className="mr-14 flex-1 text-center">
              {title}
            </Heading>
          </View>
          <View className="flex-1 justify-center overflow-hidden">{children}</View>
          <View className="flex-row items-center justify-evenly py-5">{controls}</View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
