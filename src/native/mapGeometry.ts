import { clamp, uniq } from 'es-toolkit';
import type { Region } from 'react-native-maps';
import {
  getTileRange,
  listTiles,
  MAX_TILE_ZOOM,
  TILE_SIZE,
  type Tile,
} from '../models/tile';
import {
  getViewportBounds,
  type Size,
  type Viewport,
} from '../models/viewport';

export function convertToRegion(viewport: Viewport): Region {
  const [west, south, east, north] = getViewportBounds(viewport);
  return {
    latitude: viewport.center.lat,
    longitude: viewport.center.lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToViewport(region: Region, size: Size): Viewport {
  // Android reports a negative span across the antimeridian.
  const longitudeSpan = (region.longitudeDelta + 360) % 360 || 360;
  return {
    ...size,
    center: { lat: region.latitude, lon: region.longitude },
    zoom: Math.log2((360 * size.width) / (TILE_SIZE * longitudeSpan)),
  };
}

/** Two levels, because each SDK rounds the zoom its own way and then falls back to a lower level. */
export function listOverlayTiles(viewport: Viewport): Tile[] {
  const bounds = getViewportBounds(viewport, TILE_SIZE / 2);
  const lowerZoom = Math.floor(viewport.zoom);
  const zooms = uniq(
    [lowerZoom, lowerZoom + 1].map(zoom => clamp(zoom, 0, MAX_TILE_ZOOM)),
  );
  return listTiles(zooms.map(zoom => getTileRange(bounds, zoom)));
}
