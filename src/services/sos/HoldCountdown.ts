import type { CancelTimer } from '../../device/clock';
import { HOLD_SECONDS } from '../../models/sos';
import type { Dependencies } from '../app/services';

interface HoldListener {
  /** Null when the hold has ended. */
  onChange(secondsLeft: number | null): void;
  onComplete(): void;
}

/** Counts down HOLD_SECONDS with a haptic tick each second. */
export class HoldCountdown {
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly dependencies: Dependencies<'device' | 'scope'>,
    private readonly listener: HoldListener,
  ) {}

  startCountdown(): void {
    const now = this.dependencies.device.clock.getMonotonicTime();
    this.stopCountdown();
    this.handleTick(HOLD_SECONDS, now + HOLD_SECONDS * 1000);
  }

  stopCountdown(): void {
    this.cancelTimer?.();
    this.listener.onChange(null);
  }

  /** Ticks are scheduled from `deadline`, so that a late one does not lengthen the hold. */
  private handleTick(secondsLeft: number, deadline: number): void {
    const { device, scope } = this.dependencies;
    if (secondsLeft === 0) {
      this.listener.onComplete();
      this.stopCountdown();
      return;
    }
    this.listener.onChange(secondsLeft);
    device.system.triggerHaptic('light');
    const nextTickTime = deadline - (secondsLeft - 1) * 1000;
    this.cancelTimer = scope.setTimer(
      () => this.handleTick(secondsLeft - 1, deadline),
      nextTickTime - device.clock.getMonotonicTime(),
    );
  }
}
