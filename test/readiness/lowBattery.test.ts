import { createLocalServices } from '../../dev/server/createLocalServices';
import { getRegionState, PARK_BBOX } from '../maps/support';
import { createMeshWorld, getIncoming } from '../support/meshWorld';
import { startServer } from '../support/startServer';
import { startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';
import { getModel, startOnlineApp, waitForModelState } from './support';

const setLowBatteryMode = (app, isLowBatteryMode) =>
  app.core.settings.updateSettings({ isLowBatteryMode });

async function suspendModelDownload() {
  const { app, server } = await startOnlineApp();
  server.stallAfterByte = 0;
  await app.services.languageModels.downloadModel('instruct');
  await waitUntil(() => server.modelOffsets.length > 1);
  await setLowBatteryMode(app, true);
  await waitForModelState(app, 'waitingForBattery');
  Object.assign(server, { stallAfterByte: Infinity, modelOffsets: [] });
  return { app, server };
}

/** `runtime.isLoaded` tracks the model's context. */
async function startAppWithLoadedModel() {
  const runtime = {
    isLoaded: false,
    async loadModel() {
      runtime.isLoaded = true;
      return {
        generateText: async () => {},
        releaseModel: async () => (runtime.isLoaded = false),
      };
    },
  };
  const { app } = await startOnlineApp({ modelRuntime: runtime });
  await app.services.languageModels.downloadModel('instruct');
  await waitForModelState(app, 'installed');
  await app.services.languageModels.generateText({});
  expect(runtime.isLoaded).toBe(true);
  return { app, runtime };
}

describe('low battery mode', () => {
  test('a suspended download resumes at its offset when the mode ends', async () => {
    const { app, server } = await suspendModelDownload();
    const { storedBytes } = getModel(app);
    await setLowBatteryMode(app, false);
    await waitForModelState(app, 'installed');

    expect(server.modelOffsets[0]).toBe(storedBytes);
  });

  test('a suspended download sends no request after a restart', async () => {
    const { app, server } = await suspendModelDownload();
    await waitForModelState(await app.restartApp(), 'waitingForBattery');

    expect(server.modelOffsets).toEqual([]);
  });

  test('a download that the user paused stays paused when the mode ends', async () => {
    const { app } = await suspendModelDownload();
    await app.services.languageModels.pauseDownload('instruct');
    await setLowBatteryMode(app, false);
    await app.clock.advanceTime(0);

    expect(getModel(app).state).toBe('paused');
  });

  test('a pack still downloads', async () => {
    const app = await startTestApp({
      servicesUrl: await startServer(createLocalServices()),
    });
    const { packs } = app.services;
    await setLowBatteryMode(app, true);
    await packs.installPack('farm');
    await waitUntil(() => packs.store.getState().installedPacks.length);

    expect(app.getActivity('Requested').join()).toContain('/farm-');
  });

  test('a region download waits', async () => {
    const { app } = await startOnlineApp();
    await setLowBatteryMode(app, true);
    await app.services.regions.addRegion('Park', PARK_BBOX);
    await waitUntil(() => getRegionState(app).regions[0].poiFetchedAt);

    expect(app.getActivity('Requested').join()).not.toContain('.png');
  });

  test('the assistant answers with the language model unloaded', async () => {
    const { app, runtime } = await startAppWithLoadedModel();
    const { packs, assistant } = app.services;
    await packs.installBundledPack('first-aid');
    await setLowBatteryMode(app, true);
    await assistant.askQuestion('how do I treat a sprained ankle');
    await app.clock.advanceTime(0);

    expect(assistant.store.getState().messages.at(-1).citations).not.toEqual(
      [],
    );
    expect(runtime.isLoaded).toBe(false);
  });

  test('an SOS reaches an idle phone no later than without the mode', async () => {
    async function measureDeliveryMs(isLowBatteryMode) {
      const world = createMeshWorld();
      const sender = await world.startApp(0);
      const receiver = await world.startApp(500);
      await setLowBatteryMode(sender, isLowBatteryMode);
      await setLowBatteryMode(receiver, isLowBatteryMode);
      await world.advanceTime(20_000);
      receiver.phone.setState({ position: sender.phone.getState().position });
      const sentAt = world.clock.getTime();
      sender.core.sos.sendSos();
      while (getIncoming(receiver).length === 0) {
        await world.advanceTime(5000);
      }
      return world.clock.getTime() - sentAt;
    }

    expect(await measureDeliveryMs(true)).toBeLessThanOrEqual(
      await measureDeliveryMs(false),
    );
  });
});

describe('an idle app in the background', () => {
  test('holds no model', async () => {
    const { app, runtime } = await startAppWithLoadedModel();
    app.phone.setState({ isForeground: false });
    await app.clock.advanceTime(0);

    expect(runtime.isLoaded).toBe(false);
  });

  test('holds no location watch, even with the map open', async () => {
    const { app } = await startOnlineApp();
    const stopWatch = jest.fn();
    app.device.geolocation.subscribeToFixes = () => stopWatch;
    app.core.location.watchLocation();
    app.phone.setState({ isForeground: false });

    expect(stopWatch).toHaveBeenCalledTimes(1);
  });

  test('requests no fix', async () => {
    const { app } = await startOnlineApp();
    app.phone.setState({ isForeground: false });
    app.device.geolocation.requestFix = jest.fn();
    await app.clock.advanceTime(10 * 60_000);

    expect(app.device.geolocation.requestFix).not.toHaveBeenCalled();
  });
});
