import { scrubError } from '../../utils/scrubError';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';

/** The only caller of `CrashReporter.record`: it requires consent and scrubs every report. */
export class CrashReportService {
  private hasConsent = false;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'settings'
    >,
  ) {
    const { device, scope } = dependencies;
    scope.addCleanup(
      device.diagnostics.subscribeToUncaughtErrors(error =>
        this.recordError(error),
      ),
    );
  }

  /** Call it after the stored settings load: a provisional `false` would delete unsent reports. */
  subscribeToConsent(): void {
    const { device, scope, settings } = this.dependencies;
    scope.addCleanup(
      subscribeToValue(
        settings.store,
        state => state.analytics,
        hasConsent => {
          this.hasConsent = hasConsent;
          scope.runTask(() => device.crashReporter.setEnabled(hasConsent));
        },
      ),
    );
  }

  recordError(error: unknown): void {
    const { device, scope } = this.dependencies;
    if (this.hasConsent && !scope.isClosed) {
      device.crashReporter.record(scrubError(error));
    }
  }
}
