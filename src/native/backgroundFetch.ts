import { once } from 'es-toolkit';
import type BackgroundFetchLibrary from 'react-native-background-fetch';
import type {
  BackgroundFetch,
  BackgroundTask,
} from '../device/backgroundFetch';
import type { System } from '../device/system';

const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the bundle loads: Android looks up the headless task immediately afterwards. */
export function createBackgroundFetch(
  library: typeof BackgroundFetchLibrary,
  system: Pick<System, 'platform' | 'subscribeToForeground'>,
): BackgroundFetch {
  let registeredTask: BackgroundTask | null = null;
  let resumeEvent: (() => void) | null = null;
  let controller: AbortController | null = null;

  async function handleEvent(taskId: string): Promise<void> {
    controller = new AbortController();
    const { signal } = controller;
    if (!registeredTask) {
      // After a cold start, the event arrives before storage is open and a task is registered.
      await new Promise<void>(resolve => {
        resumeEvent = resolve;
      });
    }
    try {
      await registeredTask?.(signal);
    } finally {
      if (!signal.aborted) {
        library.finish(taskId);
      }
    }
  }

  async function handleTimeout(taskId: string): Promise<void> {
    controller?.abort();
    resumeEvent?.();
    library.finish(taskId);
  }

  library.registerHeadlessTask(({ taskId, timeout }) =>
    timeout ? handleTimeout(taskId) : handleEvent(taskId),
  );
  const configureLibrary = once(() =>
    library
      .configure(
        {
          minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
          requiredNetworkType: library.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        handleEvent,
        handleTimeout,
      )
      // It rejects when Background App Refresh is off; foreground polling is unaffected.
      .catch(status =>
        console.warn(`Background fetch is unavailable: ${status}`),
      ),
  );
  // On Android, `configure` cancels the running job, so a headless launch must not call it.
  system.subscribeToForeground(isForeground => {
    if (isForeground || system.platform === 'ios') {
      configureLibrary();
    }
  });

  return {
    registerTask(task) {
      registeredTask = task;
      resumeEvent?.();
      return () => {
        registeredTask = null;
      };
    },
  };
}
