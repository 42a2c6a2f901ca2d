import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back call onBack instead of leaving the screen. Null restores the default. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
