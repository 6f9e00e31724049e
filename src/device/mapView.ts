import type { ComponentType } from 'react';
import type { Coordinates } from '../models/location';
import type { ResourcePin } from '../models/resource';
import type { Tile } from '../models/tile';
import type { Camera, Size, Viewport } from '../models/viewport';

export interface SosPin extends Coordinates {
  id: string;
  /** What a screen reader says. */
  label: string;
}

export interface TileOverlay {
  /** Absolute path of a directory of plaintext {z}/{x}/{y} files. */
  directory: string;
  /** Changes whenever files were added. */
  revision: number;
}

/** `preview` also fetches the tiles that are not stored, without storing them. */
export type TileSourceName = 'stored' | 'preview';

export interface TileSource {
  /** Resolves to a data URI, or to null for a missing tile. Never rejects. */
  loadTileUri(tile: Tile, signal: AbortSignal): Promise<string | null>;
  /** Decrypts `tiles` for a native overlay. Resolves to null on failure or abort. */
  exportTiles(tiles: Tile[], signal: AbortSignal): Promise<TileOverlay | null>;
}

export interface MapMarkerProps {
  userPosition: Coordinates | null;
  pins?: ResourcePin[];
  sosPins?: SosPin[];
  selectedPinId?: string;
  onPressPin?(pin: ResourcePin): void;
  onPressSosPin?(pin: SosPin): void;
}

export interface MapViewProps extends MapMarkerProps {
  size: Size;
  /** The view moves here whenever it receives a new object; gestures move it freely in between. */
  camera: Camera;
  minZoom: number;
  /** A new object makes the view load its missing tiles again. */
  tileSource: TileSource;
  /** Called on mount, when a movement ends, and at most occasionally during one. */
  onViewportChange(viewport: Viewport): void;
}

export type MapView = ComponentType<MapViewProps>;
