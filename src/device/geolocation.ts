import type { LocationFix } from '../models/location';
import type { Unsubscribe } from './subscription';

/** Neither method prompts for permission. */
export interface Geolocation {
  /**
   * Resolves to null when no fix is available within `timeoutMs`.
   * `onImprovedFix` receives a GPS fix that arrives after an approximate result.
   */
  requestFix(
    timeoutMs: number,
    onImprovedFix: (fix: LocationFix) => void,
  ): Promise<LocationFix | null>;
  subscribeToFixes(listener: (fix: LocationFix) => void): Unsubscribe;
}
