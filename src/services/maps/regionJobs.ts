import { sumBy } from 'es-toolkit';
import {
  getRegionRanges,
  type MapRegion,
  type RegionFailure,
} from '../../models/mapRegion';
import { containsTile, getTileKey, listTiles } from '../../models/tile';
import { isDiskFull } from '../../storage/isDiskFull';
import type { Storage } from '../../storage/openStorage';
import {
  deleteRegionRow,
  deleteTileRecords,
  readRegions,
  writeTileRecords,
} from '../../storage/queries/maps';
import { NetworkError } from '../network/NetworkError';
import {
  downloadBatch,
  type DownloadControl,
  type DownloadDependencies,
} from './downloadBatch';
import { TileResponseError } from './fetchTile';
import { runConcurrently } from './runConcurrently';
import { getTileFileName } from './tileFiles';

const BATCH_SIZE = 64;

interface RegionDownloadControl extends DownloadControl {
  saveChanges(changes: Partial<MapRegion>): Promise<void>;
}

/** Continues from `completedTileCount` and saves a checkpoint after each batch. */
export async function downloadRegionTiles(
  dependencies: DownloadDependencies,
  region: MapRegion,
  control: RegionDownloadControl,
): Promise<void> {
  const ranges = getRegionRanges(region);
  let { completedTileCount, blankTileCount, sizeBytes } = region;
  await control.saveChanges({ state: 'downloading' });
  while (completedTileCount < region.tileCount) {
    if (control.signal.aborted) {
      return;
    }
    const tiles = listTiles(ranges, completedTileCount, BATCH_SIZE);
    const records = await downloadBatch(dependencies, tiles, control);
    await writeTileRecords(dependencies.storage.database.orm, records);
    completedTileCount += records.length;
    blankTileCount += records.filter(record => record.sizeBytes === 0).length;
    sizeBytes += sumBy(records, record => record.sizeBytes);
    await control.saveChanges({
      completedTileCount,
      blankTileCount,
      sizeBytes,
    });
  }
  await control.saveChanges(
    sizeBytes > 0
      ? { state: 'ready' }
      : { state: 'failed', failure: 'notCovered' },
  );
}

export async function classifyRegionFailure(
  error: unknown,
  storage: Storage,
): Promise<RegionFailure> {
  if (error instanceof TileResponseError) {
    return error.status === 200 ? 'notAnImage' : 'serverError';
  }
  if (error instanceof NetworkError) {
    return 'serverError';
  }
  return (await isDiskFull(storage.plaintextFiles)) ? 'diskFull' : 'saveFailed';
}

/** Deletes the tiles that no other region covers, then the region's row. Idempotent. */
export async function purgeRegion(
  storage: Storage,
  region: MapRegion,
): Promise<void> {
  const { orm } = storage.database;
  const ranges = getRegionRanges(region);
  const retainedRanges = (await readRegions(orm, { isDeleted: false }))
    .filter(({ id }) => id !== region.id)
    .flatMap(getRegionRanges);
  for (let index = 0; index < region.tileCount; index += BATCH_SIZE) {
    const tiles = listTiles(ranges, index, BATCH_SIZE).filter(
      tile => !containsTile(retainedRanges, tile),
    );
    await runConcurrently(tiles, tile =>
      storage.encryptedFiles.deleteFile(getTileFileName(tile)),
    );
    await deleteTileRecords(orm, tiles.map(getTileKey));
  }
  await deleteRegionRow(orm, region.id);
}
