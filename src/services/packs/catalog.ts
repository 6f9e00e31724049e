import {
  catalogSchema,
  MAX_CATALOG_BYTES,
  type CatalogEntry,
} from '../../models/pack';
import { convertToString } from '../../utils/bytes';
import type { NetworkService } from '../network/NetworkService';

// Short, because an install waits for the catalog before it takes the bundled copy.
export const CATALOG_TIMEOUT_MS = 3000;

export function parseCatalog(json: string): CatalogEntry[] {
  return catalogSchema.parse(JSON.parse(json)).packs;
}

export async function fetchCatalog(
  network: NetworkService,
  url: string,
): Promise<CatalogEntry[]> {
  const response = await network.sendRequest({
    url,
    maxBytes: MAX_CATALOG_BYTES,
    idleTimeoutMs: CATALOG_TIMEOUT_MS,
  });
  if (response.status !== 200) {
    throw new Error(`Catalog request returned HTTP status ${response.status}`);
  }
  return parseCatalog(convertToString(response.body));
}
