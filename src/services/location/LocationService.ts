import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { CancelTimer } from '../../device/clock';
import type { Unsubscribe } from '../../device/subscription';
import { findCountryCode } from '../../models/country';
import type { Country, LocationFix } from '../../models/location';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';

// A GPS cold start without network assistance can take this long.
const FIX_TIMEOUT_MS = 60_000;
const FOREGROUND_REFRESH_MS = 5 * 60_000;

export interface LocationState {
  /** The newest fix, however old. Held in memory only. */
  fix: LocationFix | null;
  country: Country | null;
}

export class LocationService {
  readonly store = createStore<LocationState>(() => ({
    fix: null,
    country: null,
  }));
  private watcherCount = 0;
  private stopWatch: Unsubscribe | null = null;
  private cancelRefresh: CancelTimer | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'system' | 'settings' | 'permissions'
    >,
  ) {
    const { scope, system, settings, permissions } = dependencies;
    const updateTracking = () => this.updateTracking();
    scope.addCleanup(
      subscribeToValue(
        system.store,
        state => state.isForeground,
        updateTracking,
      ),
    );
    scope.addCleanup(
      subscribeToValue(
        permissions.store,
        state => state.location,
        updateTracking,
      ),
    );
    scope.addCleanup(settings.store.subscribe(() => this.updateCountry()));
    scope.addCleanup(() => this.updateWatch());
  }

  /** Works in the background too. Resolves to null without permission or a fix. */
  async requestFix(): Promise<LocationFix | null> {
    const { device, permissions } = this.dependencies;
    if (!permissions.isGranted('location')) {
      return null;
    }
    const fix = await device.geolocation.requestFix(
      FIX_TIMEOUT_MS,
      improvedFix => this.setFix(improvedFix),
    );
    if (fix) {
      this.setFix(fix);
    }
    return fix;
  }

  /** Updates the fix continuously, in the foreground only, until the result is called. */
  watchLocation(): Unsubscribe {
    this.watcherCount += 1;
    this.updateWatch();
    return () => {
      this.watcherCount -= 1;
      this.updateWatch();
    };
  }

  /** Keeps updating the fix after the app leaves the foreground. Requires the permission. */
  watchLocationInBackground(): Unsubscribe {
    return this.dependencies.device.geolocation.subscribeToFixes(fix =>
      this.setFix(fix),
    );
  }

  private canTrack(): boolean {
    const { scope, system, permissions } = this.dependencies;
    return (
      !scope.isClosed &&
      system.store.getState().isForeground &&
      permissions.isGranted('location')
    );
  }

  private updateTracking(): void {
    if (!this.dependencies.permissions.isGranted('location')) {
      this.setFix(null);
    }
    this.updateWatch();
    this.refreshPeriodically();
  }

  private refreshPeriodically(): void {
    const { scope } = this.dependencies;
    this.cancelRefresh?.();
    if (this.canTrack()) {
      scope.runTask(() => this.requestFix());
      this.cancelRefresh = scope.setTimer(
        () => this.refreshPeriodically(),
        FOREGROUND_REFRESH_MS,
      );
    }
  }

  private updateWatch(): void {
    if (this.watcherCount > 0 && this.canTrack()) {
      this.stopWatch ??= this.dependencies.device.geolocation.subscribeToFixes(
        fix => this.setFix(fix),
      );
    } else {
      this.stopWatch?.();
      this.stopWatch = null;
    }
  }

  private setFix(fix: LocationFix | null): void {
    this.store.setState({ fix });
    this.updateCountry();
  }

  private resolveCountry(): Country | null {
    const { fix } = this.store.getState();
    const { lastCountry, regionOverride } =
      this.dependencies.settings.store.getState();
    const locatedCode = fix && findCountryCode(fix);
    if (locatedCode) {
      return { code: locatedCode, source: 'location' };
    }
    if (lastCountry) {
      return { code: lastCountry, source: 'lastCountry' };
    }
    return regionOverride ? { code: regionOverride, source: 'override' } : null;
  }

  private updateCountry(): void {
    const { scope, settings } = this.dependencies;
    const country = this.resolveCountry();
    if (!shallow(country, this.store.getState().country)) {
      this.store.setState({ country });
    }
    if (
      country?.source === 'location' &&
      country.code !== settings.store.getState().lastCountry
    ) {
      scope.runTask(() =>
        settings.updateSettings({ lastCountry: country.code }),
      );
    }
  }
}
