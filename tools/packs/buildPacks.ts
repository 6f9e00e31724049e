import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { Guide } from '../../src/models/guide';
import {
  catalogSchema,
  MAX_CATALOG_BYTES,
  PACK_FORMAT_VERSION,
} from '../../src/models/pack';
import type { PackSource } from './readContent';

/** Catalog order, most urgent first. Other topics follow by title. */
const TOPIC_ORDER = [
  'first-aid',
  'child-safety',
  'medications',
  'disasters',
  'water-food',
  'shelter-survival',
  'preparation',
  'mechanical',
  'farm',
  'legal',
];

function getTopicRank({ manifest }: PackSource): number {
  const index = TOPIC_ORDER.indexOf(manifest.topic);
  return index < 0 ? TOPIC_ORDER.length : index;
}

function comparePacks(first: PackSource, second: PackSource): number {
  return (
    getTopicRank(first) - getTopicRank(second) ||
    first.manifest.title.localeCompare(second.manifest.title, 'en')
  );
}

function compareGuides(first: Guide, second: Guide): number {
  return (
    Number(second.lifeThreatening) - Number(first.lifeThreatening) ||
    first.title.localeCompare(second.title, 'en')
  );
}

function buildPack({ id, manifest, guideFiles }: PackSource) {
  const guides = guideFiles.map(file => file.guide).sort(compareGuides);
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
  const packs = [...sources].sort(comparePacks).map(buildPack);
  const catalog = catalogSchema.safeParse({
    formatVersion: PACK_FORMAT_VERSION,
    packs: packs.map(pack => pack.entry),
  });
  if (!catalog.success) {
    throw new Error(
      `The catalog exceeds a limit:\n${z.prettifyError(catalog.error)}`,
    );
  }
  const catalogJson = JSON.stringify(catalog.data);
  if (Buffer.byteLength(catalogJson) > MAX_CATALOG_BYTES) {
    throw new Error(`The catalog exceeds ${MAX_CATALOG_BYTES} bytes`);
  }
  return {
    catalogJson,
    packFiles: Object.fromEntries(
      packs.map(pack => [pack.entry.file, pack.text]),
    ),
  };
}
