import type { AlertArea, AreaCircle, AreaPolygon } from '../../../models/alert';
import { createPolygon } from '../areas/shapes';
import type { CapArea, CapInfo } from './capSchema';

// A circle this small marks the origin of an incident, not the area at risk.
const MAX_MARKER_RADIUS_KM = 1;
const INCIDENT_RADIUS_KM = 20;

function parsePosition(pair: string): [lon: number, lat: number] {
  const [lat = NaN, lon = NaN] = pair.split(',').map(parseFloat);
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 360)) {
    throw new Error(`Expected "lat,lon", received "${pair}"`);
  }
  return [lon, lat];
}

function splitPairs(text: string): string[] {
  return text.replace(/,\s+/g, ',').split(/\s+/);
}

function parsePolygon(text: string): AreaPolygon {
  const ring = splitPairs(text).map(parsePosition);
  if (ring.length < 3) {
    throw new Error(
      `Expected at least 3 polygon vertices, received ${ring.length}`,
    );
  }
  return createPolygon([ring]);
}

function parseCircle(text: string): AreaCircle {
  const [center = '', radius = ''] = splitPairs(text);
  const [lon, lat] = parsePosition(center);
  return { lat, lon, radiusKm: parseFloat(radius) || 0 };
}

function isMarker(circle: AreaCircle): boolean {
  return circle.radiusKm <= MAX_MARKER_RADIUS_KM;
}

/** Returns only the name when the shapes are invalid or do not delimit the area at risk. */
export function parseCapArea(
  { areaDesc: name, polygon, circle }: CapArea,
  info: CapInfo,
): AlertArea {
  try {
    const polygons = polygon.map(parsePolygon);
    const circles = circle.map(parseCircle);
    const isEpicenterOnly =
      info.category.includes('geo') &&
      polygons.length === 0 &&
      circles.every(isMarker);
    if (isEpicenterOnly) {
      return { name };
    }
    return {
      name,
      polygons,
      circles: circles.map(shape =>
        isMarker(shape) ? { ...shape, radiusKm: INCIDENT_RADIUS_KM } : shape,
      ),
    };
  } catch {
    return { name };
  }
}
