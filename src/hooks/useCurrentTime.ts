import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer } from 'react';
import { useCoreServices } from '../stores/appStore';

/** Epoch milliseconds. Renders again every `intervalMs` while the screen is focused. */
export function useCurrentTime(intervalMs = 30_000): number {
  const { clock } = useCoreServices().device;
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useFocusEffect(
    useCallback(() => {
      requestRender();
      const timerId = setInterval(requestRender, intervalMs);
      return () => clearInterval(timerId);
    }, [intervalMs]),
  );
  return clock.getTime();
}
