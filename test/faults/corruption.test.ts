import { range } from 'es-toolkit';
import { SPOT_CHECK_DELAY_MS } from '../../src/services/maps/TileService';
import { runCleanups } from '../support/cleanups';
import { buildSamplePack } from '../support/samplePacks';
import { FaultInjector } from './FaultInjector';
import {
  BLOCK_BBOX,
  createInstallation,
  expectLoadingFinished,
  expectSosAndCardsWork,
  getPack,
  getRegion,
  getStorageFailure,
  OFFLINE_NETWORK,
  waitForIdle,
} from './support';

const PAGE_BYTES = 4096;
const SAMPLE_PACK = buildSamplePack('1.0.0');

async function createInstallationWithData() {
  const installation = createInstallation();
  installation.publishPacks(SAMPLE_PACK);
  const app = await installation.launchApp();
  await app.core.settings.updateSettings({ isOnboarded: true });
  await app.services.packs.installPack('knots');
  await app.services.regions.addRegion('Block', BLOCK_BBOX);
  await app.services.alerts.refreshAlerts();
  await waitForIdle(app);
  const { orm } = app.services.storage.database;
  const rootPages = Object.fromEntries(
    await orm.values('SELECT name, rootpage FROM sqlite_schema'),
  );
  const [[pageCount]] = await orm.values('PRAGMA page_count');
  await app.application.stopServices();
  return {
    ...installation,
    rootPages,
    pageCount,
    corruptPage: pageNumber =>
      installation.disk.corruptDatabase((pageNumber - 0.5) * PAGE_BYTES, 16),
  };
}

async function launchWithCorruptTable(tableName, deviceOverrides = {}) {
  const installation = await createInstallationWithData();
  await installation.corruptPage(installation.rootPages[tableName]);
  return installation.launchApp(deviceOverrides);
}

describe('a corrupt database', () => {
  test('leaves SOS and the cards working and nothing loading, whichever page is corrupt', async () => {
    const { pageCount } = await createInstallationWithData();
    for (const pageNumber of range(1, pageCount + 1)) {
      const installation = await createInstallationWithData();
      await installation.corruptPage(pageNumber);
      const app = await installation.launchApp();

      await expectLoadingFinished(app);
      await expectSosAndCardsWork(installation, app);
      await runCleanups();
    }
  });

  test.each([
    ['documents', 'databaseUnreadable'],
    ['packs', 'databaseDamaged'],
    ['downloads', 'databaseDamaged'],
    ['chat_messages', 'databaseDamaged'],
    ['map_regions', 'databaseDamaged'],
    ['resource_pages', 'databaseDamaged'],
    ['alerts', 'databaseDamaged'],
  ])('reports a corrupt %s table as %s', async (tableName, expectedFailure) => {
    const app = await launchWithCorruptTable(tableName);
    await expectLoadingFinished(app);

    expect(getStorageFailure(app)).toBe(expectedFailure);
  });

  test('keeps the map usable when only the packs are corrupt', async () => {
    const app = await launchWithCorruptTable('packs');

    expect(await app.services.tiles.verifyRegion(getRegion(app))).toBe(true);
  });

  test.each(['alerts', 'alert_responses'])(
    'still shows new alerts when the %s table is corrupt',
    async tableName => {
      const { alerts } = (await launchWithCorruptTable(tableName)).services;
      await alerts.refreshAlerts();

      expect(alerts.repository.getPollRecord('nws').lastError).toBeNull();
      expect(alerts.repository.store.getState().alerts).toHaveLength(1);
    },
  );

  test('claims no successful poll when the stored alerts are unreadable', async () => {
    const app = await launchWithCorruptTable('alerts', {
      network: OFFLINE_NETWORK,
    });
    const { alerts } = app.services;
    await alerts.ensureStarted();

    expect(alerts.repository.getPollRecord('nws').lastOk).toBeNull();
  });

  test.each(['documents', 'packs'])(
    'is replaced by a wipe when the %s table is corrupt',
    async tableName => {
      const app = await launchWithCorruptTable(tableName);
      await app.application.wipeAllData();
      await waitForIdle(app);

      expect(getStorageFailure(app)).toBeNull();
    },
  );
});

test('a truncated pack is reported and not installed', async () => {
  const installation = createInstallation();
  const [[fileName, json]] = Object.entries(SAMPLE_PACK.packFiles);
  installation.publishPacks({
    ...SAMPLE_PACK,
    packFiles: { [fileName]: json.slice(0, -1) },
  });
  const app = await installation.launchApp();
  await app.services.packs.installPack('knots');
  await waitForIdle(app);

  expect(getPack(app, 'knots')).toMatchObject({
    failure: 'fileChanged',
    installedVersion: null,
  });
  await expectSosAndCardsWork(installation, app);
});

test.each([
  ['emptied', () => new Uint8Array()],
  ['truncated', bytes => bytes.slice(0, -1)],
  ['zeroed', bytes => new Uint8Array(bytes.length)],
])(
  'a tile file that was %s marks its region as damaged',
  async (_name, corruptBytes) => {
    const installation = await createInstallationWithData();
    const { fileContents } = installation.disk;
    const [[path, bytes]] = fileContents;
    fileContents.set(path, corruptBytes(bytes));
    const app = await installation.launchApp();
    await app.clock.advanceTime(SPOT_CHECK_DELAY_MS);

    expect(getRegion(app).failure).toBe('damaged');
    await expectSosAndCardsWork(installation, app);
  },
);

test('deleting a file also deletes its torn write', async () => {
  const { phone, disk, launchApp } = createInstallation();
  const injector = new FaultInjector(phone, disk);
  const app = await launchApp(injector.createDeviceOverrides());
  const { encryptedFiles } = app.services.storage;
  injector.armFault({ kind: 'diskFull', faultIndex: 1 });
  await expect(
    encryptedFiles.writeFile('tile', Uint8Array.of(1)),
  ).rejects.toThrow('ENOSPC');
  await encryptedFiles.deleteFile('tile');

  expect(disk.fileContents.size).toBe(0);
});

test('a locked keystore is reported and leaves SOS and the cards working', async () => {
  const installation = await createInstallationWithData();
  installation.phone.setState({ isKeystoreLocked: true });
  const app = await installation.launchApp();

  expect(getStorageFailure(app)).toBe('keystoreUnavailable');
  await expectSosAndCardsWork(installation, app);
});
