import { area } from '@turf/area';
import { bboxClip } from '@turf/bbox-clip';
import { clamp } from 'es-toolkit/math';
import type { AreaCircle, AreaPolygon } from '../../../models/alert';
import { getDistanceMeters, type BoundingBox } from '../../../models/geometry';

type Rings = AreaPolygon['rings'];
export type PolygonGeometry =
  | { type: 'Polygon'; coordinates: Rings }
  | { type: 'MultiPolygon'; coordinates: Rings[] };

const METERS_PER_DEGREE = 111_320;
// Clipping a concave polygon can leave a sliver of zero width along the box's edge.
const MIN_OVERLAP_SQUARE_METERS = 1;

function crossesAntimeridian(ring: number[][]): boolean {
  return ring.some((position, index) => {
    const lonDelta = Math.abs(position[0]! - ring.at(index - 1)![0]!);
    return lonDelta > 180 && lonDelta < 360;
  });
}

function getRingBox(ring: number[][]): BoundingBox {
  const box: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  ring.forEach(([lon = 0, lat = 0]) => {
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  });
  return box;
}

export function createPolygon(sourceRings: Rings): AreaPolygon {
  const rings = sourceRings.some(crossesAntimeridian)
    ? sourceRings.map(ring =>
        ring.map(([lon = 0, lat = 0]) => [lon < 0 ? lon + 360 : lon, lat]),
      )
    : sourceRings;
  return { rings, box: getRingBox(rings[0] ?? []) };
}

export function createPolygons(geometry: PolygonGeometry): AreaPolygon[] {
  return geometry.type === 'Polygon'
    ? [createPolygon(geometry.coordinates)]
    : geometry.coordinates.map(createPolygon);
}

export function expandBox(
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
  marginMeters: number,
): BoundingBox {
  const latMargin = marginMeters / METERS_PER_DEGREE;
  const lonMargin = Math.min(
    180,
    latMargin / Math.cos((minLat * Math.PI) / 180),
  );
  return [
    minLon - lonMargin,
    minLat - latMargin,
    maxLon + lonMargin,
    maxLat + latMargin,
  ];
}

/** Shifts `box` by a multiple of 360 degrees, to the copy nearest to `lon`. */
function shiftBoxToward(
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
  lon: number,
): BoundingBox {
  const shift = 360 * Math.round((lon - (minLon + maxLon) / 2) / 360);
  return [minLon + shift, minLat, maxLon + shift, maxLat];
}

export function polygonIntersectsBox(
  { rings, box: bounds }: AreaPolygon,
  targetBox: BoundingBox,
): boolean {
  if (bounds[1] > targetBox[3] || bounds[3] < targetBox[1]) {
    return false;
  }
  const box = shiftBoxToward(targetBox, (bounds[0] + bounds[2]) / 2);
  if (bounds[0] > box[2] || bounds[2] < box[0]) {
    return false;
  }
  return (
    area(bboxClip({ type: 'Polygon', coordinates: rings }, box)) >
    MIN_OVERLAP_SQUARE_METERS
  );
}

export function circleIntersectsBox(
  circle: AreaCircle,
  box: BoundingBox,
): boolean {
  const [minLon, minLat, maxLon, maxLat] = shiftBoxToward(box, circle.lon);
  const nearestPoint = {
    lat: clamp(circle.lat, minLat, maxLat),
    lon: clamp(circle.lon, minLon, maxLon),
  };
  return getDistanceMeters(circle, nearestPoint) <= circle.radiusKm * 1000;
}
