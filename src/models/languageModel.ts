import { z } from 'zod';
import type { DownloadFailure } from './download';
import { httpsUrlSchema, sha256Schema } from './schemas';

export const MODEL_ROLES = ['embedder', 'instruct'] as const;
export type ModelRole = (typeof MODEL_ROLES)[number];

const modelFileSchema = z.strictObject({
  name: z.string().trim().min(1),
  url: httpsUrlSchema,
  sizeBytes: z.int().positive(),
  sha256: sha256Schema,
});

export const embedderOptionsSchema = z.strictObject({
  pooling: z.enum(['mean', 'cls', 'last']),
  queryPrefix: z.string(),
  documentPrefix: z.string(),
});

export const modelsConfigSchema = z.strictObject({
  embedder: modelFileSchema.extend(embedderOptionsSchema.shape).optional(),
  instruct: modelFileSchema.optional(),
});

export type ModelFile = z.infer<typeof modelFileSchema>;
export type ModelsConfig = z.infer<typeof modelsConfigSchema>;
export type Pooling = z.infer<typeof embedderOptionsSchema>['pooling'];

export type ModelState =
  | 'available'
  | 'downloading'
  | 'waitingForNetwork'
  | 'waitingForBattery'
  | 'paused'
  | 'failed'
  | 'installed'
  /** Installed, but unused until the user retries: loading it failed or ended the process. */
  | 'loadFailed';

export interface LanguageModel {
  role: ModelRole;
  name: string;
  sizeBytes: number;
  /** Disk space in use, including a partial download. */
  storedBytes: number;
  state: ModelState;
  failure: DownloadFailure | null;
}

export function listMissingModels(models: LanguageModel[]): LanguageModel[] {
  return models.filter(
    ({ state }) => state !== 'installed' && state !== 'loadFailed',
  );
}
