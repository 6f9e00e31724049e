import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';
import { ALERT_PROVIDERS } from '../../src/services/alerts/sources';
import { listDisclosures } from '../../src/services/settings/listDisclosures';
import { readStorageUsage } from '../../src/services/settings/readStorageUsage';
import { downloadRegion, startMapApp } from '../maps/support';
import { startTestApp } from '../support/startTestApp';

function createDevice(platform, config = {}) {
  return { config, system: { platform } };
}

describe('listDisclosures', () => {
  test.each([
    ['ios', {}, ['Apple']],
    ['android', { googleMapsApiKey: 'key' }, ['Google']],
    ['android', {}, []],
  ])('on %s with %j names the map vendors %j', (platform, config, expected) => {
    const recipients = listDisclosures(
      createDevice(platform, config),
      null,
    ).map(({ recipient }) => recipient);

    expect(recipients.filter(name => /^(Apple|Google)$/.test(name))).toEqual(
      expected,
    );
  });

  test('lists only the default hosts for an empty configuration', () => {
    expect(
      listDisclosures(createDevice('android'), null).flatMap(
        ({ hosts }) => hosts,
      ),
    ).toEqual(['www.gdacs.org', 'overpass-api.de']);
  });

  test('lists the host of every alert provider in its country', () => {
    const undisclosedProviders = ALERT_PROVIDERS.filter(({ host, countries }) =>
      listDisclosures(createDevice('android'), countries[0]).every(
        ({ hosts }) => !hosts.includes(host),
      ),
    );

    expect(undisclosedProviders).toEqual([]);
  });
});

describe('readStorageUsage', () => {
  const readUsedBytes = async app =>
    (await readStorageUsage(app.services)).usedBytes;

  test('counts an installed pack under guides only', async () => {
    const app = await startTestApp();
    await app.services.packs.installBundledPack('farm');
    const usedBytes = await readUsedBytes(app);

    expect(usedBytes.guides).toBeGreaterThan(10_000);
    expect(usedBytes).toMatchObject({ maps: 0, models: 0, chat: 0, alerts: 0 });
  });

  test('counts the tiles and resources of a region under maps', async () => {
    const { app } = await startMapApp();
    const region = await downloadRegion(app);

    expect((await readUsedBytes(app)).maps).toBeGreaterThan(region.sizeBytes);
  });
});

describe('Android backups', () => {
  const parseXml = path =>
    new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
      readFileSync(`android/app/src/main/${path}`),
    );

  test('the manifest disables backup', () => {
    expect(parseXml('AndroidManifest.xml').manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes the data',
    mode => {
      const rules = parseXml('res/xml/data_extraction_rules.xml');

      expect(
        rules['data-extraction-rules'][mode].exclude.map(
          ({ domain }) => domain,
        ),
      ).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    },
  );
});
