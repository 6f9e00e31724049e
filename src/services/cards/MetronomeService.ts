import { createStore } from 'zustand/vanilla';
import type { CancelTimer } from '../../device/clock';
import type { Unsubscribe } from '../../device/subscription';
import { BEATS_PER_MINUTE } from '../../models/card';
import type { Dependencies } from '../app/services';

const BEAT_INTERVAL_MS = 60_000 / BEATS_PER_MINUTE;

interface MetronomeState {
  /** Beats since the start, from 0. Null while stopped. */
  beatIndex: number | null;
}

/** The CPR beat. */
export class MetronomeService {
  readonly store = createStore<MetronomeState>(() => ({ beatIndex: null }));
  private cancelTimer: CancelTimer | null = null;
  private openCardCount = 0;

  constructor(
    private readonly dependencies: Dependencies<'device' | 'scope'>,
  ) {}

  startBeat(): void {
    this.stopBeat();
    this.playBeat(0, this.dependencies.device.clock.getMonotonicTime());
  }

  stopBeat(): void {
    this.cancelTimer?.();
    this.store.setState({ beatIndex: null });
  }

  /** The beat stops once every open card has called its returned function. */
  registerCard(): Unsubscribe {
    this.openCardCount += 1;
    return () => {
      this.openCardCount -= 1;
      if (this.openCardCount === 0) {
        this.stopBeat();
      }
    };
  }

  /** Each beat is scheduled from `startTime`, so timer latency does not accumulate. */
  private playBeat(beatIndex: number, startTime: number): void {
    const { device, scope } = this.dependencies;
    const getElapsedMs = () => device.clock.getMonotonicTime() - startTime;
    const nextIndex = beatIndex + 1;
    this.cancelTimer = scope.setTimer(
      () => {
        // Beats missed while the app was suspended are skipped, not replayed.
        const dueIndex = Math.round(getElapsedMs() / BEAT_INTERVAL_MS);
        this.playBeat(Math.max(nextIndex, dueIndex), startTime);
      },
      nextIndex * BEAT_INTERVAL_MS - getElapsedMs(),
    );
    device.system.triggerHaptic('heavy');
    this.store.setState({ beatIndex });
  }
}
