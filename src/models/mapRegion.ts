import { clamp, range } from 'es-toolkit';
import type { BoundingBox } from './geometry';
import type { Coordinates } from './location';
import {
  containsTile,
  countTiles,
  getTileRange,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  type Tile,
  type TileRange,
} from './tile';

export const MAX_REGION_COUNT = 20;
export const MAX_REGION_TILE_COUNT = 50_000;
export const MAX_REGION_NAME_LENGTH = 40;
export const NEARBY_RADIUS_METERS = 5000;

const ESTIMATED_TILE_BYTES = 20_000;
const METERS_PER_DEGREE = 111_195;
const MAX_MERCATOR_LATITUDE = 85.06;

export type RegionRefusal =
  'invalidArea' | 'tooManyRegions' | 'tooManyTiles' | 'diskFull';

export type RegionFailure =
  | 'damaged'
  | 'notCovered'
  | 'notAnImage'
  | 'serverError'
  | 'diskFull'
  | 'saveFailed';

export type PauseReason =
  'noTileSource' | 'lowBattery' | 'offline' | 'serverBusy';

export interface MapRegion {
  id: string;
  name: string;
  bbox: BoundingBox;
  zoomMin: number;
  zoomMax: number;
  tileCount: number;
  /** The index in `listTiles` at which the download resumes. */
  completedTileCount: number;
  /** Completed tiles that the server does not have. */
  blankTileCount: number;
  /** Of the completed tiles, including those shared with other regions. */
  sizeBytes: number;
  /** Of the tiles only; `poiFetchedAt` covers the resources. */
  state: 'queued' | 'downloading' | 'ready' | 'failed';
  failure: RegionFailure | null;
  poiFetchedAt: number | null;
}

export interface RegionEstimate {
  tileCount: number;
  sizeBytes: number;
  refusal: RegionRefusal | null;
}

export function getRegionRanges({
  bbox,
  zoomMin,
  zoomMax,
}: Pick<MapRegion, 'bbox' | 'zoomMin' | 'zoomMax'>): TileRange[] {
  return range(zoomMin, zoomMax + 1).map(zoom => getTileRange(bbox, zoom));
}

export function coversTile(
  { bbox, zoomMin, zoomMax }: MapRegion,
  tile: Tile,
): boolean {
  return (
    tile.z >= zoomMin &&
    tile.z <= zoomMax &&
    containsTile([getTileRange(bbox, tile.z)], tile)
  );
}

export function isRegionPending({ state }: MapRegion): boolean {
  return state === 'queued' || state === 'downloading';
}

function isValidArea([west, south, east, north]: BoundingBox): boolean {
  return (
    west >= -180 &&
    west < east &&
    east <= 180 &&
    south >= -MAX_MERCATOR_LATITUDE &&
    south < north &&
    north <= MAX_MERCATOR_LATITUDE
  );
}

/** Takes constant time, whatever the area. */
export function estimateRegion(
  bbox: BoundingBox,
  existingRegionCount: number,
): RegionEstimate {
  if (!isValidArea(bbox)) {
    return { tileCount: 0, sizeBytes: 0, refusal: 'invalidArea' };
  }
  const tileCount = countTiles(
    getRegionRanges({ bbox, zoomMin: MIN_TILE_ZOOM, zoomMax: MAX_TILE_ZOOM }),
  );
  let refusal: RegionRefusal | null = null;
  if (existingRegionCount >= MAX_REGION_COUNT) {
    refusal = 'tooManyRegions';
  } else if (tileCount > MAX_REGION_TILE_COUNT) {
    refusal = 'tooManyTiles';
  }
  return { tileCount, sizeBytes: tileCount * ESTIMATED_TILE_BYTES, refusal };
}

/** The "around me" square, cut off at the antimeridian and the limits of the projection. */
export function getNearbyBounds({ lat, lon }: Coordinates): BoundingBox {
  const latRadius = NEARBY_RADIUS_METERS / METERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  const clampLatitude = (degrees: number) =>
    clamp(degrees, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  // Rounding outwards to 0.01° keeps the exact position from being the center of a request.
  const roundDown = (degrees: number) => Math.floor(degrees * 100) / 100;
  const roundUp = (degrees: number) => Math.ceil(degrees * 100) / 100;
  return [
    Math.max(roundDown(lon - lonRadius), -180),
    clampLatitude(roundDown(lat - latRadius)),
    Math.min(roundUp(lon + lonRadius), 180),
    clampLatitude(roundUp(lat + latRadius)),
  ];
}

export function getBoundsCenter([
  west,
  south,
  east,
  north,
]: BoundingBox): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function containsPosition(
  [west, south, east, north]: BoundingBox,
  { lat, lon }: Coordinates,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
