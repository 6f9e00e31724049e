import { t } from '.';
import { getBearingDegrees, getDistanceMeters } from '../models/geometry';
import type { Coordinates } from '../models/location';
import type { UnitSystem } from '../models/settings';
import {
  getSosCoordinates,
  type IncomingSos,
  type OutgoingSos,
  type SosMessage,
} from '../models/sos';
import { formatClockTime, formatRelativeTime } from './format';
import {
  formatCompassPoint,
  formatCoordinates,
  formatDistance,
} from './formatGeography';

const MAX_FRESH_POSITION_AGE_MS = 15 * 60_000;

/** Distance and direction from `origin`, or the coordinates when `origin` is unknown. */
export function formatSosLocation(
  sos: IncomingSos,
  origin: Coordinates | null,
  units: UnitSystem,
): string {
  const target = getSosCoordinates(sos);
  if (!target) {
    return t('sos.locationUnknown');
  }
  if (!origin) {
    return formatCoordinates(target);
  }
  return t('sos.incoming.distanceAndDirection', {
    distance: formatDistance(getDistanceMeters(origin, target), units),
    direction: formatCompassPoint(getBearingDegrees(origin, target)),
  });
}

/** Returns null unless the position is old enough that the sender may have moved. */
export function formatStalePosition(
  { locAt }: IncomingSos,
  now: number,
): string | null {
  return locAt !== null && now - locAt > MAX_FRESH_POSITION_AGE_MS
    ? t('sos.incoming.stalePosition', { age: formatRelativeTime(locAt, now) })
    : null;
}

export function formatSosSummary(
  sos: IncomingSos,
  origin: Coordinates | null,
  units: UnitSystem,
  now: number,
): string {
  return [
    !sos.isVerified && t('sos.incoming.unverified'),
    t(`sos.types.${sos.type}`),
    formatSosLocation(sos, origin, units),
    formatStalePosition(sos, now),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatOutgoingTitle({ phase }: OutgoingSos): string {
  return t(`sos.status.titles.${phase}`);
}

export function formatOutgoingDetail({
  phase,
  peerCount,
  isCancelAcknowledged,
}: OutgoingSos): string {
  switch (phase) {
    case 'queued':
    case 'expired':
      return t(`sos.status.${phase}`);
    case 'cancelled':
      return t(
        isCancelAcknowledged
          ? 'sos.status.cancelReceived'
          : 'sos.status.cancelNotReceived',
      );
    default:
      return peerCount > 0
        ? t('sos.status.received', { count: peerCount })
        : t('sos.status.notReceived');
  }
}

export function formatTimeAndAge(time: number, now: number): string {
  return t('sos.timeAndAge', {
    time: formatClockTime(time, now),
    age: formatRelativeTime(time, now),
  });
}

/** Coordinates, accuracy and age. Returns null when the SOS has no position. */
export function formatSosPosition(
  sos: SosMessage,
  now: number,
  units: UnitSystem,
): string | null {
  const coordinates = getSosCoordinates(sos);
  if (!coordinates || sos.locAt === null || sos.accuracyMeters === null) {
    return null;
  }
  return t('sos.positionDetail', {
    coordinates: formatCoordinates(coordinates),
    accuracy: formatDistance(sos.accuracyMeters, units),
    age: formatRelativeTime(sos.locAt, now),
  });
}

export function formatTextMessage(sos: OutgoingSos, now: number): string {
  const coordinates = getSosCoordinates(sos);
  return [
    t('sos.status.textIntroduction', { type: t(`sos.types.${sos.type}`) }),
    coordinates &&
      sos.locAt !== null &&
      t('sos.status.textPosition', {
        time: formatClockTime(sos.locAt, now),
        coordinates: formatCoordinates(coordinates),
      }),
    sos.note,
  ]
    .filter(Boolean)
    .join(' ');
}
