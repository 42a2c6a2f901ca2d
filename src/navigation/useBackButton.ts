import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While onPress is defined, Android's Back calls it instead of leaving the screen. The latest subscriber wins. */
export function useBackButton(onPress: (() => void) | undefined): void {
  const isEnabled = onPress !== undefined && Platform.OS === 'android';
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
