import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useCoreServices } from '../stores/appStore';

/** Keeps the display on while the screen is focused. */
export function useKeepAwake(): void {
  const { system } = useCoreServices();
  useFocusEffect(useCallback(() => system.acquireWakeLock(), [system]));
}
