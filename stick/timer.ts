export interface Timer {
  /** Replaces the pending callback, if any. */
  start(callback: () => void, delayMs: number): void;
  stop(): void;
}

export function createTimer(): Timer {
  let timerId: number | null = null;
  function stop(): void {
    if (timerId !== null) {
      clearTimeout(timerId);
      timerId = null;
    }
  }
  function start(callback: () => void, delayMs: number): void {
    stop();
    timerId = setTimeout(() => {
      timerId = null;
      callback();
    }, delayMs);
  }
  return { start, stop };
}
