import type { BoundingBox } from './geometry';

/** Where the user wants alerts for. It never leaves the phone. */
export interface WatchedArea {
  countryCode: string | null;
  source: 'location' | 'lastLocation' | 'regions' | 'selection' | 'none';
  boxes: BoundingBox[];
  /** Five-digit FIPS codes, in the United States and its territories only. */
  countyCodes: string[];
  selectedNames: string[];
  /** Area names that were offered to the user and not selected. */
  deselectedNames: string[];
}

export const UNKNOWN_AREA: WatchedArea = {
  countryCode: null,
  source: 'none',
  boxes: [],
  countyCodes: [],
  selectedNames: [],
  deselectedNames: [],
};
