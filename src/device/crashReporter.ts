export interface CrashReporter {
  /**
   * Applies the user's consent. Call it at every launch and on every change, including a wipe.
   * `false` takes effect before the promise settles, and deletes every unsent report.
   */
  setEnabled(isEnabled: boolean): Promise<void>;
  /**
   * Queues the name, message and stack of `error` verbatim, so the caller must scrub them first.
   * Discards `error` while disabled. Never throws.
   */
  record(error: Error): void;
}
