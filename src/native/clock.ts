import { systemClock, type CancelTimer, type Clock } from '../device/clock';
import type { Spec } from './specs/NativeDeviceClock';

// Android's timers do not count suspended time, so a long timer rechecks its deadline.
export const DEADLINE_CHECK_INTERVAL_MS = 5000;

/** A clock that includes the time that the CPU was suspended, so that a carried SOS ages. */
export function createClock(nativeModule: Pick<Spec, 'getElapsedTime'>): Clock {
  return {
    ...systemClock,
    getMonotonicTime: () => nativeModule.getElapsedTime(),
    setTimer(callback, delayMs) {
      const deadline = nativeModule.getElapsedTime() + delayMs;
      let cancelTimer: CancelTimer;
      const checkDeadline = () => {
        const remainingMs = deadline - nativeModule.getElapsedTime();
        cancelTimer =
          remainingMs > DEADLINE_CHECK_INTERVAL_MS
            ? systemClock.setTimer(checkDeadline, DEADLINE_CHECK_INTERVAL_MS)
            : systemClock.setTimer(callback, Math.max(0, remainingMs));
      };
      checkDeadline();
      return () => cancelTimer();
    },
  };
}
