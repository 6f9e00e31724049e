import { packFileSchema, type CatalogEntry } from '../../models/pack';
import { writePack } from '../../storage/queries/packs';
import { convertToString } from '../../utils/bytes';
import type { Dependencies } from '../app/services';
import { assertChecksum } from '../downloads/DownloadError';

/** Verifies and validates `bytes`, then swaps the pack in. A failure leaves the old version intact. */
export async function installPackFile(
  { device, storage }: Dependencies<'device' | 'storage'>,
  entry: CatalogEntry,
  bytes: Uint8Array,
): Promise<void> {
  assertChecksum(
    convertToString(device.cryptography.computeSha256(bytes), 'hex'),
    entry.sha256,
  );
  const { guides } = packFileSchema.parse(JSON.parse(convertToString(bytes)));
  await writePack(
    storage.database,
    { id: entry.id, entry, installedAt: device.clock.getTime() },
    guides,
  );
}
