import { createOverpassService } from '../../dev/server/maps/createOverpassService';
import { DEV_CONFIG } from '../../dev/standIns/createStandInDevice';
import { DEFAULT_POSITION } from '../../dev/standIns/simulatedPhone';
import { RESOURCE_CATEGORIES } from '../../src/models/resource';
import {
  FIRST_RETRY_DELAY_MS,
  REFRESH_AGE_MS,
} from '../../src/services/resources/ResourceService';
import { waitUntil } from '../support/waitUntil';
import {
  DISTRICT_BBOX,
  getRegionState,
  OVERLAPPING_BBOX,
  PARK_BBOX,
  startMapApp,
} from './support';

const WITHOUT_TILES = {
  deviceOverrides: { config: { ...DEV_CONFIG, tiles: undefined } },
};

function listResources(app) {
  const { index } = app.services.resources.store.getState();
  return index
    ?.findNearest(DEFAULT_POSITION, { limit: 100 })
    .map(nearby => nearby.resource);
}

function getRefreshStatus(app, region) {
  return app.services.resources.store.getState().refreshStatuses[region.id];
}

async function addRegion(app, bbox) {
  await app.services.regions.addRegion('Area', bbox);
  await waitUntil(() => getRegionState(app).regions.at(-1).poiFetchedAt);
  return getRegionState(app).regions.at(-1);
}

async function startWithResources(bbox = PARK_BBOX) {
  const { app, server } = await startMapApp(WITHOUT_TILES);
  return { app, server, region: await addRegion(app, bbox) };
}

async function reconnectAfter(app, elapsedMs) {
  app.phone.setState({ isAirplaneMode: true });
  app.clock.setTime(app.clock.getTime() + elapsedMs);
  app.phone.setState({ isAirplaneMode: false });
  await app.clock.advanceTime(0);
}

test('all nine categories download without a tile address', async () => {
  const { app } = await startWithResources(DISTRICT_BBOX);

  expect(
    new Set(listResources(app).map(resource => resource.category)),
  ).toEqual(new Set(RESOURCE_CATEGORIES));
});

test('the query asks for the centers of ways and relations in the region', async () => {
  const { server } = await startWithResources();

  expect(server.queries[0]).toMatch(
    /\[bbox:39.28600,-76.58400,39.29200,-76.57500\];\(nwr\["amenity"="hospital"\];.*out center;$/,
  );
});

test('resources survive an offline restart', async () => {
  const { app } = await startWithResources();
  const expectedResources = listResources(app);
  app.phone.setState({ isAirplaneMode: true });
  const restartedApp = await app.restartApp();

  expect(await waitUntil(() => listResources(restartedApp))).toEqual(
    expectedResources,
  );
});

test('a resource in two regions is listed once', async () => {
  const { app } = await startWithResources();
  await addRegion(app, OVERLAPPING_BBOX);

  expect(
    listResources(app).filter(({ name }) => name === 'Old Park Pump'),
  ).toHaveLength(1);
});

test('deleting a region keeps the resources that another one shares', async () => {
  const { app } = await startWithResources();
  const expectedResources = listResources(app);
  const secondRegion = await addRegion(app, OVERLAPPING_BBOX);
  await app.services.regions.deleteRegion(secondRegion.id);
  await waitUntil(() => listResources(app).length === expectedResources.length);

  expect(listResources(app)).toEqual(expectedResources);
});

test.each([
  [
    'queryFailed',
    200,
    '{"elements":[],"remark":"runtime error: Query timed out"}',
  ],
  ['serverBusy', 429, '<html>rate_limited</html>'],
  ['serverBusy', 504, '<html>too busy</html>'],
  ['invalidResponse', 200, '<html>Sign in</html>'],
])(
  '%s with HTTP %i keeps the stored resources and their date',
  async (expectedStatus, status, body) => {
    const { app, server, region } = await startWithResources();
    const expectedResources = listResources(app);
    server.handleOverpass = (_request, response) =>
      response.status(status).send(body);
    await app.clock.advanceTime(1000);
    await app.services.resources.refreshRegion(region.id);

    expect(getRefreshStatus(app, region)).toBe(expectedStatus);
    expect(listResources(app)).toEqual(expectedResources);
    expect(getRegionState(app).regions).toEqual([region]);
  },
);

test('a region younger than 7 days is not refreshed', async () => {
  const { app, region } = await startWithResources();
  await reconnectAfter(app, REFRESH_AGE_MS - 1);

  expect(
    app
      .getActivity('Requested')
      .filter(request => request.includes('overpass')),
  ).toHaveLength(1);
  expect(getRefreshStatus(app, region)).toBeUndefined();
});

test('a region older than 7 days is refreshed when connectivity returns', async () => {
  const { app, region } = await startWithResources();
  await reconnectAfter(app, REFRESH_AGE_MS + 1);
  await waitUntil(
    () => getRegionState(app).regions[0].poiFetchedAt > region.poiFetchedAt,
  );

  expect(listResources(app)[0].updatedAt).toBe(app.clock.getTime());
});

test('a rate-limited request is retried after 30 seconds, not on reconnecting', async () => {
  const { app, server } = await startMapApp(WITHOUT_TILES);
  server.handleOverpass = (_request, response) => response.sendStatus(429);
  await app.services.regions.addRegion('Park', PARK_BBOX);
  const [region] = getRegionState(app).regions;
  await waitUntil(() => getRefreshStatus(app, region) === 'serverBusy');
  server.handleOverpass = createOverpassService();
  await reconnectAfter(app, 0);
  expect(getRefreshStatus(app, region)).toBe('serverBusy');

  await app.clock.advanceTime(FIRST_RETRY_DELAY_MS);
  await waitUntil(() => listResources(app).length > 0);
});
