import type { Compass } from '../../src/device/compass';
import { subscribeToValue } from '../../src/utils/subscribeToValue';
import type { SimulatedPhone } from './simulatedPhone';

export function createCompass(phone: SimulatedPhone): Compass {
  return {
    subscribeToHeading: listener =>
      subscribeToValue(
        phone,
        state => state.headingDegrees,
        headingDegrees => {
          if (headingDegrees !== null) {
            listener(headingDegrees);
          }
        },
      ),
  };
}
