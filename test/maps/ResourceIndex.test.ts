import { sumBy } from 'es-toolkit';
import { systemClock } from '../../src/device/clock';
import { containsPosition } from '../../src/models/mapRegion';
import { ResourceIndex } from '../../src/services/resources/ResourceIndex';
import {
  createResources,
  findNearestByScan,
  RESOURCE_CENTER,
} from '../../tools/bench/maps/syntheticResources';

const RESOURCES = createResources(2000);
const BBOX = [-76.65, 39.25, -76.5, 39.35];

function buildIndex(resources = RESOURCES) {
  return ResourceIndex.buildIndex(resources, systemClock);
}

test('the nearest resources equal those of a full scan', async () => {
  const index = await buildIndex();
  for (const origin of [
    RESOURCE_CENTER,
    RESOURCES[7],
    { lat: -41, lon: 174 },
  ]) {
    expect(index.findNearest(origin, { limit: 3 })).toEqual(
      findNearestByScan(RESOURCES, origin, 3),
    );
  }
});

test('a filter returns the nearest of its category', async () => {
  const hospitals = RESOURCES.filter(({ category }) => category === 'hospital');

  expect(
    (await buildIndex()).findNearest(RESOURCE_CENTER, {
      limit: 5,
      categories: ['hospital'],
    }),
  ).toEqual(findNearestByScan(hospitals, RESOURCE_CENTER, 5));
});

test.each([
  ['  SAN jose ', 'Farmacia San José'],
  ['jos farm', 'Farmacia San José'],
  ["o'malleys", 'O’Malley’s'],
  ['薬局', 'さくら薬局'],
  ['АПТЕКА', 'Аптека 5'],
])('searching "%s" finds %s', async (query, expectedName) => {
  const names = ['Farmacia San José', 'O’Malley’s', 'さくら薬局', 'Аптека 5'];
  const index = await buildIndex(
    names.map((name, nameIndex) => ({ ...RESOURCES[nameIndex], name })),
  );

  expect(index.findNearest(RESOURCE_CENTER, { limit: 9, query })).toMatchObject(
    [{ resource: { name: expectedName } }],
  );
});

test('dense pins cluster without losing a resource', async () => {
  const pins = (await buildIndex()).findPins(BBOX, 11);
  const visibleCount = RESOURCES.filter(resource =>
    containsPosition(BBOX, resource),
  ).length;

  expect(sumBy(pins, pin => pin.resourceCount)).toBe(visibleCount);
  expect(pins.length).toBeLessThan(visibleCount / 10);
});

test('nothing clusters at the highest zooms', async () => {
  const index = await buildIndex([
    RESOURCES[0],
    { ...RESOURCES[0], id: 'node/other' },
  ]);

  expect(index.findPins([-180, -85, 180, 85], 18)).toHaveLength(2);
});

test.each(['1999', 'hospital 19', '1998 1999', 'absent'])(
  'searching "%s" gives the same result after prepareSearch',
  async query => {
    const index = await buildIndex();
    const expectedResults = index.findNearest(RESOURCE_CENTER, {
      limit: 9,
      query,
    });
    await index.prepareSearch(systemClock);

    expect(index.findNearest(RESOURCE_CENTER, { limit: 9, query })).toEqual(
      expectedResults,
    );
  },
);
