import type { Clock } from '../device/clock';

// The two clocks are read one after the other, so their offset always jitters.
const MIN_SHIFT_MS = 1000;

/** Wall-clock time minus monotonic time. It changes when the wall clock is set. */
export function getWallClockOffset(clock: Clock): number {
  return clock.getTime() - clock.getMonotonicTime();
}

/** Milliseconds by which the wall clock has been set forward since it had `previousOffset`. */
export function getWallClockShift(
  clock: Clock,
  previousOffset: number,
): number {
  const shiftMs = Math.round(getWallClockOffset(clock) - previousOffset);
  return Math.abs(shiftMs) < MIN_SHIFT_MS ? 0 : shiftMs;
}

export function convertToWallTime(clock: Clock, monotonicTime: number): number {
  return Math.round(getWallClockOffset(clock) + monotonicTime);
}
