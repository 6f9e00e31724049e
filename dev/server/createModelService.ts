import { once } from 'es-toolkit';
import express, { type Router } from 'express';
import { createHash } from 'node:crypto';
import { createReadStream, readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { parse } from 'yaml';
import { z } from 'zod';
import {
  embedderOptionsSchema,
  type ModelsConfig,
} from '../../src/models/languageModel';

const fileSchema = z.strictObject({ file: z.string().endsWith('.gguf') });
const manifestSchema = z.strictObject({
  embedder: fileSchema.extend(embedderOptionsSchema.shape).optional(),
  instruct: fileSchema.optional(),
});

async function describeModelFile<Entry extends { file: string }>(
  directory: string,
  { file, ...options }: Entry,
) {
  const path = resolve(directory, file);
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return {
    ...options,
    name: basename(file, '.gguf'),
    url: `https://models.holdfast.test/${encodeURIComponent(file)}`,
    sizeBytes: statSync(path).size,
    sha256: hash.digest('hex'),
  };
}

/** Derives the `models` build configuration from $HOLDFAST_MODELS_DIR/models.yaml. */
export async function readLocalModels(): Promise<ModelsConfig> {
  const directory = process.env.HOLDFAST_MODELS_DIR;
  if (!directory) {
    return {};
  }
  const manifestPath = resolve(directory, 'models.yaml');
  const result = manifestSchema.safeParse(
    parse(readFileSync(manifestPath, 'utf8')),
  );
  if (!result.success) {
    throw new Error(
      `${manifestPath} is invalid:\n${z.prettifyError(result.error)}`,
    );
  }
  const { embedder, instruct } = result.data;
  return {
    embedder: embedder && (await describeModelFile(directory, embedder)),
    instruct: instruct && (await describeModelFile(directory, instruct)),
  };
}

/** Serves the files of $HOLDFAST_MODELS_DIR, and their configuration for the dev entry point. */
export function createModelService(): Router {
  const router = express.Router();
  const getConfig = once(readLocalModels);
  router.get('/config.json', async (_request, response) => {
    response.json(await getConfig());
  });
  if (process.env.HOLDFAST_MODELS_DIR) {
    router.use(express.static(process.env.HOLDFAST_MODELS_DIR));
  }
  return router;
}
