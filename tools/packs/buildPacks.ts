import { createHash } from 'node:crypto';
import { catalogSchema, PACK_FORMAT_VERSION } from '../../src/models/pack';
import type { PackSource } from './readContent';

function buildPack({ id, manifest, guideFiles }: PackSource) {
  const guides = guideFiles.map(file => file.guide);
  const text = JSON.stringify({ formatVersion: PACK_FORMAT_VERSION, guides });
  const sha256 = createHash('sha256').update(text).digest('hex');
  const entry = {
    ...manifest,
    id,
    // The hash in the name keeps a published file immutable while phones download it.
    file: `${id}-${manifest.version}-${sha256.slice(0, 8)}.json`,
    sizeBytes: Buffer.byteLength(text),
    sha256,
    guides,
  };
  return { entry, text };
}

export function buildPacks(sources: PackSource[]) {
  const packs = sources.map(buildPack);
  const catalog = catalogSchema.parse({
    formatVersion: PACK_FORMAT_VERSION,
    packs: packs.map(pack => pack.entry),
  });
  return {
    catalogJson: JSON.stringify(catalog),
    packFiles: Object.fromEntries(
      packs.map(pack => [pack.entry.file, pack.text]),
    ),
  };
}
