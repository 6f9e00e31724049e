import { setImmediate } from 'node:timers/promises';
import TinyQueue from 'tinyqueue';
import type { CancelTimer, Clock } from '../../src/device/clock';

interface Timer {
  dueTime: number;
  callback: (() => void) | null;
}

/** A virtual clock on a heap, for runs with millions of timers. */
export class SimulationClock implements Clock {
  private readonly timers = new TinyQueue<Timer>(
    [],
    (first, second) => first.dueTime - second.dueTime,
  );
  private time = 0;

  getTime(): number {
    return this.time;
  }

  getMonotonicTime(): number {
    return this.time;
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer: Timer = {
      dueTime: this.time + Math.max(0, delayMs),
      callback,
    };
    this.timers.push(timer);
    return () => {
      timer.callback = null;
    };
  }

  yieldThread(): Promise<void> {
    return setImmediate();
  }

  async runUntil(endTime: number): Promise<void> {
    while ((this.timers.peek()?.dueTime ?? Infinity) <= endTime) {
      const { dueTime, callback } = this.timers.pop()!;
      if (callback) {
        this.time = dueTime;
        callback();
        // A tick callback runs only after every pending promise reaction.
        await new Promise(resolve => process.nextTick(resolve));
      }
    }
    this.time = endTime;
  }
}
