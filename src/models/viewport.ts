import { clamp } from 'es-toolkit';
import type { BoundingBox } from './geometry';
import type { Coordinates } from './location';
import { mercator, TILE_SIZE } from './tile';

export const MAX_VIEW_ZOOM = 19;
/** Pins this far outside the view are mounted, so that a pan does not reveal a gap. */
export const PIN_MARGIN_PIXELS = 96;
/** World points are Web Mercator pixels at this zoom, about 4 cm each. */
const WORLD_ZOOM = 22;
export const WORLD_SIZE = TILE_SIZE * 2 ** WORLD_ZOOM;
// Keeps included positions clear of the edges of the view.
const INCLUDED_FRACTION = 0.8;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Pixels from the center of the map view, so that resizing the view keeps the area. */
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
  camera: Camera,
  { left, top, right, bottom }: ScreenRectangle,
): BoundingBox {
  const southWest = getCoordinatesAtOffset(camera, { x: left, y: bottom });
  const northEast = getCoordinatesAtOffset(camera, { x: right, y: top });
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

export function getViewportBounds(
  viewport: Viewport,
  marginPixels = 0,
): BoundingBox {
  const right = viewport.width / 2 + marginPixels;
  const bottom = viewport.height / 2 + marginPixels;
  return getRectangleBounds(viewport, {
    left: -right,
    top: -bottom,
    right,
    bottom,
  });
}

/** The highest whole zoom, up to the current one, that shows `position` without moving the center. */
export function getZoomToInclude(
  viewport: Viewport,
  position: Coordinates,
): number {
  const center = convertToWorldPoint(viewport.center);
  const { x, y } = convertToWorldPoint(position);
  const scale = Math.min(
    viewport.width / 2 / Math.abs(x - center.x),
    viewport.height / 2 / Math.abs(y - center.y),
  );
  return Math.min(
    viewport.zoom,
    Math.floor(WORLD_ZOOM + Math.log2(scale * INCLUDED_FRACTION)),
  );
}
