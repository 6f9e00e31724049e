import { SPOT_CHECK_DELAY_MS } from '../../src/services/maps/TileService';
import {
  downloadRegion,
  listFiles,
  listRegionTiles,
  startMapApp,
  waitForRegion,
} from './support';

const { signal } = new AbortController();
const UNSAVED_TILE = { z: 12, x: 1, y: 1 };
const OVERLAY_PREFIX = 'map-overlay/';

async function startWithRegion() {
  const { app, server } = await startMapApp();
  const region = await downloadRegion(app);
  server.tilePaths = [];
  return {
    app,
    server,
    region,
    source: app.services.tiles.createTileSource('stored'),
  };
}

function corruptOneTile(app) {
  app.disk.fileContents.get(listFiles(app)[0])[20] ^= 1;
}

test('a stored tile loads offline after a restart', async () => {
  const { app, region } = await startWithRegion();
  app.phone.setState({ isAirplaneMode: true });
  const restartedApp = await app.restartApp();
  await waitForRegion(restartedApp, 'ready');
  const uri = await restartedApp.services.tiles
    .createTileSource('stored')
    .loadTileUri(listRegionTiles(region)[0], signal);

  expect(atob(uri.replace('data:image/png;base64,', ''))).toContain(
    '/10/294/390.png',
  );
});

test('the stored source never requests a missing tile', async () => {
  const { server, source } = await startWithRegion();

  expect(await source.loadTileUri(UNSAVED_TILE, signal)).toBeNull();
  expect(server.tilePaths).toEqual([]);
});

test('the preview source fetches a tile without storing it', async () => {
  const { app } = await startMapApp();
  const uri = await app.services.tiles
    .createTileSource('preview')
    .loadTileUri(UNSAVED_TILE, signal);

  expect(uri).toMatch(/^data:image\/png/);
  expect(listFiles(app, '')).toEqual([]);
});

describe('damage', () => {
  test('viewing a deleted tile marks its region as damaged', async () => {
    const { app, region, source } = await startWithRegion();
    app.disk.fileContents.clear();
    await source.loadTileUri(listRegionTiles(region)[0], signal);

    expect((await waitForRegion(app, 'failed')).failure).toBe('damaged');
  });

  test('the check after launch finds lost files without the map being opened', async () => {
    const { app } = await startWithRegion();
    app.disk.fileContents.clear();
    await app.clock.advanceTime(SPOT_CHECK_DELAY_MS);

    expect((await waitForRegion(app, 'failed')).failure).toBe('damaged');
  });

  test('verification finds one flipped bit', async () => {
    const { app, region } = await startWithRegion();
    corruptOneTile(app);

    expect(await app.services.tiles.verifyRegion(region)).toBe(false);
  });

  test('repair fetches only the damaged tile', async () => {
    const { app, server, region } = await startWithRegion();
    corruptOneTile(app);
    await app.services.tiles.verifyRegion(region);
    await app.services.regions.retryRegion(region.id);

    expect(await waitForRegion(app, 'ready')).toEqual(region);
    expect(server.tilePaths).toHaveLength(1);
  });
});

describe('the overlay cache', () => {
  async function startWithOverlay() {
    const { app, region, source } = await startWithRegion();
    const exportTile = () =>
      source.exportTiles(listRegionTiles(region).slice(0, 1), signal);
    return { app, exportTile, overlay: await exportTile() };
  }

  test('holds z/x/y files without an extension', async () => {
    const { app, overlay } = await startWithOverlay();

    expect(
      listFiles(app, OVERLAY_PREFIX).map(app.device.fileSystem.getAbsolutePath),
    ).toEqual([`${overlay.directory}/10/294/390`]);
  });

  test('is empty in the background, even after another export', async () => {
    const { app, exportTile } = await startWithOverlay();
    app.phone.setState({ isForeground: false });
    await exportTile();

    expect(listFiles(app, OVERLAY_PREFIX)).toEqual([]);
  });

  test('is purged when storage fails to open', async () => {
    const { app } = await startWithOverlay();
    app.phone.setState({ isKeystoreLocked: true });
    const restartedApp = await app.restartApp();

    expect(restartedApp.services).toBeNull();
    expect(listFiles(app, OVERLAY_PREFIX)).toEqual([]);
  });

  test('is purged at launch', async () => {
    const { app } = await startWithOverlay();
    await waitForRegion(await app.restartApp(), 'ready');

    expect(listFiles(app, OVERLAY_PREFIX)).toEqual([]);
  });
});
