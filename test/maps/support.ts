import express from 'express';
import { createOverpassService } from '../../dev/server/maps/createOverpassService';
import { getRegionRanges } from '../../src/models/mapRegion';
import { listTiles } from '../../src/models/tile';
import { startServer } from '../support/startServer';
import { startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';

export const PARK_BBOX = [-76.584, 39.286, -76.575, 39.292];
export const OVERLAPPING_BBOX = [-76.578, 39.286, -76.565, 39.292];
/** Needs two download batches. */
export const DISTRICT_BBOX = [-76.6, 39.275, -76.56, 39.3];

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

export function sendTile(request, response) {
  response.send(Buffer.concat([PNG_SIGNATURE, Buffer.from(request.path)]));
}

/** Tests replace `server.handleTile` and `server.handleOverpass` to inject failures. */
export async function startMapApp({
  handleTile = sendTile,
  ...appOptions
} = {}) {
  const server = {
    handleTile,
    handleOverpass: createOverpassService(),
    tilePaths: [],
    queries: [],
  };
  const servicesUrl = await startServer(
    express()
      .use('/tiles.holdfast.test', (request, response) => {
        server.tilePaths.push(request.path);
        server.handleTile(request, response);
      })
      .use(
        '/overpass.holdfast.test',
        express.urlencoded(),
        (request, response, next) => {
          server.queries.push(request.body.data);
          server.handleOverpass(request, response, next);
        },
      ),
  );
  return { server, app: await startTestApp({ servicesUrl, ...appOptions }) };
}

export function getRegionState(app) {
  return app.services.regions.store.getState();
}

/** Resolves to the newest region once it has `state`. */
export function waitForRegion(app, state) {
  return waitUntil(() => {
    const region = getRegionState(app).regions.at(-1);
    return region?.state === state && region;
  });
}

export async function downloadRegion(app, bbox = PARK_BBOX) {
  await app.services.regions.addRegion('Park', bbox);
  await waitUntil(() => getRegionState(app).regions.at(-1).poiFetchedAt);
  return waitForRegion(app, 'ready');
}

export function listRegionTiles(region) {
  return listTiles(getRegionRanges(region));
}

export function listFiles(app, prefix = 'encrypted/') {
  return [...app.disk.fileContents.keys()].filter(path =>
    path.startsWith(prefix),
  );
}
