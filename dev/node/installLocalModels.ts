import { once } from 'node:events';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { ModelRuntime } from '../../src/device/modelRuntime';
import type { ModelsConfig } from '../../src/models/languageModel';
import {
  createModelRuntime,
  type ContextOptions,
  type LlamaContext,
} from '../../src/native/modelRuntime';
import type { LanguageModelService } from '../../src/services/languageModels/LanguageModelService';
import { createLocalServices } from '../server/createLocalServices';
import { readLocalModels } from '../server/createModelService';
import { startHeadlessApp } from './startHeadlessApp';

interface LlamaNode {
  loadModel(options: ContextOptions & { model: string }): Promise<LlamaContext>;
}

/** Not in package.json: its GPU builds would add about 275 MB to every `npm ci`. */
function loadLlamaNode(): LlamaNode {
  try {
    return createRequire(__filename)('@fugood/llama.node');
  } catch (cause) {
    throw new Error(
      'Running models in Node requires: npm install --no-save @fugood/llama.node@1.7.15',
      { cause },
    );
  }
}

/** The stand-in disk is in memory, so llama.cpp opens the file that the app downloaded from. */
function createNodeModelRuntime(
  directory: string,
  models: ModelsConfig,
): ModelRuntime {
  const { loadModel } = loadLlamaNode();
  return createModelRuntime(async (path, options) => {
    const source = Object.values(models).find(
      model => model && path.includes(model.sha256),
    );
    if (!source) {
      throw new Error(`No file in ${directory} matches path "${path}"`);
    }
    const fileName = decodeURIComponent(new URL(source.url).pathname);
    return loadModel({ ...options, model: join(directory, fileName) });
  });
}

function installModels(languageModels: LanguageModelService): Promise<void> {
  return new Promise((resolve, reject) => {
    languageModels.store.subscribe(({ models }) => {
      const failedModel = models.find(model => model.failure);
      if (failedModel) {
        reject(
          new Error(
            `Download of ${failedModel.name} failed: ${failedModel.failure}`,
          ),
        );
      } else if (models.every(model => model.state === 'installed')) {
        resolve();
      }
    });
    languageModels.downloadMissingModels().catch(reject);
  });
}

/** Starts the shipped services in Node, with the models of $HOLDFAST_MODELS_DIR installed. */
export async function startAppWithModels() {
  const directory = process.env.HOLDFAST_MODELS_DIR;
  const models = await readLocalModels();
  if (!directory || !(models.embedder || models.instruct)) {
    throw new Error(
      'HOLDFAST_MODELS_DIR must name a directory whose models.yaml lists a model; see docs/models.md',
    );
  }
  const modelRuntime = createNodeModelRuntime(directory, models);
  const server = createLocalServices().listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const { port } = server.address() as AddressInfo;
    const app = await startHeadlessApp({
      servicesUrl: `http://127.0.0.1:${port}`,
      models,
      modelRuntime,
    });
    await installModels(app.services.languageModels);
    return app;
  } finally {
    server.close();
  }
}
