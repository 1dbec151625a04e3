import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button while `onBack` is set. */
export function useBackHandler(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
