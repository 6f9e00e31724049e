import { range } from 'es-toolkit';
import {
  createCapMessage,
  createEcccFeature,
  createFeatureCollection,
} from '../../dev/server/alerts/jsonFormats';
import {
  createMetServiceItem,
  formatCapMessage,
  formatRssFeed,
} from '../../dev/server/alerts/xmlFormats';
import { DEV_CONFIG } from '../../dev/standIns/createStandInDevice';
import { MAX_PACK_BYTES } from '../../src/models/pack';
import { MAX_RESPONSE_BYTES } from '../../src/services/resources/parseOverpassResponse';
import { OTTAWA, WARNING, WELLINGTON } from '../alerts/support';
import { buildSamplePack } from '../support/samplePacks';
import {
  BLOCK_BBOX,
  createInstallation,
  getPack,
  getRegion,
  listResources,
  TILE_HOST_URL,
  waitForIdle,
} from './support';

const SAMPLE_PACK = buildSamplePack('1.0.0');
const CATALOG = JSON.parse(SAMPLE_PACK.catalogJson);
const [ENTRY] = CATALOG.packs;

let installation, app;
beforeEach(async () => {
  installation = createInstallation();
  app = await installation.launchApp();
});

async function addRegion() {
  await app.services.regions.addRegion('Block', BLOCK_BBOX);
  await waitForIdle(app);
}

describe.each([
  ['bytes in a pack', MAX_PACK_BYTES, sizeBytes => [{ ...ENTRY, sizeBytes }]],
  [
    'packs',
    200,
    count => range(count).map(index => ({ ...ENTRY, id: `pack-${index}` })),
  ],
  [
    'guides in a pack',
    500,
    count => [{ ...ENTRY, guides: Array(count).fill(ENTRY.guides[0]) }],
  ],
])('a catalog limited in %s to %i', (_name, limit, createEntries) => {
  test.each([
    [0, false],
    [1, true],
  ])(
    'with %i more has hasCatalogFailed=%p',
    async (excess, hasCatalogFailed) => {
      installation.hostedContent[DEV_CONFIG.packCatalogUrl] = JSON.stringify({
        ...CATALOG,
        packs: createEntries(limit + excess),
      });
      await app.services.packs.refreshCatalog();

      expect(app.services.packs.store.getState()).toMatchObject({
        hasCatalogFailed,
      });
    },
  );
});

test('a pack larger than its catalog entry is refused', async () => {
  installation.publishPacks({
    ...SAMPLE_PACK,
    packFiles: { [ENTRY.file]: new Uint8Array(MAX_PACK_BYTES + 1) },
  });
  await app.services.packs.installPack(ENTRY.id);
  await waitForIdle(app);

  expect(getPack(app, ENTRY.id).failure).toBe('fileChanged');
});

test('a tile over 1 MB fails its region and is not stored', async () => {
  const { hostedContent, disk } = installation;
  hostedContent[TILE_HOST_URL] = Buffer.concat(
    [hostedContent[TILE_HOST_URL]],
    1_000_001,
  );
  await addRegion();

  expect(getRegion(app).failure).toBe('serverError');
  expect(disk.fileContents.size).toBe(0);
});

test('an oversized Overpass reply is refused and keeps the stored resources', async () => {
  const { resources } = app.services;
  await addRegion();
  const { id } = getRegion(app);
  installation.hostedContent[DEV_CONFIG.overpassUrl] = new Uint8Array(
    MAX_RESPONSE_BYTES + 1,
  );
  await resources.refreshRegion(id);

  expect(resources.store.getState().refreshStatuses[id]).toBe('tooLarge');
  expect(listResources(app)).toHaveLength(1);
});

test.each([
  ['nws', 'https://api.weather.gov/', '['.repeat(100_000)],
  [
    'gdacs',
    'https://www.gdacs.org/',
    `<rss><channel><item>${'<a>'.repeat(100_000)}</item></channel></rss>`,
  ],
])(
  'a deeply nested %s feed is recorded as a failure',
  async (providerCode, url, feed) => {
    const { alerts } = app.services;
    installation.hostedContent[url] = feed;
    await alerts.refreshAlerts();

    expect(['invalidFormat', 'incomplete']).toContain(
      alerts.repository.getPollRecord(providerCode).lastError,
    );
  },
);

describe('a provider with too many documents', () => {
  async function pollProvider(providerCode, position, countedUrl) {
    const { alerts, location } = app.services;
    const sendRequest = jest.spyOn(app.device.network, 'sendRequest');
    app.phone.setState({ position });
    await location.requestFix();
    await alerts.refreshAlerts();
    return {
      lastError: alerts.repository.getPollRecord(providerCode).lastError,
      requestCount: sendRequest.mock.calls.filter(([{ url }]) =>
        url.startsWith(countedUrl),
      ).length,
    };
  }

  test('is read for 10 ECCC pages and marked incomplete', async () => {
    const url = 'https://api.weather.gc.ca/';
    installation.hostedContent[url] = JSON.stringify({
      ...createFeatureCollection([createEcccFeature(WARNING)]),
      numberMatched: 99,
      links: [{ rel: 'next', href: `${url}next` }],
    });

    expect(await pollProvider('eccc', OTTAWA, url)).toEqual({
      lastError: 'incomplete',
      requestCount: 10,
    });
  });

  test('is read for 500 CAP messages and marked incomplete', async () => {
    const messageUrl = 'https://alerts.metservice.com/cap/alert';
    Object.assign(installation.hostedContent, {
      'https://alerts.metservice.com/cap/rss': formatRssFeed(
        range(501).map(index =>
          createMetServiceItem({ ...WARNING, id: `flood.${index}` }),
        ),
      ),
      [messageUrl]: formatCapMessage(createCapMessage(WARNING)),
    });

    expect(await pollProvider('nz-nms', WELLINGTON, messageUrl)).toEqual({
      lastError: 'incomplete',
      requestCount: 500,
    });
  });
});
