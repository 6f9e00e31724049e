import { Mutex } from 'async-mutex';
import type { FileSystem } from '../../device/fileSystem';
import type { TileOverlay } from '../../device/mapView';
import { getTileKey, type Tile } from '../../models/tile';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import { runConcurrently } from './runConcurrently';

const DIRECTORY = 'map-overlay';
const MAX_TILE_COUNT = 600;

export function deleteOverlayFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(DIRECTORY);
}

/**
 * Plaintext copies of the viewed tiles, because the react-native-maps overlay reads
 * files itself. Purged at launch and on leaving the foreground.
 */
export class OverlayCache {
  private readonly mutex = new Mutex();
  private readonly filePaths = new Set<string>();
  private revision = 0;

  constructor(
    private readonly dependencies: Dependencies<'scope' | 'system' | 'storage'>,
  ) {
    const { scope, system } = dependencies;
    scope.addCleanup(
      subscribeToValue(
        system.store,
        state => state.isForeground,
        () =>
          scope.runTask(() => this.mutex.runExclusive(() => this.purgeFiles())),
      ),
    );
  }

  /** Each `sourceName` has its own directory, so that a preview never looks like a stored tile. */
  exportTiles(
    sourceName: string,
    tiles: Tile[],
    loadTile: (tile: Tile) => Promise<Uint8Array | null>,
  ): Promise<TileOverlay> {
    const { system, storage } = this.dependencies;
    const directory = `${DIRECTORY}/${sourceName}`;
    return this.mutex.runExclusive(async () => {
      if (this.filePaths.size > MAX_TILE_COUNT) {
        await this.purgeFiles();
      }
      await runConcurrently(tiles, async tile => {
        const path = `${directory}/${getTileKey(tile)}`;
        if (this.filePaths.has(path) || !system.store.getState().isForeground) {
          return;
        }
        const bytes = await loadTile(tile);
        if (bytes) {
          await storage.plaintextFiles.writeFile(path, bytes);
          this.filePaths.add(path);
          this.revision += 1;
        }
      });
      return {
        directory: storage.plaintextFiles.getAbsolutePath(directory),
        revision: this.revision,
      };
    });
  }

  private purgeFiles(): Promise<void> {
    this.filePaths.clear();
    return deleteOverlayFiles(this.dependencies.storage.plaintextFiles);
  }
}
