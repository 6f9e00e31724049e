import type { Unsubscribe } from './subscription';

export interface Compass {
  /** Degrees clockwise from magnetic north. Never calls `listener` without a magnetometer. */
  subscribeToHeading(listener: (headingDegrees: number) => void): Unsubscribe;
}
