import type { BackgroundFetch } from '../../src/device/backgroundFetch';
import type { Clock } from '../../src/device/clock';
import { recordActivity, type SimulatedPhone } from './simulatedPhone';

// The time that iOS allows a background refresh.
const TIME_ALLOWANCE_MS = 30_000;

export function createBackgroundFetch(
  phone: SimulatedPhone,
  clock: Clock,
): BackgroundFetch {
  return {
    registerTask: task =>
      phone.subscribe(async (state, previousState) => {
        if (state.backgroundFetchCount > previousState.backgroundFetchCount) {
          const controller = new AbortController();
          const cancelTimeout = clock.setTimer(
            () => controller.abort(),
            TIME_ALLOWANCE_MS,
          );
          await task(controller.signal);
          cancelTimeout();
          recordActivity(
            phone,
            'Background fetch',
            controller.signal.aborted ? 'Timed out' : 'Finished',
          );
        }
      }),
  };
}
