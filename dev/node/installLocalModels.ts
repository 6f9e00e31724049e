import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { ModelRuntime } from '../../src/device/modelRuntime';
import type { ModelsConfig } from '../../src/models/languageModel';
import type { LanguageModelService } from '../../src/services/languageModels/LanguageModelService';
import { createLocalServices } from '../server/createLocalServices';
import { readLocalModels } from '../server/createModelService';
import { loadModelInChildProcess } from './loadModelInChildProcess';
import { startHeadlessApp } from './startHeadlessApp';

/** The stand-in disk is in memory, so llama.cpp opens the file that the app downloaded from. */
function createNodeModelRuntime(
  directory: string,
  models: ModelsConfig,
): ModelRuntime {
  return {
    async loadModel(path, pooling) {
      const source = Object.values(models).find(
        model => model && path.includes(model.sha256),
      );
      if (!source) {
        throw new Error(`No file in ${directory} matches path "${path}"`);
      }
      const fileName = decodeURIComponent(new URL(source.url).pathname);
      return loadModelInChildProcess(join(directory, fileName), pooling);
    },
  };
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
