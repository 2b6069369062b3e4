import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { CheckIcon, CircleAlertIcon } from '~/lib/icons';

import { Icon } from './icon';
import { Text } from './text';

/** Keeps a toast above the screen's primary button. */
const FOOTER_CLEARANCE = 92;

/** Lets the screen that follows an action draw before the toast starts to animate. */
const ENTRANCE_DELAY_MS = 350;

function renderToast({ type, text1 }: ToastConfigParams<unknown>) {
  if (!text1) return null;
  const isError = type === 'error';
  return (
    <View
      role="status"
      className={`pointer-events-none mx-5 flex-row items-center gap-2 rounded-3xl px-4 py-2.5 ${isError ? 'bg-alert' : 'bg-foreground'}`}
    >
      <Icon icon={isError ? CircleAlertIcon : CheckIcon} color="background" size={18} />
      <Text variant="smallLabel" color="background" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  setTimeout(
    () => Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6000 : 2000 }),
    ENTRANCE_DELAY_MS,
  );
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Toast
      config={{ success: renderToast, error: renderToast }}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(bottom, keyboardHeight) + FOOTER_CLEARANCE}
    />
  );
}
