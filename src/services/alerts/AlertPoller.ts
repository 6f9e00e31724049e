import { createStore } from 'zustand/vanilla';
import {
  ALL_COUNTRIES,
  POLL_INTERVAL_MS,
  type AlertProvider,
  type ProviderFailure,
} from '../../models/alertProvider';
import type { WatchedArea } from '../../models/watchedArea';
import type { Dependencies } from '../app/services';
import { NetworkError } from '../network/NetworkError';
import type { AlertRepository } from './AlertRepository';
import type { AreaTracker } from './areas/AreaTracker';
import { FeedError } from './FeedError';
import { fetchSource } from './fetchSource';
import type { AlertBatch } from './formats/alertBatch';
import { ALERT_PROVIDERS, listSourcesForCountry } from './sources';
import type { AlertSource } from './sources/AlertSource';

/** How often `pollDueSources` must be called to keep to the poll interval. */
export const SCHEDULER_TICK_MS = 60_000;
const RETRY_INTERVAL_MS = 3 * 60_000;
const POLL_TIMEOUT_MS = 2 * 60_000;
const TRANSIENT_FAILURES: (ProviderFailure | null)[] = [
  'unreachable',
  'timeout',
  'httpError',
];

/** Returns null when the phone is offline, which is not the provider's failure. */
function classifyFailure(error: unknown): ProviderFailure | null {
  if (!(error instanceof NetworkError)) {
    return error instanceof FeedError ? error.failure : 'invalidFormat';
  }
  switch (error.failure) {
    case 'offline':
      return null;
    case 'aborted':
      return 'timeout';
    case 'insecureUrl':
      return 'unreachable';
    default:
      return error.failure;
  }
}

/** Polls the providers of the watched area's country, each independently of the others. */
export class AlertPoller {
  /** The enabled providers, and disabled ones that have run before. */
  readonly store = createStore<{ providers: AlertProvider[] }>(() => ({
    providers: [],
  }));
  private readonly runningPolls = new Map<
    string,
    { completion: Promise<void>; controller: AbortController }
  >();
  private readonly lastAttempts = new Map<
    string,
    { requestKey: string; startTime: number }
  >();

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'storage' | 'network' | 'system'
    >,
    private readonly areas: AreaTracker,
    private readonly repository: AlertRepository,
  ) {}

  pollAllSources(): Promise<void> {
    this.lastAttempts.clear();
    return this.pollDueSources();
  }

  /** Resolves when the polls that are now running have finished. */
  async pollDueSources(): Promise<void> {
    const { area } = this.areas.store.getState();
    if (this.dependencies.network.isOnline) {
      listSourcesForCountry(area.countryCode)
        .filter(source => this.isDue(source, area))
        .forEach(source => this.startPoll(source, area));
    }
    this.publishProviders(area);
    await Promise.all(
      [...this.runningPolls.values()].map(poll => poll.completion),
    );
  }

  abortPolls(): void {
    this.runningPolls.forEach(poll => poll.controller.abort());
  }

  private isDue(source: AlertSource, area: WatchedArea): boolean {
    const { code } = source.provider;
    if (this.runningPolls.has(code)) {
      return false;
    }
    const attempt = this.lastAttempts.get(code);
    if (attempt?.requestKey !== source.getRequestKey(area)) {
      return true;
    }
    const { lastError } = this.repository.getPollRecord(code);
    const intervalMs = TRANSIENT_FAILURES.includes(lastError)
      ? RETRY_INTERVAL_MS
      : POLL_INTERVAL_MS;
    // The wall clock is used because the monotonic clock stops while the phone sleeps.
    const elapsedMs = Math.abs(
      this.dependencies.device.clock.getTime() - attempt.startTime,
    );
    return elapsedMs + SCHEDULER_TICK_MS > intervalMs;
  }

  private startPoll(source: AlertSource, area: WatchedArea): void {
    const { device, scope } = this.dependencies;
    const { code } = source.provider;
    const controller = new AbortController();
    const cancelTimeout = scope.setTimer(
      () => controller.abort(),
      POLL_TIMEOUT_MS,
    );
    this.lastAttempts.set(code, {
      requestKey: source.getRequestKey(area),
      startTime: device.clock.getTime(),
    });
    const completion = this.runPoll(source, area, controller.signal).finally(
      () => {
        cancelTimeout();
        this.runningPolls.delete(code);
        // Publishes the outcome, and polls again if the area changed in the meantime.
        scope.runTask(() => this.pollDueSources());
      },
    );
    this.runningPolls.set(code, { completion, controller });
  }

  private async runPoll(
    source: AlertSource,
    area: WatchedArea,
    signal: AbortSignal,
  ): Promise<void> {
    const { code, countries } = source.provider;
    let batch: AlertBatch;
    try {
      batch = await fetchSource(this.dependencies, source, area, signal);
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure) {
        await this.repository.recordFailure(code, failure);
      }
      return;
    }
    if (area.countryCode && !countries.includes(ALL_COUNTRIES)) {
      const alertAreaNames = batch.alerts.flatMap(alert =>
        alert.areas.map(({ name }) => name),
      );
      await this.areas.addKnownNames(area.countryCode, [
        ...alertAreaNames,
        ...batch.clearAreaNames,
      ]);
    }
    await this.repository.recordBatch(code, source.getRequestKey(area), batch);
  }

  private publishProviders(area: WatchedArea): void {
    const enabledSources = listSourcesForCountry(area.countryCode);
    const providers = ALERT_PROVIDERS.flatMap(provider => {
      const source = enabledSources.find(
        candidate => candidate.provider === provider,
      );
      const { lastOk, lastError, requestKey } = this.repository.getPollRecord(
        provider.code,
      );
      if (!source && lastOk === null) {
        return [];
      }
      return {
        ...provider,
        enabled: source !== undefined,
        lastOk: requestKey === source?.getRequestKey(area) ? lastOk : null,
        lastError,
        isPolling: this.runningPolls.has(provider.code),
      };
    });
    this.store.setState({ providers });
  }
}
