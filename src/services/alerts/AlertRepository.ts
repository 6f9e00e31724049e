import { Mutex } from 'async-mutex';
import { partition } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';
import {
  compareAlerts,
  groupAlertsByFilter,
  isAlertRetained,
  type MatchedAlert,
  type StoredAlert,
} from '../../models/alert';
import type { PollRecord, ProviderFailure } from '../../models/alertProvider';
import {
  readAlerts,
  readPollRecords,
  writeProviderAlerts,
} from '../../storage/queries/alerts';
import type { Dependencies } from '../app/services';
import { AlertNotifier } from './AlertNotifier';
import type { AreaTracker } from './areas/AreaTracker';
import type { AlertBatch } from './formats/alertBatch';
import { mergeAlerts } from './mergeAlerts';
import { listSourcesForCountry } from './sources';

export interface AlertListState {
  /** The enabled providers' alerts that are not outside the watched area, most severe first. */
  alerts: MatchedAlert[];
  hasSaveFailed: boolean;
}

/** Holds every fetched alert. After each change it matches, notifies and saves, in that order. */
export class AlertRepository {
  readonly store = createStore<AlertListState>(() => ({
    alerts: [],
    hasSaveFailed: false,
  }));
  private alerts: StoredAlert[] = [];
  private readonly records = new Map<string, PollRecord>();
  private readonly unsavedProviders = new Set<string>();
  private readonly mutex = new Mutex();
  private readonly notifier: AlertNotifier;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'storage' | 'permissions'
    >,
    private readonly areas: AreaTracker,
  ) {
    this.notifier = new AlertNotifier(dependencies);
  }

  async loadAlerts(): Promise<void> {
    const { orm } = this.dependencies.storage.database;
    this.alerts = await readAlerts(orm);
    this.notifier.restoreNotifications(this.alerts);
    // Read last, so that unreadable alerts never appear as a successful poll with no alerts.
    (await readPollRecords(orm)).forEach(record =>
      this.records.set(record.code, record),
    );
    await this.reconcileAlerts();
  }

  getPollRecord(code: string): PollRecord {
    return (
      this.records.get(code) ?? {
        code,
        lastOk: null,
        lastError: null,
        requestKey: '',
      }
    );
  }

  recordBatch(
    code: string,
    requestKey: string,
    batch: AlertBatch,
  ): Promise<void> {
    const now = this.dependencies.device.clock.getTime();
    const storedAlerts = this.alerts.filter(alert => alert.provider === code);
    this.alerts = [
      ...this.alerts.filter(alert => alert.provider !== code),
      ...mergeAlerts(storedAlerts, batch, requestKey, now),
    ];
    return this.recordPoll({
      code,
      requestKey,
      lastOk: now,
      lastError: batch.isComplete ? null : 'incomplete',
    });
  }

  recordFailure(code: string, lastError: ProviderFailure): Promise<void> {
    return this.recordPoll({ ...this.getPollRecord(code), lastError });
  }

  /** Brings the list, the notifications and the database in line with the time and the area. */
  reconcileAlerts(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { device, scope } = this.dependencies;
      const now = device.clock.getTime();
      this.dropOldAlerts(now);
      const alerts = this.matchAlerts();
      this.store.setState({ alerts });
      // A poll that finishes during a wipe must not leave a notification behind.
      if (!scope.isClosed) {
        await this.updateNotifications(alerts, now).catch(error =>
          scope.reportError(error),
        );
        await this.saveChanges();
      }
    });
  }

  private recordPoll(record: PollRecord): Promise<void> {
    this.records.set(record.code, record);
    this.unsavedProviders.add(record.code);
    return this.reconcileAlerts();
  }

  private dropOldAlerts(now: number): void {
    const [retainedAlerts, droppedAlerts] = partition(this.alerts, alert =>
      isAlertRetained(alert, now),
    );
    droppedAlerts.forEach(alert => this.unsavedProviders.add(alert.provider));
    this.alerts = retainedAlerts;
  }

  private matchAlerts(): MatchedAlert[] {
    const { area, matchAlert } = this.areas.store.getState();
    const enabledCodes = listSourcesForCountry(area.countryCode).map(
      source => source.provider.code,
    );
    return this.alerts
      .filter(alert => enabledCodes.includes(alert.provider))
      .flatMap(alert => {
        const match = matchAlert(alert);
        return match === 'outside' ? [] : { ...alert, match };
      })
      .sort(compareAlerts);
  }

  private async updateNotifications(
    alerts: MatchedAlert[],
    now: number,
  ): Promise<void> {
    const activeAlerts = groupAlertsByFilter(alerts, now).active;
    await this.notifier.cancelEndedNotifications(activeAlerts);
    if (this.areas.store.getState().area.source !== 'none') {
      await this.notifier.showNewNotifications(
        activeAlerts,
        (shownAlerts, id) => this.markNotified(shownAlerts, id),
      );
    }
  }

  private markNotified(shownAlerts: StoredAlert[], id: string): void {
    const severitiesByKey = new Map(
      shownAlerts.map(alert => [alert.key, alert.severity]),
    );
    this.alerts = this.alerts.map(alert => {
      const severity = severitiesByKey.get(alert.key);
      return severity ? { ...alert, notification: { id, severity } } : alert;
    });
    shownAlerts.forEach(alert => this.unsavedProviders.add(alert.provider));
  }

  private async saveChanges(): Promise<void> {
    let hasSaveFailed = false;
    for (const code of [...this.unsavedProviders]) {
      this.unsavedProviders.delete(code);
      try {
        await writeProviderAlerts(
          this.dependencies.storage.database,
          this.getPollRecord(code),
          this.alerts.filter(alert => alert.provider === code),
        );
      } catch {
        this.unsavedProviders.add(code);
        hasSaveFailed = true;
      }
    }
    this.store.setState({ hasSaveFailed });
  }
}
