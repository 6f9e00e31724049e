import { z } from 'zod';
import type { DownloadFailure } from './download';
import { guideSchema } from './guide';
import { sha256Schema, slugSchema } from './schemas';

export const PACK_FORMAT_VERSION = 1;
export const MAX_PACK_BYTES = 4_000_000;
export const MAX_CATALOG_BYTES = 256_000;
const MAX_PACK_COUNT = 200;
const MAX_GUIDES_PER_PACK = 500;

export const packManifestSchema = z.object({
  title: z.string().min(1).max(100),
  topic: slugSchema,
  authority: z.string().min(1).max(200),
  version: z
    .string()
    .regex(/^\d{1,6}\.\d{1,6}\.\d{1,6}$/, 'Expected MAJOR.MINOR.PATCH'),
  description: z.string().min(1).max(300),
});

export const catalogEntrySchema = packManifestSchema.extend({
  id: slugSchema,
  /** File name, resolved against the catalog's URL. */
  file: z.string().regex(/^[a-z0-9][a-z0-9.-]*\.json$/),
  sizeBytes: z.int().positive().max(MAX_PACK_BYTES),
  sha256: sha256Schema,
  guides: z
    .array(guideSchema.pick({ id: true, title: true, lifeThreatening: true }))
    .max(MAX_GUIDES_PER_PACK),
});

export const catalogSchema = z.object({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  packs: z.array(catalogEntrySchema).max(MAX_PACK_COUNT),
});

export const packFileSchema = z.object({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  guides: z.array(guideSchema).min(1).max(MAX_GUIDES_PER_PACK),
});

export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export type PackState =
  | 'available'
  | 'downloading'
  | 'waitingForNetwork'
  | 'waitingForBattery'
  | 'paused'
  | 'installed'
  | 'updateAvailable'
  | 'failed';

export interface KnowledgePack extends CatalogEntry {
  state: PackState;
  /** Fraction from 0 to 1. */
  progress: number;
  /** Set while any version is installed, also during and after a failed update. */
  installedAt: number | null;
  installedVersion: string | null;
  failure: DownloadFailure | null;
  hasBundledCopy: boolean;
}

/** The packs that "Install all" installs: neither installed nor being transferred now. */
export function listMissingPacks(packs: KnowledgePack[]): KnowledgePack[] {
  return packs.filter(
    pack => pack.installedAt === null && pack.state !== 'downloading',
  );
}
