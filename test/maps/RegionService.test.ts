import { MAX_REGION_COUNT } from '../../src/models/mapRegion';
import { MAX_NETWORK_RETRY_COUNT } from '../../src/services/maps/downloadBatch';
import { WORKER_COUNT } from '../../src/services/maps/runConcurrently';
import { waitUntil } from '../support/waitUntil';
import {
  DISTRICT_BBOX,
  downloadRegion,
  getRegionState,
  listFiles,
  OVERLAPPING_BBOX,
  PARK_BBOX,
  sendTile,
  startMapApp,
  waitForRegion,
} from './support';

const OFFLINE = { phoneState: { isAirplaneMode: true } };

/** Serves `servedCount` tiles and leaves the next requests unanswered. */
async function startStalledDownload(servedCount) {
  let requestCount = 0;
  const { app, server } = await startMapApp({
    handleTile(request, response) {
      requestCount += 1;
      if (requestCount <= servedCount) {
        sendTile(request, response);
      }
    },
  });
  await app.services.regions.addRegion('District', DISTRICT_BBOX);
  await waitUntil(() => server.tilePaths.length === servedCount + WORKER_COUNT);
  Object.assign(server, { handleTile: sendTile, tilePaths: [] });
  return { app, server };
}

describe('adding a region', () => {
  test('stores each tile once', async () => {
    const { app, server } = await startMapApp();
    const region = await downloadRegion(app);

    expect(server.tilePaths).toHaveLength(region.tileCount);
    expect(listFiles(app)).toHaveLength(region.tileCount);
  });

  test('leaves no tile address in a file name or its bytes', async () => {
    const { app } = await startMapApp();
    await downloadRegion(app);

    for (const [path, bytes] of app.disk.fileContents) {
      expect(path).toMatch(/^encrypted\/[0-9a-f]{2}\/[0-9a-f]{30}$/);
      expect(Buffer.from(bytes).includes('.png')).toBe(false);
    }
  });

  test.each([
    ['tooManyTiles', [-180, -85, 180, 85]],
    ['invalidArea', [10, 50, 9, 51]],
    ['invalidArea', [NaN, 50, 9, 51]],
  ])('refuses with %s for %j', async (expectedRefusal, bbox) => {
    const { app } = await startMapApp();

    expect(await app.services.regions.addRegion('Area', bbox)).toBe(
      expectedRefusal,
    );
    expect(getRegionState(app).regions).toEqual([]);
  });

  test('refuses a region beyond the count limit', async () => {
    const { app } = await startMapApp(OFFLINE);
    const refusals = await Promise.all(
      Array.from({ length: MAX_REGION_COUNT + 1 }, () =>
        app.services.regions.addRegion('Park', PARK_BBOX),
      ),
    );

    expect(refusals.filter(Boolean)).toEqual(['tooManyRegions']);
  });

  test('refuses a region that would not fit on the disk', async () => {
    const { app } = await startMapApp({ phoneState: { freeBytes: 5_100_000 } });

    expect(await app.services.regions.addRegion('Park', PARK_BBOX)).toBe(
      'diskFull',
    );
  });

  test('gives every region a distinct, non-empty name', async () => {
    const { app } = await startMapApp(OFFLINE);
    for (const name of [' Home ', 'Home', '  ']) {
      await app.services.regions.addRegion(name, PARK_BBOX);
    }

    expect(getRegionState(app).regions.map(region => region.name)).toEqual([
      'Home',
      'Home 2',
      'My region',
    ]);
  });

  test('does not add the same nearby region twice', async () => {
    const { app } = await startMapApp(OFFLINE);
    await app.services.regions.addNearbyRegion({ lat: 39.2885, lon: -76.579 });
    await app.services.regions.addNearbyRegion({ lat: 39.2886, lon: -76.5791 });

    expect(getRegionState(app).regions).toHaveLength(1);
  });
});

describe('interruptions', () => {
  test.each([10, 70])(
    'a restart after %i tiles fetches only the rest',
    async servedCount => {
      const { app, server } = await startStalledDownload(servedCount);
      const region = await waitForRegion(await app.restartApp(), 'ready');

      expect(server.tilePaths).toHaveLength(region.tileCount - servedCount);
    },
  );

  test('returning connectivity fetches only the rest', async () => {
    const { app, server } = await startStalledDownload(70);
    app.phone.setState({ isAirplaneMode: true });
    expect(getRegionState(app).pauseReason).toBe('offline');
    app.phone.setState({ isAirplaneMode: false });
    const region = await waitForRegion(app, 'ready');

    expect(server.tilePaths).toHaveLength(region.tileCount - 70);
  });

  test('low battery mode defers the tiles until it is switched off', async () => {
    const { app, server } = await startMapApp();
    await app.services.settings.updateSettings({ isLowBatteryMode: true });
    await app.services.regions.addRegion('Park', PARK_BBOX);
    await waitUntil(() => getRegionState(app).regions[0].poiFetchedAt);
    expect(getRegionState(app).pauseReason).toBe('lowBattery');
    expect(server.tilePaths).toEqual([]);

    await app.services.settings.updateSettings({ isLowBatteryMode: false });
    await waitForRegion(app, 'ready');
  });

  test('HTTP 429 stops all requests until Retry-After has passed', async () => {
    const { app, server } = await startMapApp({
      handleTile: (_request, response) =>
        response.set('Retry-After', '120').sendStatus(429),
    });
    await app.services.regions.addRegion('Park', PARK_BBOX);
    await waitUntil(() => getRegionState(app).pauseReason === 'serverBusy');
    server.handleTile = sendTile;
    await app.clock.advanceTime(119_000);
    expect(getRegionState(app).pauseReason).toBe('serverBusy');
    expect(server.tilePaths).toHaveLength(WORKER_COUNT);

    await app.clock.advanceTime(1000);
    await waitForRegion(app, 'ready');
  });
});

