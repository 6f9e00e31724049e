import type { LocationFix } from '../models/location';
import type { Unsubscribe } from './subscription';

/** Neither method prompts for permission. */
export interface Geolocation {
  /** Resolves to null when no fix is available within `timeoutMs`. */
  requestFix(timeoutMs: number): Promise<LocationFix | null>;
  subscribeToFixes(listener: (fix: LocationFix) => void): Unsubscribe;
}
