import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';
import type { Coordinates } from './location';

export type BoundingBox = [
  minLon: number,
  minLat: number,
  maxLon: number,
  maxLat: number,
];

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Clockwise from true north, from 0 up to 360. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  return (bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}
