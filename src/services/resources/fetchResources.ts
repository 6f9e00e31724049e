import type { BoundingBox } from '../../models/geometry';
import type { MapRegion } from '../../models/mapRegion';
import type { Resource } from '../../models/resource';
import { convertToString } from '../../utils/bytes';
import type { Dependencies } from '../app/services';
import type { NetworkError } from '../network/NetworkError';
import { runIncrementally } from './incrementalTask';
import { TAG_RULES } from './osmTags';
import { OverpassError } from './OverpassError';
import {
  MAX_RESPONSE_BYTES,
  parseOverpassResponse,
} from './parseOverpassResponse';

export const DEFAULT_OVERPASS_URL = 'https://overpass-api.de/api/interpreter';
const QUERY_TIMEOUT_SECONDS = 90;
// The server sends nothing while the query is queued or running.
const IDLE_TIMEOUT_MS = (QUERY_TIMEOUT_SECONDS + 30) * 1000;
const BUSY_STATUSES = [429, 503, 504];

function buildQuery([west, south, east, north]: BoundingBox): string {
  const bounds = [south, west, north, east].map(degrees => degrees.toFixed(5));
  const statements = TAG_RULES.map(
    ([, key, value, requiredKey]) =>
      `nwr["${key}"="${value}"]${requiredKey ? `["${requiredKey}"]` : ''};`,
  );
  return `[out:json][timeout:${QUERY_TIMEOUT_SECONDS}][bbox:${bounds.join(',')}];(${statements.join('')});out center;`;
}

/** Rejects with OverpassError. */
export async function fetchResources(
  { device, network }: Dependencies<'device' | 'network'>,
  region: MapRegion,
): Promise<Resource[]> {
  const { status, body } = await network
    .sendRequest({
      url: device.config.overpassUrl ?? DEFAULT_OVERPASS_URL,
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: `data=${encodeURIComponent(buildQuery(region.bbox))}`,
      maxBytes: MAX_RESPONSE_BYTES,
      idleTimeoutMs: IDLE_TIMEOUT_MS,
    })
    .catch(({ failure, message }: NetworkError) => {
      throw new OverpassError(
        failure === 'tooLarge' ? 'tooLarge' : 'unreachable',
        message,
      );
    });
  if (status !== 200) {
    throw new OverpassError(
      BUSY_STATUSES.includes(status) ? 'serverBusy' : 'invalidResponse',
      `Overpass returned HTTP ${status}`,
    );
  }
  const task = parseOverpassResponse(convertToString(body), {
    regionId: region.id,
    updatedAt: device.clock.getTime(),
  });
  return runIncrementally(task, device.clock);
}
