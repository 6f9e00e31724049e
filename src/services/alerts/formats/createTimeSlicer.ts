import type { Clock } from '../../../device/clock';

const TIME_SLICE_MS = 12;

/** Returns a function that yields the JS thread once the current time slice is used up. */
export function createTimeSlicer(
  clock: Pick<Clock, 'getMonotonicTime' | 'yieldThread'>,
): () => Promise<void> {
  let sliceStartTime = clock.getMonotonicTime();
  return async () => {
    if (clock.getMonotonicTime() - sliceStartTime >= TIME_SLICE_MS) {
      await clock.yieldThread();
      sliceStartTime = clock.getMonotonicTime();
    }
  };
}
