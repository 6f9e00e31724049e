import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  getCoverageStatus,
  type AlertProvider,
  type CoverageStatus,
} from '../models/alertProvider';
import type { WatchedArea } from '../models/watchedArea';
import type { AlertListState } from '../services/alerts/AlertRepository';
import { useServices } from './appStore';
import { useIsOnline } from './networkStore';

export interface AlertCoverage {
  status: CoverageStatus;
  /** The oldest successful poll among the enabled providers; null if one has none. */
  lastUpdatedAt: number | null;
  offlineSince: number | null;
}

/** Also skips the service's start delay, since the user is waiting for this screen. */
export function useAreAlertsLoaded(): boolean {
  const { alerts, scope } = useServices();
  useEffect(() => scope.runTask(() => alerts.ensureStarted()), [alerts, scope]);
  return useStore(alerts.store, state => state.isLoaded);
}

export function useAlertStore<Value>(
  selector: (state: AlertListState) => Value,
): Value {
  return useStore(useServices().alerts.repository.store, selector);
}

export function useAlertProviders(): AlertProvider[] {
  return useStore(useServices().alerts.poller.store, state => state.providers);
}

export function useWatchedArea(): WatchedArea {
  return useStore(useServices().alerts.areas.store, state => state.area);
}

export function useAlertCoverage(now: number): AlertCoverage {
  const isOnline = useIsOnline();
  const { countryCode } = useWatchedArea();
  const providers = useAlertProviders().filter(provider => provider.enabled);
  const offlineSince = useStore(
    useServices().alerts.store,
    state => state.offlineSince,
  );
  const updateTimes = providers.flatMap(provider => provider.lastOk ?? []);
  const areAllUpdated =
    providers.length > 0 && updateTimes.length === providers.length;
  return {
    status: getCoverageStatus(providers, countryCode, { isOnline, now }),
    lastUpdatedAt: areAllUpdated ? Math.min(...updateTimes) : null,
    offlineSince,
  };
}
