import type { BoundingBox } from './geometry';
import type { Coordinates } from './location';

/** Most severe first. */
export const SEVERITIES = [
  'extreme',
  'severe',
  'moderate',
  'minor',
  'unknown',
] as const;
export type Severity = (typeof SEVERITIES)[number];

const EXPIRED_RETENTION_MS = 24 * 3_600_000;

export interface AreaPolygon {
  /** GeoJSON rings. Longitudes exceed 180 where the shape crosses the antimeridian. */
  rings: number[][][];
  box: BoundingBox;
}

export interface AreaCircle extends Coordinates {
  radiusKm: number;
}

/** An area with only a `name` cannot be matched against a position. */
export interface AlertArea {
  name: string;
  polygons?: AreaPolygon[];
  circles?: AreaCircle[];
  /** Five-digit FIPS codes. */
  countyCodes?: string[];
  /** Names or ISO codes. Only the worldwide provider sets them. */
  countries?: string[];
}

/** Times are epoch milliseconds. */
export interface Alert {
  /** Unique within `provider`. */
  id: string;
  provider: string;
  headline: string;
  description: string;
  instruction: string | null;
  severity: Severity;
  areaDesc: string;
  onset: number;
  /** The end of the hazard, not of the message. */
  expires: number;
  sourceUrl: string;
  fetchedAt: number;
  /** False when `expires` is a default lifetime, not the provider's end time. */
  hasEndTime: boolean;
  /** A short form of `headline`, for lists and notifications. */
  title: string;
  senderName: string | null;
  sentAt: number;
  guideId: string | null;
  areas: AlertArea[];
  /** One message can contain several alerts. */
  messageId: string;
  replacedMessageIds: string[];
  /** The provider's name or code for the kind of warning. */
  hazardType: string;
  /** Identify the hazard across reissues that do not reference each other. */
  hazardKeys: string[];
}

export interface StoredAlert extends Alert {
  /** Unique across providers. */
  key: string;
  /** Identifies the area that was requested when the provider last listed this alert. */
  requestKey: string;
  isCanceled: boolean;
  /** The most severe notification shown for this hazard. */
  notification: { id: string; severity: Severity } | null;
}

/** `deselected`: the alert names only areas that the user chose not to follow. */
export type AreaMatch = 'confirmed' | 'unconfirmed' | 'deselected' | 'outside';

export interface MatchedAlert extends StoredAlert {
  match: AreaMatch;
}

export function getAlertKey(provider: string, id: string): string {
  return `${provider}:${id}`;
}

/** Negative when `first` is more severe than `second`. */
export function compareSeverities(first: Severity, second: Severity): number {
  return SEVERITIES.indexOf(first) - SEVERITIES.indexOf(second);
}

/** Orders by severity, then newest first. */
export function compareAlerts(first: Alert, second: Alert): number {
  return (
    compareSeverities(first.severity, second.severity) ||
    second.sentAt - first.sentAt
  );
}

export function isAlertActive(alert: Alert, now: number): boolean {
  return alert.expires > now;
}

export function isAlertRetained(alert: Alert, now: number): boolean {
  return alert.expires + EXPIRED_RETENTION_MS > now;
}

/** Returns the alert with `key`, or the update that replaced it. */
export function findAlert(
  alerts: MatchedAlert[],
  key: string,
): MatchedAlert | undefined {
  return (
    alerts.find(alert => alert.key === key) ??
    alerts.find(
      alert =>
        alert.notification?.id === key ||
        alert.replacedMessageIds.some(
          id => getAlertKey(alert.provider, id) === key,
        ),
    )
  );
}

export type AlertFilter = 'active' | 'expired' | 'deselected';

export function groupAlertsByFilter(
  alerts: MatchedAlert[],
  now: number,
): Record<AlertFilter, MatchedAlert[]> {
  const followedAlerts = alerts.filter(alert => alert.match !== 'deselected');
  return {
    active: followedAlerts.filter(alert => isAlertActive(alert, now)),
    expired: followedAlerts.filter(
      alert => !isAlertActive(alert, now) && isAlertRetained(alert, now),
    ),
    deselected: alerts.filter(
      alert => alert.match === 'deselected' && isAlertActive(alert, now),
    ),
  };
}
