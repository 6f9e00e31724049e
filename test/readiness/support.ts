import express from 'express';
import { createHash } from 'node:crypto';
import { nodeCryptography } from '../../dev/node/nodeCryptography';
import { createOverpassService } from '../../dev/server/maps/createOverpassService';
import { DEV_CONFIG } from '../../dev/standIns/createStandInDevice';
import { sendTile } from '../maps/support';
import { startServer } from '../support/startServer';
import { GRANTED_PERMISSIONS, startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';

const MODEL_CONTENT = Buffer.alloc(6_000_000);

export const CONFIG_WITH_MODEL = {
  ...DEV_CONFIG,
  models: {
    instruct: {
      name: 'Sample',
      url: 'https://models.holdfast.test/instruct.gguf',
      sizeBytes: MODEL_CONTENT.length,
      sha256: createHash('sha256').update(MODEL_CONTENT).digest('hex'),
    },
  },
};

/** Ranges that start after `server.stallAfterByte` get no response. */
function sendModelRange(server, request, response) {
  const [{ start, end }] = request.range(MODEL_CONTENT.length);
  server.modelOffsets.push(start);
  if (start <= server.stallAfterByte) {
    response
      .status(206)
      .set('Content-Range', `bytes ${start}-${end}/${MODEL_CONTENT.length}`)
      .end(MODEL_CONTENT.subarray(start, end + 1));
  }
}

export async function startOnlineApp({
  config = CONFIG_WITH_MODEL,
  phoneState = { permissions: GRANTED_PERMISSIONS },
  ...options
} = {}) {
  const server = {
    modelOffsets: [],
    stallAfterByte: Infinity,
    handleOverpass: createOverpassService(),
  };
  const servicesUrl = await startServer(
    express()
      .use('/tiles.holdfast.test', sendTile)
      .use('/overpass.holdfast.test', (...args) =>
        server.handleOverpass(...args),
      )
      .use('/models.holdfast.test', (request, response) =>
        sendModelRange(server, request, response),
      ),
  );
  const app = await startTestApp({
    servicesUrl,
    phoneState,
    deviceOverrides: { config, cryptography: nodeCryptography },
    ...options,
  });
  await waitUntil(() => app.services.readiness.store.getState().checks.length);
  return { app, server };
}

export function getModel(app) {
  return app.services.languageModels.store.getState().models[0];
}

export function waitForModelState(app, state) {
  return waitUntil(() => getModel(app)?.state === state);
}
