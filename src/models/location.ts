export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Coordinates {
  accuracyMeters: number;
  /** Epoch milliseconds at which the position was measured. */
  measuredAt: number;
}

export interface Country {
  /** ISO 3166-1 alpha-2, at territory level (PR, not US). */
  code: string;
  source: 'location' | 'lastCountry' | 'override';
}
