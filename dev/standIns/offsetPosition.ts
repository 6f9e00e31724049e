import type { Coordinates } from '../../src/models/location';

const METERS_PER_DEGREE = 111_195;

/** A flat-earth approximation, accurate over a few kilometers. */
export function offsetPosition(
  { lat, lon }: Coordinates,
  { eastMeters = 0, northMeters = 0 },
): Coordinates {
  return {
    lat: lat + northMeters / METERS_PER_DEGREE,
    lon:
      lon + eastMeters / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}
