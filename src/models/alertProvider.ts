export const POLL_INTERVAL_MS = 15 * 60_000;
const STALE_AFTER_MS = POLL_INTERVAL_MS + 5 * 60_000;

export const ALL_COUNTRIES = '*';

export interface ProviderDescription {
  code: string;
  name: string;
  /** ISO 3166-1 alpha-2 codes, or `ALL_COUNTRIES`. */
  countries: string[];
  /** The only host that this provider's requests go to. */
  host: string;
  /** The most that a request reveals about the user's position, besides the IP address. */
  disclosure: 'nothing' | 'country' | 'state' | 'coarseBox';
}

export type ProviderFailure =
  | 'unreachable'
  | 'timeout'
  | 'tooLarge'
  | 'httpError'
  | 'invalidFormat'
  | 'incomplete';

/** The stored outcome of a provider's polls. */
export interface PollRecord {
  code: string;
  lastOk: number | null;
  lastError: ProviderFailure | null;
  /** Identifies the area that `lastOk` applies to. */
  requestKey: string;
}

export interface AlertProvider extends ProviderDescription {
  enabled: boolean;
  /** Null until a poll of the current area succeeds. */
  lastOk: number | null;
  lastError: ProviderFailure | null;
  isPolling: boolean;
}

export type ProviderStatus =
  'disabled' | 'offline' | 'checking' | 'failed' | 'stale' | 'current';

/** Only `current` allows an empty list to be presented as "no alerts". */
export type CoverageStatus =
  Exclude<ProviderStatus, 'disabled'> | 'noCountry' | 'noNationalProvider';

interface StatusConditions {
  isOnline: boolean;
  now: number;
}

export function getProviderStatus(
  { enabled, lastOk, lastError, isPolling }: AlertProvider,
  { isOnline, now }: StatusConditions,
): ProviderStatus {
  if (!enabled) {
    return 'disabled';
  }
  if (!isOnline) {
    return 'offline';
  }
  // The absolute difference also covers a wall clock that was set back.
  if (
    !lastError &&
    lastOk !== null &&
    Math.abs(now - lastOk) < STALE_AFTER_MS
  ) {
    return 'current';
  }
  if (isPolling) {
    return 'checking';
  }
  return lastError ? 'failed' : 'stale';
}

export function getCoverageStatus(
  enabledProviders: AlertProvider[],
  countryCode: string | null,
  conditions: StatusConditions,
): CoverageStatus {
  if (enabledProviders.length === 0) {
    return 'checking';
  }
  const statuses = enabledProviders.map(provider =>
    getProviderStatus(provider, conditions),
  );
  const worstStatus = (
    ['offline', 'failed', 'stale', 'checking'] as const
  ).find(status => statuses.includes(status));
  if (worstStatus) {
    return worstStatus;
  }
  if (!countryCode) {
    return 'noCountry';
  }
  return enabledProviders.some(provider =>
    provider.countries.includes(countryCode),
  )
    ? 'current'
    : 'noNationalProvider';
}
