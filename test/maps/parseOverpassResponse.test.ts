import fc from 'fast-check';
import { parseOverpassResponse } from '../../src/services/resources/parseOverpassResponse';
import { runToCompletion } from '../../tools/feed/overpass';

const SOURCE = { regionId: 'region', updatedAt: 1 };
const METERS_PER_DEGREE = 111_195;
const HOSPITAL = { amenity: 'hospital' };

function createElement(type, id, tags, metersNorth = 0) {
  const position = { lat: metersNorth / METERS_PER_DEGREE, lon: 0 };
  return {
    type,
    id,
    tags,
    ...(type === 'node' ? position : { center: position }),
  };
}

function parseText(text) {
  return runToCompletion(parseOverpassResponse(text, SOURCE));
}

function parseElements(...elements) {
  return parseText(JSON.stringify({ elements }));
}

function parseTags(tags) {
  return parseElements(createElement('node', 1, tags))[0];
}

test('a node becomes a Resource', () => {
  expect(
    parseTags({
      ...HOSPITAL,
      name: ' General\n',
      'contact:phone': '+1 613 555 0100',
      opening_hours: '24/7',
    }),
  ).toEqual({
    id: 'node/1',
    category: 'hospital',
    kind: 'hospital',
    name: 'General',
    lat: 0,
    lon: 0,
    phone: '+1 613 555 0100',
    hours: '24/7',
    ...SOURCE,
  });
});

test('a node, a way and a relation with one id stay distinct', () => {
  const resources = parseElements(
    ...['node', 'way', 'relation'].map((type, index) =>
      createElement(type, 7, HOSPITAL, index * 1000),
    ),
  );

  expect(resources.map(({ id }) => id)).toEqual([
    'node/7',
    'way/7',
    'relation/7',
  ]);
});

test('a way without a center takes the center of its nodes', () => {
  const [resource] = parseElements(
    { type: 'way', id: 1, nodes: [2, 3], tags: HOSPITAL },
    { type: 'node', id: 2, lat: 10, lon: 20 },
    { type: 'node', id: 3, lat: 11, lon: 21 },
  );

  expect(resource).toMatchObject({ lat: 10.5, lon: 20.5 });
});

test('a malformed element does not discard the others', () => {
  expect(
    parseElements(
      null,
      { type: 'node', id: 2, lat: 999 },
      createElement('node', 1, HOSPITAL),
    ),
  ).toHaveLength(1);
});

test.each([
  { amenity: 'shelter', shelter_type: 'public_transport' },
  { amenity: 'drinking_water', drinking_water: 'no' },
  { amenity: 'fuel', access: 'private' },
  { amenity: 'water_point', drinking_water: 'No ' },
  { amenity: 'drinking_water', drinkable: 'no' },
  { natural: 'spring' },
  { healthcare: 'hospital', 'disused:amenity': 'hospital' },
  { healthcare: 'pharmacy', 'was:amenity': 'pharmacy' },
  { amenity: 'drinking_water', operational_status: 'broken' },
  { ...HOSPITAL, operational_status: 'closed' },
  { ...HOSPITAL, name: 'Old Infirmary (historical)' },
])('%j is not a resource', tags => {
  expect(parseTags(tags)).toBeUndefined();
});

test('a pharmacy in a former bank is a resource', () => {
  expect(
    parseTags({ amenity: 'pharmacy', 'was:amenity': 'bank' }).category,
  ).toBe('pharmacy');
});

test('a fuel station without drinking water is still a resource', () => {
  expect(parseTags({ amenity: 'fuel', drinking_water: 'no' }).category).toBe(
    'fuel',
  );
});

test.each([
  ['Assembly point', { emergency: 'assembly_point' }],
  ['Well', { man_made: 'water_well', drinking_water: 'yes' }],
  ['Harbor Fuel', { amenity: 'fuel', brand: 'Harbor Fuel' }],
])('an unnamed resource is named %s', (expectedName, tags) => {
  expect(parseTags(tags).name).toBe(expectedName);
});

test.each([
  ['drinkable', {}],
  ['boil', { drinking_water: 'boil' }],
  ['unsafe', { 'drinking_water:legal': 'no' }],
  ['unknown', { drinking_water: 'conditional' }],
])('water safety is %s for %j', (expectedSafety, tags) => {
  expect(parseTags({ amenity: 'drinking_water', ...tags }).waterSafety).toBe(
    expectedSafety,
  );
});

describe('duplicates', () => {
  test('a node and its outline merge and keep the details of both', () => {
    expect(
      parseElements(
        createElement('node', 1, {
          ...HOSPITAL,
          name: 'Clínica Sur',
          opening_hours: '24/7',
        }),
        createElement(
          'way',
          2,
          { ...HOSPITAL, name: 'CLINICA  SUR', phone: '112' },
          200,
        ),
      ),
    ).toMatchObject([{ name: 'Clínica Sur', hours: '24/7', phone: '112' }]);
  });

  test('an unnamed building merges into the named hospital', () => {
    expect(
      parseElements(
        createElement('way', 1, HOSPITAL),
        createElement('way', 2, { ...HOSPITAL, name: 'General' }, 40),
      ),
    ).toMatchObject([{ name: 'General' }]);
  });

  test.each([
    [
      'different names',
      { ...HOSPITAL, name: 'East' },
      { ...HOSPITAL, name: 'West' },
      5,
    ],
    [
      'branches across a road',
      { amenity: 'fuel', name: 'Gas' },
      { amenity: 'fuel', name: 'Gas' },
      60,
    ],
    [
      'water of different safety',
      { amenity: 'water_point' },
      { amenity: 'water_point', drinking_water: 'boil' },
      2,
    ],
  ])('%s stay separate', (_title, firstTags, secondTags, distanceMeters) => {
    expect(
      parseElements(
        createElement('node', 1, firstTags),
        createElement('node', 2, secondTags, distanceMeters),
      ),
    ).toHaveLength(2);
  });
});

describe('failed responses', () => {
  test.each([
    [
      JSON.stringify({
        elements: [createElement('node', 1, HOSPITAL)],
        remark: 'runtime error: out of memory',
      }),
      /out of memory/,
    ],
    [
      '<p><strong>Error</strong>: line 2: parse error</p>',
      /line 2: parse error/,
    ],
    ['{"elements":[{"type":"no', /not valid JSON/],
    ['{}', /no "elements"/],
    [
      JSON.stringify({ elements: [{ type: 'way', id: 1, tags: HOSPITAL }] }),
      /no coordinates/,
    ],
  ])('%s throws with the cause', (text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });

  test('arbitrary tag values still give a named resource', () => {
    const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(
        fc.record({ name: value, phone: value, opening_hours: value }),
        tags => {
          expect(parseTags({ ...tags, ...HOSPITAL }).name).toMatch(/\S/);
        },
      ),
    );
  });
});
