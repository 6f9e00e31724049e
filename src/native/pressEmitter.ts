import type { Notification } from '@notifee/react-native';
import type { Clock } from '../device/clock';
import type { Unsubscribe } from '../device/subscription';
import { destinationSchema, type Destination } from '../models/destination';

// A cold start can report one press twice: as the initial notification and as an event.
export const DUPLICATE_WINDOW_MS = 5000;

type PressListener = (destination: Destination) => void;

/** Converts pressed notifications to destinations, once for each press. */
export function createPressEmitter(clock: Pick<Clock, 'getMonotonicTime'>) {
  const listeners = new Set<PressListener>();
  let lastId: string | undefined;
  let lastTime = -Infinity;

  return {
    emitPress({ id, data }: Notification): void {
      const now = clock.getMonotonicTime();
      const isDuplicate = id === lastId && now - lastTime < DUPLICATE_WINDOW_MS;
      const destination = destinationSchema.safeParse(data);
      if (destination.success && !isDuplicate) {
        lastId = id;
        lastTime = now;
        listeners.forEach(listener => listener(destination.data));
      }
    },
    subscribeToPresses(listener: PressListener): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
