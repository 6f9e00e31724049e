import { minBy } from 'es-toolkit';
import { parseCatalog } from '../../src/services/packs/catalog';
import { migrateDatabase } from '../../src/storage/migrateDatabase';
import { MIGRATIONS } from '../../src/storage/migrations';
import { getOutgoing } from '../support/meshWorld';
import { buildSamplePack } from '../support/samplePacks';
import {
  BLOCK_BBOX,
  BUNDLED_CONTENT,
  getPack,
  getRegion,
  getStorageFailure,
  HOSPITAL_NAME,
  listResources,
  waitForIdle,
} from './support';

/*
 * Each scenario has:
 * - prepareApp: launches the app, with `deviceOverrides`, in the state before the action;
 * - runAction: what the user does;
 * - getOutcome: "confirmed" or "failed" if the app shows that, otherwise "pending";
 * - expectRecovery: checks the next launch, given the outcome that the user last saw.
 */

const SMALLEST_PACK = minBy(
  parseCatalog(BUNDLED_CONTENT.catalogJson),
  entry => entry.sizeBytes,
);
const SAMPLE_PACKS = [buildSamplePack('1.0.0'), buildSamplePack('2.0.0')];

const getTheme = app => app.core.settings.store.getState().theme;

function getPackOutcome(app, packId) {
  const { state, failure } = getPack(app, packId);
  if (failure === 'diskFull') {
    return 'failed';
  }
  return state === 'installed' ? 'confirmed' : 'pending';
}

async function installPack(app, packId) {
  await app.services.packs.installPack(packId);
  await waitForIdle(app);
}

async function countStoredGuides(app) {
  const guides = await Promise.all(
    SMALLEST_PACK.guides.map(({ id }) => app.services.packs.getGuide(id)),
  );
  return guides.filter(Boolean).length;
}

const packInstall = {
  prepareApp(installation, deviceOverrides) {
    installation.publishPacks(BUNDLED_CONTENT);
    return installation.launchApp(deviceOverrides);
  },
  runAction: app => installPack(app, SMALLEST_PACK.id),
  getOutcome: app => getPackOutcome(app, SMALLEST_PACK.id),
  async expectRecovery(app, outcome) {
    const guideCount = SMALLEST_PACK.guides.length;
    const allowedCounts =
      outcome === 'confirmed' ? [guideCount] : [0, guideCount];
    expect(allowedCounts).toContain(await countStoredGuides(app));

    await installPack(app, SMALLEST_PACK.id);
    expect(await countStoredGuides(app)).toBe(guideCount);
    expect([...app.disk.fileContents.keys()]).toEqual([]);
  },
};

const packUpdate = {
  async prepareApp(installation, deviceOverrides) {
    installation.publishPacks(SAMPLE_PACKS[0]);
    const app = await installation.launchApp(deviceOverrides);
    await installPack(app, 'knots');
    installation.publishPacks(SAMPLE_PACKS[1]);
    return app;
  },
  runAction: app => installPack(app, 'knots'),
  getOutcome: app => getPackOutcome(app, 'knots'),
  async expectRecovery(app, outcome) {
    const { installedVersion } = getPack(app, 'knots');
    const allowedVersions =
      outcome === 'confirmed' ? ['2.0.0'] : ['1.0.0', '2.0.0'];
    expect(allowedVersions).toContain(installedVersion);
    expect((await app.services.packs.getGuide('bowline')).title).toBe(
      `Knot ${installedVersion}`,
    );

    await installPack(app, 'knots');
    expect(getPack(app, 'knots').installedVersion).toBe('2.0.0');
  },
};

