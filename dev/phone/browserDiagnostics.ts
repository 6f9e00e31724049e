import type { Diagnostics } from '../../src/device/diagnostics';

export const browserDiagnostics: Diagnostics = {
  logError: error => console.error(error),
  subscribeToUncaughtErrors(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('error', event => listener(event.error), {
      signal,
    });
    window.addEventListener(
      'unhandledrejection',
      event => listener(event.reason),
      { signal },
    );
    return () => controller.abort();
  },
};
