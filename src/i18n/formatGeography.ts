import { t } from '.';
import type { Coordinates } from '../models/location';
import type { UnitSystem } from '../models/settings';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

function formatLargeUnit(value: number): string {
  return value.toFixed(value < 10 ? 1 : 0);
}

export function formatDistance(meters: number, units: UnitSystem): string {
  if (units === 'metric') {
    return meters < 1000
      ? t('common.meters', { value: Math.round(meters) })
      : t('common.kilometers', { value: formatLargeUnit(meters / 1000) });
  }
  const feet = meters / METERS_PER_FOOT;
  return feet < 1000
    ? t('common.feet', { value: Math.round(feet) })
    : t('common.miles', { value: formatLargeUnit(meters / METERS_PER_MILE) });
}

export function formatCompassPoint(bearingDegrees: number): string {
  return t(
    `common.compass.${COMPASS_POINTS[Math.round(bearingDegrees / 45)] ?? 'n'}`,
  );
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
