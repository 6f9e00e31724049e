import fc from 'fast-check';
import {
  createEcccFeature,
  createFeatureCollection,
  createMeteoAlarmFeed,
} from '../../dev/server/alerts/jsonFormats';
import {
  createGdacsItem,
  createMetServiceItem,
  formatRssFeed,
} from '../../dev/server/alerts/xmlFormats';
import { FeedError } from '../../src/services/alerts/FeedError';
import { combineBatches } from '../../src/services/alerts/formats/alertBatch';
import { parseIndexSummaries } from '../../src/services/alerts/formats/capIndex';
import { parseCapDocument } from '../../src/services/alerts/formats/capXml';
import { parseEcccPage } from '../../src/services/alerts/formats/eccc';
import { parseGdacsFeed } from '../../src/services/alerts/formats/gdacs';
import { parseMeteoAlarmFeed } from '../../src/services/alerts/formats/meteoAlarm';
import { parseNwsFeed } from '../../src/services/alerts/formats/nws';
import {
  createCapXml,
  createNwsFeed,
  parseContent,
  WARNING,
} from '../alerts/support';
import { mutateJson, mutateXml, truncateText } from './mutations';

const FORMATS = [
  {
    name: 'NWS',
    parseBody: parseNwsFeed,
    feed: JSON.stringify(createNwsFeed({})),
    mutateFeed: mutateJson,
  },
  {
    name: 'ECCC',
    parseBody: async (body, context) =>
      (await parseEcccPage(body, context)).batch,
    feed: JSON.stringify(createFeatureCollection([createEcccFeature(WARNING)])),
    mutateFeed: mutateJson,
  },
  {
    name: 'MeteoAlarm',
    parseBody: parseMeteoAlarmFeed,
    feed: JSON.stringify(createMeteoAlarmFeed([WARNING])),
    mutateFeed: mutateJson,
  },
  {
    name: 'GDACS',
    parseBody: parseGdacsFeed,
    feed: formatRssFeed([createGdacsItem(WARNING)]),
    mutateFeed: mutateXml,
  },
  {
    name: 'CAP message',
    parseBody: async (body, context) =>
      (await parseCapDocument(body, context)).batch,
    feed: createCapXml(),
    mutateFeed: mutateXml,
  },
  {
    name: 'CAP index',
    async parseBody(body, context) {
      const { batch, entries } = await parseCapDocument(body, context);
      return combineBatches([
        batch,
        await parseIndexSummaries(entries, context),
      ]);
    },
    feed: formatRssFeed([
      {
        ...createMetServiceItem(WARNING),
        event: WARNING.event,
        severity: 'Severe',
      },
    ]),
    mutateFeed: mutateXml,
  },
];

function expectValidAlert(alert) {
  expect(alert).toMatchObject({
    headline: expect.stringMatching(/\S/),
    severity: expect.stringMatching(
      /^(extreme|severe|moderate|minor|unknown)$/,
    ),
    sourceUrl: expect.stringMatching(/^https?:\/\//),
  });
  expect(new Date(alert.onset).getTime()).not.toBeNaN();
  expect(new Date(alert.expires).getTime()).not.toBeNaN();
}

describe.each(FORMATS)('$name', ({ parseBody, feed, mutateFeed }) => {
  const parseFeed = text =>
    parseContent(parseBody, text).catch(error => {
      expect(error).toBeInstanceOf(FeedError);
      return { alerts: [], isComplete: false };
    });

  test('the unchanged feed gives one alert', async () => {
    expect((await parseFeed(feed)).alerts).toHaveLength(1);
  });

  test('a mutated feed gives only valid alerts or a FeedError', () =>
    fc.assert(
      fc.asyncProperty(mutateFeed(feed), async text =>
        (await parseFeed(text)).alerts.forEach(expectValidAlert),
      ),
      { numRuns: 300 },
    ));

  test('a truncated feed never reads as a complete reply with no alerts', () =>
    fc.assert(
      fc.asyncProperty(truncateText(feed), async text => {
        expect(await parseFeed(text)).not.toMatchObject({
          alerts: [],
          isComplete: true,
        });
      }),
      { numRuns: 300 },
    ));
});
