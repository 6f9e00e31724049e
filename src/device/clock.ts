export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock epoch milliseconds. The user or the network can change it. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin; never decreases within a process. */
  getMonotonicTime(): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
  /** Resolves after pending input and rendering have had a turn on the JS thread. */
  yieldThread(): Promise<void>;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  yieldThread: () => new Promise(resolve => setTimeout(resolve, 0)),
};

// React Native provides this global but does not declare its type.
declare const performance: { now(): number };
