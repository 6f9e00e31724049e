import type { Unsubscribe } from './subscription';

export interface Diagnostics {
  /** Writes to the system log. A release build omits the error's message. */
  logError(error: unknown): void;
  /** Uncaught exceptions and unhandled promise rejections. */
  subscribeToUncaughtErrors(listener: (error: unknown) => void): Unsubscribe;
}
