import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces what Android's back button does while the component is mounted. */
export function useHardwareBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
