import type { Clock } from '../device/clock';

const DEFAULT_SLICE_MS = 12;

/** Returns a function that yields the JS thread once the current time slice is used up. */
export function createTimeSlicer(
  clock: Pick<Clock, 'getMonotonicTime' | 'yieldThread'>,
  sliceMs = DEFAULT_SLICE_MS,
): () => Promise<void> {
  let sliceStartTime = clock.getMonotonicTime();
  return async () => {
    if (clock.getMonotonicTime() - sliceStartTime >= sliceMs) {
      await clock.yieldThread();
      sliceStartTime = clock.getMonotonicTime();
    }
  };
}
