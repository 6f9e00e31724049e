import type { CancelTimer } from '../../device/clock';
import type { Dependencies } from '../app/services';

const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;
const MIN_EARLY_ATTEMPT_INTERVAL_MS = 3000;

/** Repeats a connection attempt with exponential backoff, from `start` until `stop`. */
export class Reconnector {
  private isRunning = false;
  private isAttempting = false;
  private delayMs = MIN_DELAY_MS;
  private attemptTime = -Infinity;
  private cancelTimer: CancelTimer | null = null;
  private abortController: AbortController | null = null;

  constructor(
    private readonly dependencies: Dependencies<'device' | 'scope'>,
    private readonly attemptConnection: (signal: AbortSignal) => Promise<void>,
  ) {
    dependencies.scope.addCleanup(() => this.stop());
  }

  /** The first attempt uses no timer if it can, because a suspended iOS app runs none. */
  start(): void {
    if (!this.isRunning) {
      this.isRunning = true;
      this.delayMs = MIN_DELAY_MS;
      this.scheduleAttempt();
      this.attemptEarly();
    }
  }

  stop(): void {
    this.isRunning = false;
    this.cancelTimer?.();
    this.abortController?.abort();
  }

  /** Skips the remaining delay, unless the last attempt was very recent. */
  attemptEarly(): void {
    const elapsedMs =
      this.dependencies.device.clock.getMonotonicTime() - this.attemptTime;
    if (elapsedMs >= MIN_EARLY_ATTEMPT_INTERVAL_MS) {
      this.runAttempt();
    }
  }

  private scheduleAttempt(): void {
    this.cancelTimer?.();
    this.cancelTimer = this.dependencies.scope.setTimer(() => {
      this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
      this.runAttempt();
    }, this.delayMs);
  }

  private async runAttempt(): Promise<void> {
    const { device, scope } = this.dependencies;
    if (!this.isRunning || this.isAttempting || scope.isClosed) {
      return;
    }
    this.cancelTimer?.();
    this.isAttempting = true;
    this.attemptTime = device.clock.getMonotonicTime();
    this.abortController = new AbortController();
    await this.attemptConnection(this.abortController.signal).catch(error =>
      scope.reportError(error),
    );
    this.isAttempting = false;
    if (this.isRunning) {
      this.scheduleAttempt();
    }
  }
}
