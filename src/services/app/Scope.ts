import type { CancelTimer, Clock } from '../../device/clock';
import type { Unsubscribe } from '../../device/subscription';

/** Owns the timers, subscriptions and background tasks of the services, so a wipe stops them all. */
export class Scope {
  private readonly cleanups = new Set<() => void>();
  private isOpen = true;

  constructor(
    private readonly clock: Clock,
    private readonly onError: (error: unknown) => void,
  ) {}

  get isClosed(): boolean {
    return !this.isOpen;
  }

  /** Runs `cleanup` on close, or at once if closed. The result unregisters it. */
  addCleanup(cleanup: () => void): Unsubscribe {
    if (this.isOpen) {
      this.cleanups.add(cleanup);
    } else {
      cleanup();
    }
    return () => this.cleanups.delete(cleanup);
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const cancelTimer = this.clock.setTimer(() => {
      removeCleanup();
      callback();
    }, delayMs);
    const removeCleanup = this.addCleanup(cancelTimer);
    return () => {
      removeCleanup();
      cancelTimer();
    };
  }

  /** Starts `task` without awaiting it and reports its rejection. */
  runTask(task: () => Promise<unknown>): void {
    if (this.isOpen) {
      task().catch(error => this.reportError(error));
    }
  }

  reportError(error: unknown): void {
    // After close, rejections only reflect the aborted requests and closed storage.
    if (this.isOpen) {
      this.onError(error);
    }
  }

  /** A cleanup that throws does not prevent the others. */
  close(): void {
    this.isOpen = false;
    for (const cleanup of this.cleanups) {
      try {
        cleanup();
      } catch (error) {
        this.onError(error);
      }
    }
    this.cleanups.clear();
  }
}
