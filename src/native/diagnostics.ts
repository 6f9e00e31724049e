import type { Diagnostics } from '../device/diagnostics';
import { scrubError } from '../utils/scrubError';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
};

const listeners = new Set<(error: unknown) => void>();

function notifyListeners(error: unknown): void {
  listeners.forEach(listener => listener(error));
}

// A debug build keeps React Native's own handlers, which show LogBox.
if (!__DEV__) {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    notifyListeners(error);
    // The default handler copies the message into the system log and a native exception.
    defaultHandler(scrubError(error), isFatal);
  });
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => notifyListeners(error),
  });
}

export const diagnostics: Diagnostics = {
  logError: error => console.error(__DEV__ ? error : scrubError(error)),
  subscribeToUncaughtErrors(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
