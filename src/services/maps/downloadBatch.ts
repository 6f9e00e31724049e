import { clamp } from 'es-toolkit';
import type { PauseReason } from '../../models/mapRegion';
import { getTileKey, type Tile } from '../../models/tile';
import type { TileRecord } from '../../storage/queries/maps';
import type { Dependencies } from '../app/services';
import { NetworkError } from '../network/NetworkError';
import { waitBeforeRetry } from '../network/waitBeforeRetry';
import { fetchTile, TileResponseError } from './fetchTile';
import { runConcurrently } from './runConcurrently';
import { getTileFileName, readTileFile } from './tileFiles';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_BACKOFF_MS = 60_000;
const MAX_RETRY_AFTER_MS = 3_600_000;
const MAX_SERVER_ERROR_RETRY_COUNT = 3;
// About 11 minutes of backoff, so that a weak signal does not fail the region.
export const MAX_NETWORK_RETRY_COUNT = 15;
const TRANSIENT_NETWORK_FAILURES = ['offline', 'unreachable', 'timeout'];

export type DownloadDependencies = Dependencies<
  'device' | 'scope' | 'network' | 'storage'
>;

export interface DownloadControl {
  signal: AbortSignal;
  /** Receives the reason when a backoff starts, and null when it ends. */
  onBackoff(reason: PauseReason | null): void;
}

async function storeTile(
  dependencies: DownloadDependencies,
  tile: Tile,
  signal: AbortSignal,
): Promise<TileRecord> {
  const { storage } = dependencies;
  // An overlapping region or an interrupted batch may have stored the tile already.
  let bytes = await readTileFile(storage, tile);
  if (!bytes) {
    bytes = await fetchTile(dependencies, tile, signal);
    if (bytes) {
      await storage.encryptedFiles.writeFile(getTileFileName(tile), bytes);
    }
  }
  return { key: getTileKey(tile), sizeBytes: bytes?.length ?? 0 };
}

function isServerError(error: unknown): boolean {
  return error instanceof TileResponseError && error.status >= 500;
}

/** Returns null when `error` must fail the region. */
function planRetry(
  error: unknown,
  retryCount: number,
  serverErrorCount: number,
): { reason: PauseReason; delayMs: number } | null {
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** retryCount,
    MAX_BACKOFF_MS,
  );
  if (
    error instanceof NetworkError &&
    TRANSIENT_NETWORK_FAILURES.includes(error.failure) &&
    retryCount < MAX_NETWORK_RETRY_COUNT
  ) {
    return { reason: 'offline', delayMs: backoffMs };
  }
  if (
    error instanceof TileResponseError &&
    (error.status === 429 ||
      (isServerError(error) && serverErrorCount < MAX_SERVER_ERROR_RETRY_COUNT))
  ) {
    return {
      reason: 'serverBusy',
      delayMs: clamp(error.retryAfterMs, backoffMs, MAX_RETRY_AFTER_MS),
    };
  }
  return null;
}

/** Stores every tile of `tiles`. One transient failure makes all requests back off. */
export async function downloadBatch(
  dependencies: DownloadDependencies,
  tiles: Tile[],
  { signal, onBackoff }: DownloadControl,
): Promise<TileRecord[]> {
  const records = new Map<Tile, TileRecord>();
  let retryCount = 0;
  let serverErrorCount = 0;
  while (records.size < tiles.length) {
    try {
      await runConcurrently(
        tiles.filter(tile => !records.has(tile)),
        async tile => {
          records.set(tile, await storeTile(dependencies, tile, signal));
          retryCount = 0;
          serverErrorCount = 0;
        },
      );
    } catch (error) {
      const retry = planRetry(error, retryCount, serverErrorCount);
      if (!retry || signal.aborted) {
        throw error;
      }
      retryCount += 1;
      if (isServerError(error)) {
        serverErrorCount += 1;
      }
      onBackoff(retry.reason);
      await waitBeforeRetry(dependencies, retry.delayMs, signal);
      onBackoff(null);
    }
  }
  return [...records.values()];
}
