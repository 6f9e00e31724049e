import fc from 'fast-check';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import {
  createEcccFeature,
  createFeatureCollection,
  createMeteoAlarmFeed,
} from '../../dev/server/alerts/jsonFormats';
import {
  createGdacsItem,
  formatRssFeed,
} from '../../dev/server/alerts/xmlFormats';
import { FeedError } from '../../src/services/alerts/FeedError';
import { decodeText } from '../../src/services/alerts/formats/decodeBody';
import { parseEcccPage } from '../../src/services/alerts/formats/eccc';
import { findGuideId } from '../../src/services/alerts/formats/findGuideId';
import { parseGdacsFeed } from '../../src/services/alerts/formats/gdacs';
import { parseMeteoAlarmFeed } from '../../src/services/alerts/formats/meteoAlarm';
import { parseNwsFeed } from '../../src/services/alerts/formats/nws';
import {
  createNwsFeed,
  HOUR_MS,
  MINUTE_MS,
  NOW,
  parseContent,
  WARNING,
} from './support';

describe('NWS', () => {
  const parseFeatures = (...overrides) =>
    parseContent(parseNwsFeed, createNwsFeed(...overrides));

  test('an alert expires when the hazard ends, not when the message does', async () => {
    expect((await parseFeatures({})).alerts[0].expires).toBe(WARNING.endsAt);
  });

  test('null fields fall back to the event, effective and expires', async () => {
    const { alerts } = await parseFeatures({
      ends: null,
      onset: null,
      headline: null,
      instruction: null,
    });

    expect(alerts[0]).toMatchObject({
      headline: WARNING.event,
      onset: NOW,
      expires: NOW + 30 * MINUTE_MS,
      instruction: null,
    });
  });

  test.each([
    { status: 'Test' },
    { response: 'AllClear' },
    {
      parameters: {
        VTEC: ['/O.UPG.KLWX.FF.A.0004.270108T1200Z-270108T1800Z/'],
      },
    },
  ])('omits a message with %j', async overrides => {
    expect(await parseFeatures(overrides)).toMatchObject({
      alerts: [],
      isComplete: true,
    });
  });

  test('an invalid feature is skipped and marks the batch incomplete', async () => {
    expect(
      await parseFeatures({ sent: 'soon' }, { id: 'valid' }),
    ).toMatchObject({ alerts: [{ id: 'valid' }], isComplete: false });
  });

  test('rejects a problem object', async () => {
    await expect(
      parseContent(parseNwsFeed, { type: 'problem', status: 500 }),
    ).rejects.toThrow(FeedError);
  });
});

describe('ECCC', () => {
  async function parseFeature(overrides, languageTags?) {
    const feed = createFeatureCollection([
      createEcccFeature(WARNING, overrides),
    ]);
    return (await parseContent(parseEcccPage, feed, languageTags)).batch.alerts;
  }

  test('an alert expires when the event ends', async () => {
    expect(await parseFeature({})).toMatchObject([{ expires: WARNING.endsAt }]);
  });

  test('a statement without a color is minor', async () => {
    expect(
      await parseFeature({
        alert_type: 'statement',
        risk_colour_en: undefined,
      }),
    ).toMatchObject([{ severity: 'minor' }]);
  });

  test('omits an ended row', async () => {
    expect(await parseFeature({ status_en: 'ended' })).toEqual([]);
  });

  test('uses French when the English name is missing', async () => {
    expect(
      await parseFeature({ alert_name_en: null, alert_name_fr: 'crue' }),
    ).toMatchObject([{ headline: 'Crue' }]);
  });

  test('uses French for a French-speaking user', async () => {
    expect(
      await parseFeature({ alert_name_fr: 'crue éclair' }, ['fr-CA']),
    ).toMatchObject([{ headline: 'Crue éclair' }]);
  });
});

describe('GDACS', () => {
  const xml = formatRssFeed(
    ['1', '2', '3'].map(id =>
      createGdacsItem({ ...WARNING, id, sentAt: NOW - 48 * HOUR_MS }),
    ),
  );

  test('a listed event stays active although its todate is past', async () => {
    expect((await parseContent(parseGdacsFeed, xml)).alerts[0].expires).toBe(
      NOW + 24 * HOUR_MS,
    );
  });

  test.each([
    [
      'a mismatched tag',
      xml.replace('</gdacs:country>', '</other>'),
      ['FL2', 'FL3'],
    ],
    ['an unclosed item', xml.replace('</item>', ''), ['FL2', 'FL3']],
    [
      'an unclosed script element',
      xml.replace('<description>', '<description><script>'),
      ['FL2', 'FL3'],
    ],
    [
      'truncation between items',
      xml.slice(0, xml.lastIndexOf('<item>')),
      ['FL1', 'FL2'],
    ],
  ])(
    '%s loses only the affected item and marks the batch incomplete',
    async (_name, text, expectedIds) => {
      const { alerts, isComplete } = await parseContent(parseGdacsFeed, text);

      expect(alerts.map(alert => alert.id)).toEqual(expectedIds);
      expect(isComplete).toBe(false);
    },
  );
});

test('a green MeteoAlarm row contributes only its area name', async () => {
  const batch = await parseContent(
    parseMeteoAlarmFeed,
    createMeteoAlarmFeed([{ ...WARNING, color: 'green' }]),
  );

  expect(batch).toMatchObject({
    alerts: [],
    clearAreaNames: [WARNING.area.name],
  });
});

test('decodes characters that span a chunk boundary', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 8180, max: 8192 }),
      fc.string({ unit: 'binary' }),
      async (paddingLength, characters) => {
        const text = `${'a'.repeat(paddingLength)}${characters}z`;
        return (await parseContent(decodeText, text)) === text;
      },
    ),
  );
});

test.each([
  ['Tornado Warning', 'tornado'],
  ['Red\u00a0Flag Warning', 'wildfire'],
  ['Freezing rain warning', 'winter-storm'],
  ['Tropical Storm Watch', 'hurricane'],
  ['5; high-temperature', 'extreme-heat'],
  ['Chuvas Intensas', 'flood'],
  ['Boil Water Notice', 'water-disinfection'],
])('"%s" links to the existing guide %s', (eventName, expectedGuideId) => {
  expect(findGuideId(eventName)).toBe(expectedGuideId);
  expect(
    readdirSync('content', { recursive: true }).map(path =>
      basename(path, '.md'),
    ),
  ).toContain(expectedGuideId);
});
