import { clamp } from 'es-toolkit';
import type { BoundingBox } from './geometry';
import type { Coordinates } from './location';
import { mercator, TILE_SIZE } from './tile';

export const MAX_VIEW_ZOOM = 19;
/** World points are Web Mercator pixels at this zoom, about 4 cm each. */
const WORLD_ZOOM = 22;
export const WORLD_SIZE = TILE_SIZE * 2 ** WORLD_ZOOM;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Pixels from the top left corner of the map view. */
export interface ScreenRectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Camera {
  center: Coordinates;
  zoom: number;
}

export type Viewport = Camera & Size;

/** Screen pixels per world point. */
export function getWorldScale(zoom: number): number {
  'worklet';
  return 2 ** (zoom - WORLD_ZOOM);
}

export function convertToWorldPoint({ lat, lon }: Coordinates): Point {
  const [x, y] = mercator.px([lon, lat], WORLD_ZOOM);
  return { x, y };
}

/** Clamps to the edges of the world. */
export function convertToCoordinates({ x, y }: Point): Coordinates {
  const [lon, lat] = mercator.ll(
    [clamp(x, 0, WORLD_SIZE), clamp(y, 0, WORLD_SIZE)],
    WORLD_ZOOM,
  );
  return { lat, lon };
}

/** The coordinates at `offset` screen pixels from the camera's center. */
export function getCoordinatesAtOffset(
  { center, zoom }: Camera,
  offset: Point,
): Coordinates {
  const { x, y } = convertToWorldPoint(center);
  const scale = getWorldScale(zoom);
  return convertToCoordinates({
    x: x + offset.x / scale,
    y: y + offset.y / scale,
  });
}

export function getRectangleBounds(
  viewport: Viewport,
  { left, top, right, bottom }: ScreenRectangle,
): BoundingBox {
  const getCorner = (x: number, y: number) =>
    getCoordinatesAtOffset(viewport, {
      x: x - viewport.width / 2,
      y: y - viewport.height / 2,
    });
  const southWest = getCorner(left, bottom);
  const northEast = getCorner(right, top);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

export function getViewportBounds(
  viewport: Viewport,
  marginPixels = 0,
): BoundingBox {
  return getRectangleBounds(viewport, {
    left: -marginPixels,
    top: -marginPixels,
    right: viewport.width + marginPixels,
    bottom: viewport.height + marginPixels,
  });
}
