import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given and the screen is focused, Android's Back calls it and does not navigate. */
export function useHardwareBack(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (onBack && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            onBack();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [onBack]),
  );
}
