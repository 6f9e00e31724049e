import type { CancelTimer } from '../../device/clock';
import type { Advertisement } from '../../device/radio';
import type { Unsubscribe } from '../../device/subscription';
import type { Dependencies } from '../app/services';
import type { ScanSchedule } from './scanSchedule';

// Android silently ignores a sixth scan start within 30 s.
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 31_000;
const ERROR_RETRY_MS = 10_000;

export interface ScanPlan extends ScanSchedule {
  serviceUuids: string[];
}

/** Runs the radio's single scan on a duty cycle. */
export class Scanner {
  private plan: ScanPlan | null = null;
  private startTimes: number[] = [];
  private stopRadioScan: Unsubscribe | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly dependencies: Dependencies<'device' | 'scope'>,
    private readonly onAdvertisement: (advertisement: Advertisement) => void,
  ) {
    dependencies.scope.addCleanup(() => this.setPlan(null));
  }

  setPlan(plan: ScanPlan | null): void {
    if (JSON.stringify(plan) === JSON.stringify(this.plan)) {
      return;
    }
    this.plan = plan;
    if (plan && !this.dependencies.scope.isClosed) {
      this.startScan(plan);
    } else {
      this.cancelTimer?.();
      this.stopScan();
    }
  }

  /** While a start is throttled, the previous scan keeps running. */
  private startScan(plan: ScanPlan): void {
    const { clock, radio } = this.dependencies.device;
    const now = clock.getMonotonicTime();
    this.startTimes = this.startTimes.filter(
      time => now - time < START_WINDOW_MS,
    );
    // The last start of a window is reserved for an urgent scan.
    const startLimit = plan.isLowLatency
      ? MAX_START_COUNT
      : MAX_START_COUNT - 1;
    if (this.startTimes.length >= startLimit) {
      this.replaceTimer(
        () => this.startScan(plan),
        this.startTimes[0]! + START_WINDOW_MS - now,
      );
      return;
    }
    this.stopScan();
    this.startTimes.push(now);
    this.replaceTimer(
      () =>
        plan.pauseMs > 0
          ? this.pauseScan(plan, plan.pauseMs)
          : this.startScan(plan),
      plan.scanMs,
    );
    this.stopRadioScan = radio.startScan({
      serviceUuids: plan.serviceUuids,
      isLowLatency: plan.isLowLatency,
      onAdvertisement: this.onAdvertisement,
      // For example, Android 11 fails every scan until location services are turned on.
      onError: () => plan === this.plan && this.pauseScan(plan, ERROR_RETRY_MS),
    });
  }

  private pauseScan(plan: ScanPlan, durationMs: number): void {
    this.stopScan();
    this.replaceTimer(() => this.startScan(plan), durationMs);
  }

  private stopScan(): void {
    this.stopRadioScan?.();
    this.stopRadioScan = null;
  }

  private replaceTimer(callback: () => void, delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.dependencies.scope.setTimer(callback, delayMs);
  }
}
