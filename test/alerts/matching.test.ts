import {
  createGdacsItem,
  formatRssFeed,
} from '../../dev/server/alerts/xmlFormats';
import { DEFAULT_POSITION } from '../../dev/standIns/simulatedPhone';
import { loadCountyAtlas } from '../../src/services/alerts/areas/CountyAtlas';
import { createAreaMatcher } from '../../src/services/alerts/areas/createAreaMatcher';
import { resolveWatchedArea } from '../../src/services/alerts/areas/resolveWatchedArea';
import { createPolygon } from '../../src/services/alerts/areas/shapes';
import { parseGdacsFeed } from '../../src/services/alerts/formats/gdacs';
import { parseNwsFeed } from '../../src/services/alerts/formats/nws';
import {
  createCapXml,
  createNwsFeed,
  parseCap,
  parseContent,
  WARNING,
} from './support';

const atlasPromise = loadCountyAtlas();

async function matchAtPosition(alert, position) {
  const atlas = await atlasPromise;
  const area = resolveWatchedArea({
    countryCode: 'US',
    fix: { ...position, accuracyMeters: 10 },
    atlas,
  });
  return createAreaMatcher(area, atlas)(alert);
}

const U_SHAPE = '0,0 0,3 3,3 3,2 1,2 1,1 3,1 3,0 0,0';
const ANTIMERIDIAN_SHAPE = '-18,178 -18,-178 -16,-178 -16,178 -18,178';

test.each([
  ['inside a polygon', { polygon: U_SHAPE }, 2, 0.5, 'confirmed'],
  ['in the concavity of a polygon', { polygon: U_SHAPE }, 2, 1.5, 'outside'],
  [
    'east of the antimeridian',
    { polygon: ANTIMERIDIAN_SHAPE },
    -17,
    -179,
    'confirmed',
  ],
  [
    'west of the antimeridian',
    { polygon: ANTIMERIDIAN_SHAPE },
    -17,
    179,
    'confirmed',
  ],
  [
    'opposite an antimeridian polygon',
    { polygon: ANTIMERIDIAN_SHAPE },
    -17,
    0,
    'outside',
  ],
  ['inside a circle', { circle: '10,20 60' }, 10.5, 20, 'confirmed'],
  ['outside a circle', { circle: '10,20 50' }, 10.5, 20, 'outside'],
  ['near a point incident', { circle: '10,20 0' }, 10.1, 20, 'confirmed'],
  ['with an invalid polygon', { polygon: '1,1 north' }, 2, 2, 'unconfirmed'],
  ['with only an area name', {}, 2, 2, 'unconfirmed'],
])('matches a position %s', async (_name, shape, lat, lon, expectedMatch) => {
  const { alerts } = await parseCap(
    createCapXml({ area: [{ areaDesc: 'Area', ...shape }] }),
  );

  expect(await matchAtPosition(alerts[0], { lat, lon })).toBe(expectedMatch);
});

test('an epicenter does not limit the area of a tsunami warning', async () => {
  const { alerts } = await parseCap(
    createCapXml({
      category: ['Geo'],
      area: [{ areaDesc: 'Coast', circle: '53,-165 1.0' }],
    }),
  );

  expect(await matchAtPosition(alerts[0], { lat: 57, lon: -152 })).toBe(
    'unconfirmed',
  );
});

test.each([
  ['the user’s county', '24510', 'confirmed'],
  ['the whole state', '24000', 'confirmed'],
  ['another county', '24023', 'outside'],
  ['a marine zone', '73531', 'outside'],
  ['an unknown county in the state', '24999', 'unconfirmed'],
])('matches an alert for %s', async (_name, countyCode, expectedMatch) => {
  expect(
    await matchAtPosition(
      { areas: [{ name: '', countyCodes: [countyCode] }] },
      DEFAULT_POSITION,
    ),
  ).toBe(expectedMatch);
});

test('a polygon takes precedence over the county', async () => {
  const polygon = createPolygon([
    [
      [-76.7, 39.35],
      [-76.68, 39.35],
      [-76.68, 39.37],
      [-76.7, 39.35],
    ],
  ]);

  expect(
    await matchAtPosition(
      { areas: [{ name: '', countyCodes: ['24510'], polygons: [polygon] }] },
      DEFAULT_POSITION,
    ),
  ).toBe('outside');
});

test('a position just offshore belongs to the nearest county', async () => {
  expect(
    await matchAtPosition(
      { areas: [{ name: '', countyCodes: ['24047'] }] },
      { lat: 38.3, lon: -75.03 },
    ),
  ).toBe('confirmed');
});

test.each([
  ['EQ', 'Green', 'outside'],
  ['EQ', 'Red', 'confirmed'],
  ['WF', 'Red', 'outside'],
])(
  '220 km from a GDACS %s event of level %s is %s',
  async (eventType, level, expectedMatch) => {
    const item = createGdacsItem(WARNING, {
      'gdacs:eventtype': eventType,
      'gdacs:alertlevel': level,
      'georss:point': '0 179',
    });
    const { alerts } = await parseContent(
      parseGdacsFeed,
      formatRssFeed([item]),
    );

    expect(await matchAtPosition(alerts[0], { lat: 0, lon: -179 })).toBe(
      expectedMatch,
    );
  },
);

test.each([
  ['Orange', 'Mexico, United States', 'unconfirmed'],
  ['Orange', 'Mexico, Guatemala', 'outside'],
  ['Orange', 'United States', 'outside'],
  ['Green', 'Mexico, United States', 'outside'],
])(
  'in the United States, a distant %s drought in %s is %s',
  async (level, countries, expectedMatch) => {
    const item = createGdacsItem(WARNING, {
      'gdacs:eventtype': 'DR',
      'gdacs:alertlevel': level,
      'gdacs:country': countries,
      'gdacs:iso3': '',
      'georss:point': '28 -104',
    });
    const { alerts } = await parseContent(
      parseGdacsFeed,
      formatRssFeed([item]),
    );

    expect(await matchAtPosition(alerts[0], DEFAULT_POSITION)).toBe(
      expectedMatch,
    );
  },
);

test.each([
  ['Valdez', 'confirmed', { lat: 61.13, lon: -146.35 }],
  ['Juneau', 'outside', { lat: 58.3, lon: -134.42 }],
])(
  'in %s, an alert for the Chugach census area is %s',
  async (_name, expectedMatch, position) => {
    const { alerts } = await parseContent(
      parseNwsFeed,
      createNwsFeed({ geocode: { SAME: ['002063'] } }),
    );

    expect(await matchAtPosition(alerts[0], position)).toBe(expectedMatch);
  },
);
