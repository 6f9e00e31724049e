import type { CancelTimer, Clock } from '../../src/device/clock';

interface Timer {
  dueTime: number;
  callback(): void;
}

/** A clock that moves only when told to. */
export class VirtualClock implements Clock {
  private readonly timers = new Set<Timer>();
  private monotonicTime = 0;

  constructor(private wallClockOffset = Date.UTC(2027, 0, 8, 12)) {}

  getTime(): number {
    return this.wallClockOffset + this.monotonicTime;
  }

  getMonotonicTime(): number {
    return this.monotonicTime;
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = {
      dueTime: this.monotonicTime + Math.max(0, delayMs),
      callback,
    };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  yieldThread(): Promise<void> {
    return new Promise(resolve => setImmediate(resolve));
  }

  /** Changes the wall clock only, as a user or the network would. */
  setTime(time: number): void {
    this.wallClockOffset = time - this.monotonicTime;
  }

  /** Fires due timers in order, letting promises settle after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.monotonicTime + durationMs;
    await this.yieldThread();
    for (
      let timer = this.findNextTimer();
      timer && timer.dueTime <= endTime;
      timer = this.findNextTimer()
    ) {
      this.timers.delete(timer);
      this.monotonicTime = timer.dueTime;
      timer.callback();
      await this.yieldThread();
    }
    this.monotonicTime = endTime;
  }

  private findNextTimer(): Timer | undefined {
    return [...this.timers].sort(
      (first, second) => first.dueTime - second.dueTime,
    )[0];
  }
}
