import express from 'express';
import { createHash } from 'node:crypto';
import { startServer } from '../support/startServer';
import { startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';

/** The test server answers /models.example/NAME with the text NAME. */
export function describeModelFile(name) {
  return {
    name,
    url: `https://models.example/${name}`,
    sizeBytes: name.length,
    sha256: createHash('sha256').update(name).digest('hex'),
  };
}

export const MODELS = {
  instruct: describeModelFile('instruct'),
  embedder: {
    ...describeModelFile('embedder'),
    pooling: 'mean',
    queryPrefix: 'query: ',
    documentPrefix: 'passage: ',
  },
};

export function createScriptedRuntime(generateText = async () => {}) {
  const runtime = {
    loadedPaths: new Set(),
    embeddedTexts: [],
    async loadModel(path) {
      runtime.loadedPaths.add(path);
      return {
        generateText,
        async embedText(text) {
          runtime.embeddedTexts.push(text);
          return Float32Array.of(1, 0);
        },
        releaseModel: async () => runtime.loadedPaths.delete(path),
      };
    },
  };
  return runtime;
}

export function getModel(app) {
  return app.services.languageModels.store.getState().models[0];
}

/** Starts an app that configures only the model of `role`, and downloads it. */
export async function startWithModel(role, options = {}) {
  const app = await startTestApp({
    servicesUrl: await startServer(
      express().get('/models.example/:name', (request, response) =>
        response.send(Buffer.from(request.params.name)),
      ),
    ),
    models: { [role]: MODELS[role] },
    modelRuntime: createScriptedRuntime(),
    ...options,
  });
  await app.services.languageModels.downloadModel(role);
  await waitUntil(() => ['installed', 'failed'].includes(getModel(app).state));
  return app;
}
