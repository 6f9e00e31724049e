export interface Scenario {
  name: string;
  phoneCount: number;
  sideMeters: number;
  walkingShare: number;
  /** Larger scenarios vary less between layouts and cost more, so they get fewer runs. */
  layoutCount: number;
  sendersPerLayout: number;
}

// prettier-ignore
export const SCENARIOS: Scenario[] = [
  { name: 'sparse', phoneCount: 20, sideMeters: 1000, walkingShare: 0.5, layoutCount: 40, sendersPerLayout: 5 },
  { name: 'town', phoneCount: 100, sideMeters: 1000, walkingShare: 0.3, layoutCount: 20, sendersPerLayout: 2 },
  { name: 'district', phoneCount: 500, sideMeters: 1000, walkingShare: 0.3, layoutCount: 12, sendersPerLayout: 1 },
  { name: 'still', phoneCount: 200, sideMeters: 600, walkingShare: 0, layoutCount: 40, sendersPerLayout: 1 },
  { name: 'shelter', phoneCount: 50, sideMeters: 100, walkingShare: 0.1, layoutCount: 20, sendersPerLayout: 1 },
  { name: 'crowd', phoneCount: 500, sideMeters: 300, walkingShare: 0.3, layoutCount: 2, sendersPerLayout: 1 },
];

/** Values are drawn uniformly from an interval. */
export type Interval = readonly [min: number, max: number];

export const RANGE_METERS: Interval = [30, 60];
export const WALKING_METERS_PER_SECOND: Interval = [0.8, 1.5];
export const PAUSE_SECONDS: Interval = [0, 120];
export const DISCOVERY_MS: Interval = [0, 10_000];
export const CONNECT_MS: Interval = [1000, 4000];
export const TRANSFER_MS: Interval = [30, 90];
export const CONNECT_FAILURE_RATE = 0.2;
export const TRANSFER_LOSS_RATE = 0.1;
/** An iPhone's usual MTU of 185. */
export const MAX_VALUE_LENGTH = 182;
/** The size of the flood's and the oracle's message. */
export const BASELINE_SOS_LENGTH = 200;
export const SEND_TIME_MS = 180_000;
export const TEN_MINUTES_MS = 600_000;
export const ONE_HOUR_MS = 3600_000;
export const END_TIME_MS = SEND_TIME_MS + ONE_HOUR_MS;

export interface RunResult {
  /** Time from sending to arrival, for each phone reached. */
  delaysMs: number[];
  byteCount: number;
  receiptByteCount: number;
}
