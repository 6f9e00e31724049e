// Run once for each new database version: npx tsx test/faults/writeStoredData.ts
import { writeFileSync } from 'node:fs';
import { MIGRATIONS } from '../../src/storage/migrations';
import { PROFILE, startPairing, startStick } from '../stick/support';
import { runCleanups } from '../support/cleanups';
import { buildSamplePack } from '../support/samplePacks';
import { readUserData } from './readUserData';
import {
  BLOCK_BBOX,
  BUNDLED_CONTENT,
  createInstallation,
  waitForIdle,
} from './support';

const OUTPUT_PATH = `test/faults/storedData/version-${MIGRATIONS.length}`;

async function pauseDownloadAfterFirstChunk(installation, app) {
  const { network } = app.device;
  const { sendRequest } = network;
  network.sendRequest = request =>
    /^bytes=[1-9]/.test(request.headers.Range)
      ? Promise.reject(new Error('Connection closed'))
      : sendRequest(request);
  installation.publishPacks(BUNDLED_CONTENT);
  await app.services.packs.installPack('child-safety');
  await waitForIdle(app);
  await app.services.packs.pauseDownload('child-safety');
}

async function createUserData(installation, app) {
  const { world } = installation;
  const { services } = app;
  await services.settings.updateSettings({
    isOnboarded: true,
    analytics: true,
    theme: 'dark',
    units: 'metric',
    regionOverride: 'CA',
    isBackgroundRelayEnabled: false,
  });
  await services.profile.saveProfile(PROFILE);
  await services.tourniquet.recordTime();
  const stick = await startStick(world);
  await startPairing(world, app);
  await stick.tapText('Pair');

  installation.publishPacks(buildSamplePack('1.0.0'));
  await services.packs.installPack('knots');
  await services.regions.addRegion('Grand-mère’s block', BLOCK_BBOX);
  await services.alerts.refreshAlerts();
  const { areas } = services.alerts;
  await areas.selectNames('US', ['Garrett, MD'], ['Garrett, MD', 'Kent, MD']);
  await waitForIdle(app);
  await services.assistant.askQuestion('bowline knot');
  await pauseDownloadAfterFirstChunk(installation, app);

  const neighbor = await world.startApp(20);
  neighbor.core.sos.setDetails({ type: 'fire', note: 'Next door' });
  neighbor.core.sos.sendSos();
  services.sos.setDetails({ type: 'trapped', note: "I'm in the sótano 🆘" });
  services.sos.sendSos();
  await world.advanceTime();
  await services.alerts.repository.reconcileAlerts();
}

async function dumpDatabase(orm) {
  // The search index is a large cache that the app rebuilds.
  await orm.run(`DELETE FROM documents WHERE key = 'searchIndex'`);
  const statements = [`PRAGMA user_version = ${MIGRATIONS.length}`];
  for (const [type, name, sql] of await orm.values(
    `SELECT type, name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%'`,
  )) {
    statements.push(sql);
    if (type === 'table') {
      const columns = await orm.values(
        `SELECT 'quote("' || name || '")' FROM pragma_table_info('${name}')`,
      );
      const rows = await orm.values(`SELECT ${columns} FROM ${name}`);
      statements.push(
        ...rows.map(row => `INSERT INTO ${name} VALUES (${row})`),
      );
    }
  }
  return statements.map(statement => `${statement};\n`).join('');
}

async function writeStoredData() {
  const installation = createInstallation();
  const app = await installation.launchApp();
  await createUserData(installation, app);
  const snapshot = {
    savedAt: app.clock.getTime(),
    secrets: app.phone.getState().secrets,
    files: [...app.disk.fileContents].map(([path, bytes]) => ({
      path,
      base64: Buffer.from(bytes).toString('base64'),
    })),
    expectedData: await readUserData(app),
  };
  // The flag "wx" refuses to replace the data of a released version.
  writeFileSync(
    `${OUTPUT_PATH}.sql`,
    await dumpDatabase(app.services.storage.database.orm),
    { flag: 'wx' },
  );
  writeFileSync(`${OUTPUT_PATH}.json`, JSON.stringify(snapshot));
}

writeStoredData().finally(runCleanups);
