import type { Clock } from '../../src/device/clock';
import type { Geolocation } from '../../src/device/geolocation';
import type { Coordinates } from '../../src/models/location';
import { subscribeToValue } from '../../src/utils/subscribeToValue';
import type { PhoneState, SimulatedPhone } from './simulatedPhone';

function selectAvailablePosition({
  hasGpsSignal,
  permissions,
  position,
}: PhoneState): Coordinates | null {
  return hasGpsSignal && permissions.location === 'granted' ? position : null;
}

export function createGeolocation(
  phone: SimulatedPhone,
  clock: Clock,
): Geolocation {
  const subscribeToFixes: Geolocation['subscribeToFixes'] = listener =>
    subscribeToValue(phone, selectAvailablePosition, position => {
      if (position) {
        listener({
          ...position,
          accuracyMeters: 8,
          measuredAt: clock.getTime(),
        });
      }
    });
  return {
    subscribeToFixes,
    async requestFix(timeoutMs) {
      const cleanups: (() => void)[] = [];
      try {
        return await new Promise(resolve => {
          cleanups.push(
            subscribeToFixes(resolve),
            clock.setTimer(() => resolve(null), timeoutMs),
          );
        });
      } finally {
        cleanups.forEach(cleanup => cleanup());
      }
    },
  };
}
