import type { Unsubscribe } from './subscription';

/** `signal` aborts when the operating system's time allowance ends. */
export type BackgroundTask = (signal: AbortSignal) => Promise<void>;

export interface BackgroundFetch {
  /** Runs `task` whenever the operating system grants background time: every 15 minutes at most. */
  registerTask(task: BackgroundTask): Unsubscribe;
}
