import { createOverpassService } from '../../dev/server/maps/createOverpassService';
import { downloadRegion, PARK_BBOX } from '../maps/support';
import { GRANTED_PERMISSIONS } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';
import { getModel, startOnlineApp } from './support';

const getState = app => app.services.readiness.store.getState();
const getStatuses = app =>
  Object.fromEntries(
    getState(app).checks.map(({ id, status }) => [id, status]),
  );
const waitForStatus = (app, id, status) =>
  waitUntil(() => getStatuses(app)[id] === status);

test('a new install meets no check', async () => {
  const { app } = await startOnlineApp({ phoneState: {} });

  expect(getStatuses(app)).toEqual({
    guides: 'missing',
    map: 'missing',
    models: 'missing',
    bluetooth: 'missing',
    notifications: 'missing',
    profile: 'missing',
  });
});

test('a build without model or tile addresses offers neither', async () => {
  const { app } = await startOnlineApp({ config: {} });

  expect(Object.keys(getStatuses(app))).toEqual([
    'guides',
    'resources',
    'bluetooth',
    'notifications',
    'profile',
  ]);
});

test('resolveAllChecks grants the permissions and completes every download', async () => {
  const { app } = await startOnlineApp({ phoneState: {} });
  await app.services.readiness.resolveAllChecks();
  await waitUntil(
    () => !Object.values(getStatuses(app)).includes('downloading'),
  );

  expect(getStatuses(app)).toMatchObject({
    guides: 'ready',
    map: 'ready',
    models: 'ready',
    bluetooth: 'ready',
    notifications: 'ready',
  });
});

test('a region elsewhere does not meet the map check', async () => {
  const { app } = await startOnlineApp();
  await downloadRegion(app);
  expect(getStatuses(app).map).toBe('ready');

  app.phone.setState({ position: { lat: 40.7, lon: -74 } });
  await app.core.location.requestFix();
  expect(getStatuses(app).map).toBe('missing');
});

test('a region without its resources is retried, not added again', async () => {
  const { app, server } = await startOnlineApp();
  server.handleOverpass = (_request, response) => response.sendStatus(429);
  await app.services.regions.addRegion('Park', PARK_BBOX);
  await waitForStatus(app, 'map', 'failed');
  server.handleOverpass = createOverpassService();
  await app.services.readiness.resolveCheck('map');

  expect(getStatuses(app).map).toBe('ready');
  expect(app.services.regions.store.getState().regions).toHaveLength(1);
});

test.each([
  [
    'noPosition',
    { permissions: { ...GRANTED_PERMISSIONS, location: 'blocked' } },
  ],
  ['diskFull', { permissions: GRANTED_PERMISSIONS, freeBytes: 1_000_000 }],
])('a region request reports %s', async (expectedStatus, phoneState) => {
  const { app } = await startOnlineApp({ phoneState });
  await app.services.readiness.resolveCheck('map');

  expect(getState(app).regionRequestStatus).toBe(expectedStatus);
});

test('Bluetooth that is allowed but off does not meet its check', async () => {
  const { app } = await startOnlineApp();
  app.phone.setState({ isBluetoothOn: false });

  expect(getStatuses(app).bluetooth).toBe('missing');
});

test('progress excludes what was installed before the batch', async () => {
  const { app, server } = await startOnlineApp();
  await downloadRegion(app);
  server.stallAfterByte = 0;
  await app.services.readiness.resolveCheck('models');
  await waitUntil(() => getModel(app).storedBytes > 0);
  const { storedBytes, sizeBytes } = getModel(app);

  expect(getState(app).progress).toBeCloseTo(storedBytes / sizeBytes, 6);
});
