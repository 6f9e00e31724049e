import type { Tile } from '../../models/tile';
import type { Dependencies } from '../app/services';
import { findImageMediaType } from './tileFiles';

const MAX_TILE_BYTES = 1_000_000;
const NO_TILE_STATUSES = [204, 404];

export class TileResponseError extends Error {
  override name = 'TileResponseError';

  constructor(
    readonly status: number,
    readonly retryAfterMs: number,
  ) {
    super(`Tile response with HTTP status ${status} contains no image`);
  }
}

/** Retry-After holds seconds or an HTTP date. Returns 0 when it is absent or malformed. */
function parseRetryAfterMs(header: string, now: number): number {
  return (
    (/^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now) ||
    0
  );
}

/** Resolves to null when the server has no such tile. Rejects with NetworkError or TileResponseError. */
export async function fetchTile(
  { device, network }: Dependencies<'device' | 'network'>,
  tile: Tile,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  const { tiles } = device.config;
  if (!tiles) {
    return null;
  }
  const { status, headers, body } = await network.sendRequest({
    url: tiles.url.replace(/\{([zxy])\}/g, (_match, axis: keyof Tile) =>
      String(tile[axis]),
    ),
    maxBytes: MAX_TILE_BYTES,
    signal,
  });
  if (NO_TILE_STATUSES.includes(status)) {
    return null;
  }
  if (status !== 200 || !findImageMediaType(body)) {
    throw new TileResponseError(
      status,
      parseRetryAfterMs(headers['retry-after'] ?? '', device.clock.getTime()),
    );
  }
  return body;
}
