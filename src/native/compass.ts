import CompassHeading from 'react-native-compass-heading';
import type { Compass } from '../device/compass';
import { shareSubscription } from './shareSubscription';

const MIN_CHANGE_DEGREES = 3;

export const compass: Compass = {
  // The library holds a single callback.
  subscribeToHeading: shareSubscription<number>(listener => {
    // Callers see a failed start, or a missing magnetometer, as the absence of headings.
    Promise.allSettled([
      CompassHeading.start(MIN_CHANGE_DEGREES, (event: { heading: number }) =>
        listener(event.heading),
      ),
    ]);
    return () => Promise.allSettled([CompassHeading.stop()]);
  }),
};
