import { useEffect } from 'react';
import { useCoreServices } from '../../stores/appStore';

/**
 * Returns a touch handler that stops the alarm, which also stops when the screen closes.
 * An SOS opens its screen by itself, so opening does not show that somebody has noticed it.
 */
export function useSilenceAlarm(): () => void {
  const { incomingSos } = useCoreServices();
  useEffect(() => () => incomingSos.silenceAlarm(), [incomingSos]);
  return () => incomingSos.silenceAlarm();
}
