import { useNavigation } from 'expo-router';

/**
 * For navigation that follows asynchronous work. The returned function runs `action` as soon as this screen is on
 * top, and never if the screen has been closed, so that the action cannot close or replace another screen.
 */
export function useRunWhenFocused() {
  const navigation = useNavigation();
  return function runWhenFocused(action: () => void): void {
    if (navigation.isFocused()) return action();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      action();
    });
  };
}