const regionDownload = {
  prepareApp: (installation, deviceOverrides) =>
    installation.launchApp(deviceOverrides),
  runAction: app => app.services.regions.addRegion('Block', BLOCK_BBOX),
  getOutcome(app) {
    const region = getRegion(app);
    const { refreshStatuses } = app.services.resources.store.getState();
    if (
      region?.failure === 'diskFull' ||
      refreshStatuses[region?.id] === 'saveFailed'
    ) {
      return 'failed';
    }
    return region?.state === 'ready' && region.poiFetchedAt
      ? 'confirmed'
      : 'pending';
  },
  async expectRecovery(app, outcome, previousApp) {
    const { regions, tiles } = app.services;
    expect(getRegion(app)?.id).toBe(getRegion(previousApp)?.id);
    if (!getRegion(app)) {
      await regions.addRegion('Block', BLOCK_BBOX);
    } else if (outcome === 'failed') {
      await regions.retryRegion(getRegion(app).id);
    }
    await waitForIdle(app);
    expect(await tiles.verifyRegion(getRegion(app))).toBe(true);
    expect(listResources(app)).toMatchObject([{ name: HOSPITAL_NAME }]);
    expect(app.disk.fileContents.size).toBe(getRegion(app).tileCount);
  },
};

const sosSend = {
  prepareApp: (installation, deviceOverrides) =>
    installation.launchApp(deviceOverrides),
  async runAction(app) {
    app.core.sos.sendSos();
    await waitForIdle(app);
    app.core.sos.setDetails({ type: 'trapped', note: 'Basement' });
  },
  getOutcome(app) {
    const { isUnsaved, note } = getOutgoing(app);
    if (isUnsaved) {
      return 'failed';
    }
    // The broadcast does not wait for its first write, which has finished once the note is set.
    return note ? 'confirmed' : 'pending';
  },
  async expectRecovery(app, outcome, previousApp) {
    if (outcome === 'confirmed' || getOutgoing(app)) {
      expect(getOutgoing(app)).toMatchObject({
        id: getOutgoing(previousApp).id,
        phase: 'broadcasting',
      });
    }
  },
};

const migration = {
  async prepareApp({ phone, disk, launchApp }, deviceOverrides) {
    const keyHex = 'ab'.repeat(32);
    const connection = await disk.databaseDriver.openDatabase(keyHex);
    await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
    await connection.executeSql(
      `INSERT INTO documents VALUES ('settings', '{"theme":"dark"}')`,
    );
    await connection.close();
    // The locked keystore postpones the migration until `runAction`.
    phone.setState({
      secrets: { databaseKey: keyHex, fileKey: keyHex, signingKey: keyHex },
      isKeystoreLocked: true,
    });
    return launchApp(deviceOverrides);
  },
  runAction(app) {
    app.phone.setState({ isKeystoreLocked: false });
    return app.application.openStorage();
  },
  getOutcome(app) {
    if (app.services) {
      return 'confirmed';
    }
    return getStorageFailure(app) === 'diskFull' ? 'failed' : 'pending';
  },
  async expectRecovery(app) {
    expect(getTheme(app)).toBe('dark');
  },
};

const wipe = {
  async prepareApp(installation, deviceOverrides) {
    const app = await installation.launchApp(deviceOverrides);
    await app.core.settings.updateSettings({ theme: 'dark' });
    await app.services.regions.addRegion('Block', BLOCK_BBOX);
    await waitForIdle(app);
    return Object.assign(app, {
      initialKeys: Object.values(app.phone.getState().secrets),
    });
  },
  runAction: app => app.application.wipeAllData(),
  getOutcome: app =>
    app.application.store.getState().generation > 0 ? 'confirmed' : 'pending',
  async expectRecovery(app, outcome, { initialKeys }) {
    const retainedKeys = Object.values(app.phone.getState().secrets).filter(
      key => initialKeys.includes(key),
    );
    if (outcome !== 'confirmed' && retainedKeys.length > 0) {
      expect(getTheme(app)).toBe('dark');
      expect(await app.services.tiles.verifyRegion(getRegion(app))).toBe(true);
    } else {
      expect(retainedKeys).toEqual([]);
      expect(getTheme(app)).toBe('system');
      expect(app.disk.fileContents.size).toBe(0);
    }
  },
};

export const SCENARIOS = {
  'a pack install': packInstall,
  'a pack update': packUpdate,
  'a region download': regionDownload,
  'an SOS send': sosSend,
  'a migration': migration,
  'a wipe': wipe,
};
