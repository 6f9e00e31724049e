import KDBush from 'kdbush';
import type { Coordinates } from '../../models/location';

// Leaves smaller than the default 64 cut the distance calculations of a nearest query.
const LEAF_SIZE = 16;

export function buildPointTree(points: Coordinates[]): KDBush {
  const tree = new KDBush(points.length, LEAF_SIZE);
  points.forEach(({ lon, lat }) => tree.add(lon, lat));
  return tree.finish();
}
