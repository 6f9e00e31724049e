import express, { type Express } from 'express';
import { buildFirmware } from '../../tools/stick/buildFirmware';
import { createModelService } from './createModelService';
import { createAlertFeeds } from './alerts/createAlertFeeds';
import { createOverpassService } from './maps/createOverpassService';
import { createTileService } from './maps/createTileService';

/** Stands in for every remote host; each is mounted under its host name. */
export function createLocalServices(): Express {
  const app = express();
  app.use('/packs.holdfast.test', express.static('dist/packs'));
  app.use('/models.holdfast.test', createModelService());
  app.use(
    '/llama-wasm',
    express.static('node_modules/@fugood/node-llama-wasm'),
  );
  app.use('/tiles.holdfast.test', createTileService());
  app.use('/overpass.holdfast.test', createOverpassService());
  app.use(createAlertFeeds());
  app.get('/stick/holdfast.js', async (_request, response) =>
    response.type('js').send(await buildFirmware()),
  );
  app.use((_request, response) => response.sendStatus(404));
  return app;
}
