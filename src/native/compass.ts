import CompassHeading from 'react-native-compass-heading';
import type { Compass } from '../device/compass';

const MIN_CHANGE_DEGREES = 3;

// The library holds a single callback.
const listeners = new Set<(headingDegrees: number) => void>();

function handleHeading({ heading }: { heading: number }): void {
  listeners.forEach(listener => listener(heading));
}

export const compass: Compass = {
  subscribeToHeading(listener) {
    listeners.add(listener);
    if (listeners.size === 1) {
      // Rejects without a magnetometer, which callers see as the absence of headings.
      Promise.allSettled([
        CompassHeading.start(MIN_CHANGE_DEGREES, handleHeading),
      ]);
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        Promise.allSettled([CompassHeading.stop()]);
      }
    };
  },
};
