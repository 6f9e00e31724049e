import { createStore } from 'zustand/vanilla';
import type { CancelTimer } from '../../device/clock';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import { waitBeforeRetry } from '../network/waitBeforeRetry';
import { AlertPoller, SCHEDULER_TICK_MS } from './AlertPoller';
import { AlertRepository } from './AlertRepository';
import { AreaTracker } from './areas/AreaTracker';

// Loading stored alerts and county shapes must not compete with the first render of the SOS button.
const START_DELAY_MS = 1000;

export interface AlertServiceState {
  isLoaded: boolean;
  /** Null when online, or when the app was launched offline. */
  offlineSince: number | null;
}

/** Decides when to poll: on a schedule, on reconnecting, on a change of area and in the background. */
export class AlertService {
  readonly store = createStore<AlertServiceState>(() => ({
    isLoaded: false,
    offlineSince: null,
  }));
  readonly areas: AreaTracker;
  readonly repository: AlertRepository;
  readonly poller: AlertPoller;
  private startup: Promise<void> | null = null;
  private cancelTick: CancelTimer | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      | 'device'
      | 'scope'
      | 'storage'
      | 'network'
      | 'system'
      | 'settings'
      | 'location'
      | 'permissions'
      | 'regions'
    >,
  ) {
    const { device, scope, settings, network } = dependencies;
    this.areas = new AreaTracker(dependencies);
    this.repository = new AlertRepository(dependencies, this.areas);
    this.poller = new AlertPoller(dependencies, this.areas, this.repository);
    scope.addCleanup(
      device.backgroundFetch.registerTask(signal =>
        this.pollInBackground(signal),
      ),
    );
    scope.addCleanup(
      network.store.subscribe(({ isOnline }, previousState) => {
        if (isOnline !== previousState.isOnline) {
          this.handleConnectivityChange(isOnline);
        }
      }),
    );
    // Nothing is requested until the user has finished the first run.
    scope.addCleanup(
      subscribeToValue(
        settings.store,
        state => state.isOnboarded,
        isOnboarded => {
          if (isOnboarded) {
            scope.setTimer(
              () => scope.runTask(() => this.ensureStarted()),
              START_DELAY_MS,
            );
          }
        },
      ),
    );
  }

  /** Loads the stored alerts and starts polling, unless that has already happened. */
  ensureStarted(): Promise<void> {
    this.startup ??= this.startPolling();
    return this.startup;
  }

  /** Polls every enabled provider now. A provider's failure is recorded, not thrown. */
  async refreshAlerts(): Promise<void> {
    const { isLoaded } = this.store.getState();
    await this.ensureStarted();
    await (isLoaded
      ? this.poller.pollAllSources()
      : this.poller.pollDueSources());
  }

  private async startPolling(): Promise<void> {
    const { scope, system } = this.dependencies;
    await this.areas.startTracking();
    // Unreadable stored alerts must not prevent polling, which replaces them.
    await this.repository.loadAlerts().catch(error => scope.reportError(error));
    // The tracker also publishes on a permission change, which shows any withheld notification.
    scope.addCleanup(this.areas.store.subscribe(() => this.updateAlerts()));
    scope.addCleanup(
      subscribeToValue(
        system.store,
        state => state.isForeground,
        () => this.runTick(),
      ),
    );
    this.store.setState({ isLoaded: true });
  }

  private updateAlerts(): void {
    const { scope } = this.dependencies;
    scope.runTask(() => this.repository.reconcileAlerts());
    scope.runTask(() => this.poller.pollDueSources());
  }

  private runTick(): void {
    const { scope, system } = this.dependencies;
    this.cancelTick?.();
    if (system.store.getState().isForeground) {
      this.updateAlerts();
      this.cancelTick = scope.setTimer(() => this.runTick(), SCHEDULER_TICK_MS);
    }
  }

  private handleConnectivityChange(isOnline: boolean): void {
    const { device, scope } = this.dependencies;
    this.store.setState({
      offlineSince: isOnline ? null : device.clock.getTime(),
    });
    if (isOnline && this.store.getState().isLoaded) {
      scope.runTask(() => this.poller.pollAllSources());
    }
  }

  private async pollInBackground(signal: AbortSignal): Promise<void> {
    const { settings, network } = this.dependencies;
    if (!settings.store.getState().isOnboarded) {
      return;
    }
    if (!network.isOnline) {
      // After a cold start, the first connectivity report can arrive later than the event.
      await waitBeforeRetry(this.dependencies, 0, signal);
    }
    signal.addEventListener('abort', () => this.poller.abortPolls());
    await this.refreshAlerts();
  }
}
