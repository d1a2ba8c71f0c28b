import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While the component is mounted, Android's back button does this instead of leaving the screen. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
