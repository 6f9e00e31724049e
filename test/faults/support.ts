import { createMemoryDisk } from '../../dev/node/memoryDisk';
import { readBundledContent } from '../../dev/node/readBundledContent';
import { DEV_CONFIG } from '../../dev/standIns/createStandInDevice';
import { createMemoryNetwork } from '../../dev/standIns/memoryNetwork';
import {
  createSimulatedPhone,
  DEFAULT_POSITION,
} from '../../dev/standIns/simulatedPhone';
import { findGuide } from '../../src/services/packs/findGuide';
import { createNwsFeed } from '../alerts/support';
import { createMeshWorld, getIncoming } from '../support/meshWorld';
import { GRANTED_PERMISSIONS } from '../support/startTestApp';

export const BUNDLED_CONTENT = readBundledContent();
/** One tile at each zoom level. */
export const BLOCK_BBOX = [-76.5791, 39.2884, -76.5789, 39.2886];
export const HOSPITAL_NAME = 'Hôpital Saint-Éloi';
export const TILE_HOST_URL = 'https://tiles.holdfast.test/';
export const OFFLINE_NETWORK = { subscribeToConnectivity: () => () => {} };

// More than the longest chain of `yieldThread` calls in a background task.
const IDLE_TURN_COUNT = 20;

export async function waitForIdle({ clock }) {
  for (let turnIndex = 0; turnIndex < IDLE_TURN_COUNT; turnIndex += 1) {
    await clock.yieldThread();
  }
}

function createHostedContent() {
  const hospital = {
    type: 'node',
    id: 1,
    ...DEFAULT_POSITION,
    tags: { amenity: 'hospital', name: HOSPITAL_NAME, phone: '410-555-0100' },
  };
  return {
    [TILE_HOST_URL]: Buffer.from('89504e470d0a1a0a', 'hex'),
    [DEV_CONFIG.overpassUrl]: JSON.stringify({ elements: [hospital] }),
    'https://api.weather.gov/': JSON.stringify(createNwsFeed({})),
  };
}

/** One phone and its disk, on which `launchApp` starts successive processes. */
export function createInstallation() {
  const world = createMeshWorld();
  const phone = createSimulatedPhone({ permissions: GRANTED_PERMISSIONS });
  const disk = createMemoryDisk();
  const hostedContent = createHostedContent();
  return {
    world,
    phone,
    disk,
    hostedContent,
    publishPacks({ catalogJson, packFiles }) {
      hostedContent[DEV_CONFIG.packCatalogUrl] = catalogJson;
      for (const [fileName, json] of Object.entries(packFiles)) {
        hostedContent[new URL(fileName, DEV_CONFIG.packCatalogUrl).href] = json;
      }
    },
    async launchApp(deviceOverrides = {}) {
      const app = await world.startApp(
        0,
        {},
        {
          phone,
          disk,
          bundledContent: BUNDLED_CONTENT,
          servicesUrl: '',
          // Injected faults are expected to log errors.
          diagnostics: {
            logError() {},
            subscribeToUncaughtErrors: () => () => {},
          },
          deviceOverrides: {
            network: createMemoryNetwork(hostedContent),
            ...deviceOverrides,
          },
        },
      );
      await waitForIdle(app);
      return app;
    },
  };
}

export const getStorageFailure = app =>
  app.application.store.getState().storageFailure;
export const getPack = (app, packId) =>
  app.services.packs.store.getState().packs.find(({ id }) => id === packId);
export const getRegion = app =>
  app.services.regions.store.getState().regions[0];
export const listResources = app =>
  app.services.resources.store
    .getState()
    .index.findNearest(DEFAULT_POSITION, { limit: 10 })
    .map(({ resource }) => resource);

/** Fails if any screen would still show its loading state. */
export async function expectLoadingFinished(app) {
  if (!app.services) {
    expect(getStorageFailure(app)).not.toBeNull();
    return;
  }
  await app.services.alerts.ensureStarted();
  const loadingServiceNames = Object.keys(app.services).filter(
    name => app.services[name].store?.getState().isLoaded === false,
  );
  expect(loadingServiceNames).toEqual([]);
  expect(app.services.resources.store.getState().index).not.toBeNull();
}

/** Sends an SOS to a second phone, and uses the CPR card's guide and metronome. */
export async function expectSosAndCardsWork({ world }, app) {
  const receiver = await world.startApp(
    20,
    { isKeystoreLocked: true },
    { bundledContent: BUNDLED_CONTENT, servicesUrl: '' },
  );
  app.core.sos.sendSos();
  app.core.metronome.startBeat();
  await world.advanceTime(1500);

  expect(getIncoming(receiver)).toMatchObject([{ isVerified: true }]);
  expect(app.core.metronome.store.getState().beatIndex).toBeGreaterThan(0);
  const { guideId } = BUNDLED_CONTENT.cards.cprAdult;
  expect(await findGuide(app.services ?? app.core, guideId)).toMatchObject({
    id: guideId,
  });
}