describe('failures', () => {
  test.each([
    ['notAnImage', 200],
    ['serverError', 403],
    ['notCovered', 404],
  ])(
    'an error page fails with %s for HTTP %i and is not stored',
    async (expectedFailure, status) => {
      const { app } = await startMapApp({
        handleTile: (_request, response) =>
          response.status(status).type('png').send('<html>Sign in</html>'),
      });
      await app.services.regions.addRegion('Park', PARK_BBOX);

      expect((await waitForRegion(app, 'failed')).failure).toBe(
        expectedFailure,
      );
      expect(listFiles(app)).toEqual([]);
    },
  );

  test('a persistent HTTP 500 fails after the retries', async () => {
    const { app } = await startMapApp({
      handleTile: (_request, response) => response.sendStatus(500),
    });
    await app.services.regions.addRegion('Park', PARK_BBOX);
    for (const backoffMs of [2000, 4000, 8000]) {
      await waitUntil(() => getRegionState(app).pauseReason === 'serverBusy');
      await app.clock.advanceTime(backoffMs);
    }

    expect((await waitForRegion(app, 'failed')).failure).toBe('serverError');
  });

  test('an unreachable server fails after the retries', async () => {
    const { app } = await startMapApp({
      handleTile: (_request, response) => response.destroy(),
    });
    await app.services.regions.addRegion('Park', PARK_BBOX);
    for (
      let retryIndex = 0;
      retryIndex < MAX_NETWORK_RETRY_COUNT;
      retryIndex += 1
    ) {
      await waitUntil(() => getRegionState(app).pauseReason === 'offline');
      await app.clock.advanceTime(Math.min(2000 * 2 ** retryIndex, 60_000));
    }

    expect((await waitForRegion(app, 'failed')).failure).toBe('serverError');
  });

  test('earlier rate limiting does not use up the retries for HTTP 500', async () => {
    let status = 429;
    const { app } = await startMapApp({
      handleTile: (_request, response) => response.sendStatus(status),
    });
    await app.services.regions.addRegion('Park', PARK_BBOX);
    for (const [backoffMs, nextStatus] of [
      [2000, 429],
      [4000, 429],
      [8000, 500],
    ]) {
      await waitUntil(() => getRegionState(app).pauseReason === 'serverBusy');
      status = nextStatus;
      await app.clock.advanceTime(backoffMs);
    }

    expect(
      await waitUntil(
        () =>
          getRegionState(app).pauseReason ??
          getRegionState(app).regions[0].failure,
      ),
    ).toBe('serverBusy');
  });

  test('tiles that the server lacks are counted as blank', async () => {
    const { app } = await startMapApp({
      handleTile: (request, response) =>
        request.path.startsWith('/10/')
          ? response.sendStatus(404)
          : sendTile(request, response),
    });
    const region = await downloadRegion(app);

    expect(region.blankTileCount).toBe(1);
    expect(await app.services.tiles.verifyRegion(region)).toBe(true);
  });

  test('a full disk fails the region, and a retry completes it', async () => {
    const { app, server } = await startMapApp();
    server.handleTile = (request, response) => {
      app.phone.setState({ freeBytes: 0 });
      sendTile(request, response);
    };
    await app.services.regions.addRegion('Park', PARK_BBOX);
    const region = await waitForRegion(app, 'failed');
    expect(region.failure).toBe('diskFull');

    server.handleTile = sendTile;
    app.phone.setState({ freeBytes: 1e9 });
    await app.services.regions.retryRegion(region.id);
    await waitForRegion(app, 'ready');

    expect(listFiles(app)).toHaveLength(region.tileCount);
  });
});

describe('overlap and deletion', () => {
  test('a shared tile is fetched once', async () => {
    const { app, server } = await startMapApp();
    await downloadRegion(app);
    await downloadRegion(app, OVERLAPPING_BBOX);

    expect(server.tilePaths).toEqual([...new Set(server.tilePaths)]);
  });

  test('deleting a region keeps the overlapping one whole', async () => {
    const { app } = await startMapApp();
    const deletedRegion = await downloadRegion(app);
    const retainedRegion = await downloadRegion(app, OVERLAPPING_BBOX);
    await app.services.regions.deleteRegion(deletedRegion.id);
    await waitUntil(() => listFiles(app).length === retainedRegion.tileCount);

    expect(await app.services.tiles.verifyRegion(retainedRegion)).toBe(true);
  });

  test('deleting during a download removes every file and record', async () => {
    const { app } = await startStalledDownload(70);
    await app.services.regions.deleteRegion(getRegionState(app).regions[0].id);
    await waitUntil(() => listFiles(app).length === 0);

    expect(await app.services.regions.readUsedBytes()).toBe(0);
  });

  test('an interrupted deletion finishes at the next launch', async () => {
    const { app } = await startMapApp();
    const region = await downloadRegion(app);
    await app.services.regions.deleteRegion(region.id);
    await app.application.stopServices();
    expect(listFiles(app)).not.toEqual([]);

    const restartedApp = await app.restartApp();
    await waitUntil(() => listFiles(app).length === 0);

    expect(getRegionState(restartedApp).regions).toEqual([]);
  });

  test('a region can be deleted from a full disk', async () => {
    const { app } = await startMapApp();
    const region = await downloadRegion(app);
    app.phone.setState({ freeBytes: 0 });
    await app.services.regions.deleteRegion(region.id);

    expect(listFiles(app)).toEqual([]);
  });
});
