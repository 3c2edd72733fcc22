import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` instead of leaving the screen while `isEnabled`. */
export function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onPress]);
}
