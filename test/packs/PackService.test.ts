import { readBundledContent } from '../../dev/node/readBundledContent';
import { MAX_CATALOG_BYTES } from '../../src/models/pack';
import { CATALOG_TIMEOUT_MS } from '../../src/services/packs/catalog';
import { findGuide } from '../../src/services/packs/findGuide';
import { buildSamplePack } from '../support/samplePacks';
import { startServer } from '../support/startServer';
import { startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';

async function startLibrary(phoneState?) {
  const hostedFiles = {};
  const servicesUrl = await startServer((request, response) => {
    const text = hostedFiles[request.url.split('/').pop()];
    response.writeHead(text ? 200 : 404).end(text);
  });
  const bundledContent = {
    ...readBundledContent(),
    ...buildSamplePack('1.0.0'),
  };
  const app = await startTestApp({ servicesUrl, phoneState, bundledContent });
  const { packs } = app.services;
  const getPack = () => packs.store.getState().packs[0];
  return {
    app,
    packs,
    hostedFiles,
    getPack,
    publishPack: ({ catalogJson, packFiles }) =>
      Object.assign(hostedFiles, packFiles, { 'catalog.json': catalogJson }),
    waitForState: state => waitUntil(() => getPack().state === state),
    getGuideTitle: async () => (await packs.getGuide('bowline'))?.title,
  };
}

test('installs the bundled copy when offline', async () => {
  const library = await startLibrary({ isAirplaneMode: true });
  await library.packs.installPack('knots');

  expect(library.getPack().state).toBe('installed');
  expect(await library.getGuideTitle()).toBe('Knot 1.0.0');
});

test('installs the bundled copy when the catalog request hangs', async () => {
  const library = await startLibrary({ networkSpeed: 'stalled' });
  const install = library.packs.installPack('knots');
  await library.app.clock.advanceTime(CATALOG_TIMEOUT_MS);
  await install;

  expect(library.getPack().state).toBe('installed');
});

test.each([
  ['HTML', '<html>Sign in to Wi-Fi</html>'],
  [
    'oversized',
    buildSamplePack('2.0.0').catalogJson + ' '.repeat(MAX_CATALOG_BYTES),
  ],
])('ignores an %s catalog', async (_name, catalogText) => {
  const library = await startLibrary();
  library.hostedFiles['catalog.json'] = catalogText;
  await library.packs.refreshCatalog();

  expect(library.packs.store.getState().hasCatalogFailed).toBe(true);
  expect(library.getPack().version).toBe('1.0.0');
});

test('compares versions numerically when offering an update', async () => {
  const library = await startLibrary();
  library.publishPack(buildSamplePack('1.9.0'));
  await library.packs.installPack('knots');
  await library.waitForState('installed');

  library.publishPack(buildSamplePack('1.10.0'));
  await library.packs.refreshCatalog();

  expect(library.getPack()).toMatchObject({
    state: 'updateAvailable',
    version: '1.10.0',
    installedVersion: '1.9.0',
  });
});

test('an update replaces the installed guides', async () => {
  const library = await startLibrary();
  await library.packs.installPack('knots');
  library.publishPack(buildSamplePack('2.0.0'));

  await library.packs.installPack('knots');
  await library.waitForState('installed');

  expect(await library.getGuideTitle()).toBe('Knot 2.0.0');
});

test('an update with a checksum mismatch leaves the old version working', async () => {
  const library = await startLibrary();
  await library.packs.installPack('knots');
  const update = buildSamplePack('2.0.0');
  const [[fileName, text]] = Object.entries(update.packFiles);
  library.publishPack({
    ...update,
    packFiles: { [fileName]: text.replace('small', 'large') },
  });

  await library.packs.installPack('knots');
  await library.waitForState('failed');

  expect(library.getPack()).toMatchObject({
    failure: 'checksumMismatch',
    installedVersion: '1.0.0',
  });
  expect(await library.getGuideTitle()).toBe('Knot 1.0.0');
});

test('an update that fails inside its transaction leaves the old version working', async () => {
  const library = await startLibrary({ isAirplaneMode: true });
  await library.packs.installPack('knots');
  const app = await library.app.restartApp({
    bundledContent: { ...readBundledContent(), ...buildSamplePack('2.0.0') },
  });
  app.phone.setState({ freeBytes: 0 });

  await app.services.packs.installPack('knots');

  expect(app.services.packs.store.getState().packs[0].failure).toBe('diskFull');
  expect((await app.services.packs.getGuide('bowline')).title).toBe(
    'Knot 1.0.0',
  );
});

test('deleting a pack deletes its guides', async () => {
  const library = await startLibrary();
  await library.packs.installPack('knots');
  await library.packs.deletePack('knots');

  expect(await library.packs.getGuide('bowline')).toBeNull();
});

test('installAllPacks installs every shipped pack offline', async () => {
  const app = await startTestApp({ phoneState: { isAirplaneMode: true } });
  await app.services.packs.installAllPacks();

  const { packs } = app.services.packs.store.getState();
  expect(new Set(packs.map(pack => pack.state))).toEqual(
    new Set(['installed']),
  );
});

test('installAllPacks downloads a version newer than the bundled copy', async () => {
  const library = await startLibrary();
  library.publishPack(buildSamplePack('2.0.0'));
  await library.packs.installAllPacks();
  await library.waitForState('installed');

  expect(await library.getGuideTitle()).toBe('Knot 2.0.0');
});

test('installAllPacks does not download a file that is bundled', async () => {
  const library = await startLibrary();
  library.publishPack(buildSamplePack('1.0.0'));
  await library.packs.installAllPacks();
  await library.waitForState('installed');

  expect(library.app.getActivity('Requested')).toEqual([
    expect.stringContaining('catalog.json'),
  ]);
});

test('findGuide reads the bundled copy of a guide that is not installed', async () => {
  const { app } = await startLibrary();

  expect((await findGuide(app.services, 'bowline')).title).toBe('Knot 1.0.0');
});

test('findGuide prefers the installed guide to the bundled copy', async () => {
  const library = await startLibrary();
  library.publishPack(buildSamplePack('2.0.0'));
  await library.packs.installPack('knots');
  await library.waitForState('installed');

  expect((await findGuide(library.app.services, 'bowline')).title).toBe(
    'Knot 2.0.0',
  );
});
