import { SphericalMercator } from '@mapbox/sphericalmercator';
import { sumBy } from 'es-toolkit';
import type { BoundingBox } from './geometry';

export const TILE_SIZE = 256;
export const MIN_TILE_ZOOM = 10;
export const MAX_TILE_ZOOM = 16;

export const mercator = new SphericalMercator({ size: TILE_SIZE });

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Bounds are inclusive. */
export interface TileRange {
  z: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function getTileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function getTileRange(bbox: BoundingBox, z: number): TileRange {
  return { z, ...mercator.xyz(bbox, z) };
}

function countRangeTiles({ minX, minY, maxX, maxY }: TileRange): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

export function countTiles(ranges: TileRange[]): number {
  return sumBy(ranges, countRangeTiles);
}

/** Lists up to `limit` tiles from `startIndex`. Stored download progress depends on this order. */
export function listTiles(
  ranges: TileRange[],
  startIndex = 0,
  limit = Infinity,
): Tile[] {
  const tiles: Tile[] = [];
  let index = startIndex;
  for (const range of ranges) {
    const tileCount = countRangeTiles(range);
    const rowCount = range.maxY - range.minY + 1;
    for (; index < tileCount && tiles.length < limit; index += 1) {
      tiles.push({
        z: range.z,
        x: range.minX + Math.floor(index / rowCount),
        y: range.minY + (index % rowCount),
      });
    }
    index -= tileCount;
  }
  return tiles;
}

export function containsTile(ranges: TileRange[], { z, x, y }: Tile): boolean {
  return ranges.some(
    range =>
      z === range.z &&
      x >= range.minX &&
      x <= range.maxX &&
      y >= range.minY &&
      y <= range.maxY,
  );
}
