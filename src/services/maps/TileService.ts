import { range } from 'es-toolkit';
import QuickLRU from 'quick-lru';
import type { TileSource, TileSourceName } from '../../device/mapView';
import {
  coversTile,
  getRegionRanges,
  type MapRegion,
} from '../../models/mapRegion';
import { getTileKey, listTiles, type Tile } from '../../models/tile';
import { readTileRecord } from '../../storage/queries/maps';
import { convertToString } from '../../utils/bytes';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import { fetchTile } from './fetchTile';
import { OverlayCache } from './OverlayCache';
import { runConcurrently } from './runConcurrently';
import { findImageMediaType, readTileFile } from './tileFiles';

export const SPOT_CHECK_DELAY_MS = 5000;
const SPOT_CHECK_TILE_COUNT = 16;
const VERIFY_BATCH_SIZE = 64;
// QuickLRU holds up to twice this many entries.
const URI_CACHE_SIZE = 96;

/** Reads tiles for display, and marks a ready region as damaged when one of its tiles is bad. */
export class TileService {
  private readonly uriCache = new QuickLRU<string, string>({
    maxSize: URI_CACHE_SIZE,
  });
  private readonly overlayCache: OverlayCache;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'system' | 'network' | 'storage' | 'regions'
    >,
  ) {
    const { scope, regions } = dependencies;
    this.overlayCache = new OverlayCache(dependencies);
    scope.setTimer(
      () => scope.runTask(() => this.spotCheckRegions()),
      SPOT_CHECK_DELAY_MS,
    );
    scope.addCleanup(
      subscribeToValue(
        regions.store,
        state => state.isPurging,
        () => this.uriCache.clear(),
      ),
    );
  }

  createTileSource(name: TileSourceName): TileSource {
    return {
      loadTileUri: (tile, signal) => this.loadTileUri(name, tile, signal),
      exportTiles: (tiles, signal) =>
        this.overlayCache
          .exportTiles(name, tiles, tile => this.loadTile(name, tile, signal))
          .then(overlay => (signal.aborted ? null : overlay))
          .catch(error => this.reportError(error)),
    };
  }

  /** Authenticates every tile, without the network. Resolves to whether the region is still ready. */
  async verifyRegion(region: MapRegion): Promise<boolean> {
    const ranges = getRegionRanges(region);
    const isReady = () =>
      this.dependencies.regions.getRegion(region.id)?.state === 'ready';
    for (
      let index = 0;
      index < region.tileCount && isReady();
      index += VERIFY_BATCH_SIZE
    ) {
      await runConcurrently(listTiles(ranges, index, VERIFY_BATCH_SIZE), tile =>
        this.readStoredTile(tile),
      );
    }
    return isReady();
  }

  /** Finds wholesale loss of files before the user needs the map. */
  private async spotCheckRegions(): Promise<void> {
    for (const region of this.dependencies.regions.store.getState().regions) {
      const ranges = getRegionRanges(region);
      const stride = Math.ceil(region.tileCount / SPOT_CHECK_TILE_COUNT);
      const tiles = range(0, region.tileCount, stride).flatMap(index =>
        listTiles(ranges, index, 1),
      );
      await runConcurrently(tiles, tile => this.readStoredTile(tile));
    }
  }

  private async loadTileUri(
    sourceName: TileSourceName,
    tile: Tile,
    signal: AbortSignal,
  ): Promise<string | null> {
    const cacheKey = `${sourceName}/${getTileKey(tile)}`;
    const cachedUri = this.uriCache.get(cacheKey);
    if (cachedUri) {
      return cachedUri;
    }
    const bytes = await this.loadTile(sourceName, tile, signal);
    if (!bytes) {
      return null;
    }
    const uri = `data:${findImageMediaType(bytes)};base64,${convertToString(bytes, 'base64')}`;
    this.uriCache.set(cacheKey, uri);
    return uri;
  }

  private async loadTile(
    sourceName: TileSourceName,
    tile: Tile,
    signal: AbortSignal,
  ): Promise<Uint8Array | null> {
    if (signal.aborted) {
      return null;
    }
    const bytes = await this.readStoredTile(tile).catch(error =>
      this.reportError(error),
    );
    if (bytes || sourceName === 'stored') {
      return bytes;
    }
    // A preview that cannot be fetched stays blank.
    return fetchTile(this.dependencies, tile, signal).catch(() => null);
  }

  private async readStoredTile(tile: Tile): Promise<Uint8Array | null> {
    const { regions, storage } = this.dependencies;
    // Taken before the read, so that a download finishing meanwhile is not seen as damage.
    const coveringRegions = regions.store
      .getState()
      .regions.filter(region => coversTile(region, tile));
    if (coveringRegions.length === 0) {
      return null;
    }
    const bytes = await readTileFile(storage, tile);
    if (bytes) {
      return bytes;
    }
    const record = await readTileRecord(storage.database.orm, getTileKey(tile));
    const isBlank = record?.sizeBytes === 0;
    for (const { id, state } of coveringRegions) {
      if (!isBlank && state === 'ready') {
        await regions.markFailed(id, 'damaged');
      }
    }
    return null;
  }

  private reportError(error: unknown): null {
    this.dependencies.scope.reportError(error);
    return null;
  }
}
