import fc from 'fast-check';
import {
  containsPosition,
  estimateRegion,
  getNearbyBounds,
  getRegionRanges,
} from '../../src/models/mapRegion';
import { getDirectionsUrl } from '../../src/models/resource';
import { listTiles } from '../../src/models/tile';
import { getViewportBounds, getZoomToInclude } from '../../src/models/viewport';
import {
  convertToRegion,
  convertToViewport,
  listOverlayTiles,
} from '../../src/native/mapGeometry';

const SAMPLE_TILES_BBOX = [-76.6081, 39.2586, -76.5288, 39.3065];
const VIEWPORT = {
  center: { lat: 39.29, lon: -76.58 },
  zoom: 14.5,
  width: 390,
  height: 600,
};

test('the estimate for the sample area equals the 281 tiles of its archive', () => {
  expect(estimateRegion(SAMPLE_TILES_BBOX, 0).tileCount).toBe(281);
});

test('listing tiles from an index equals slicing the full list', () => {
  const ranges = getRegionRanges({
    bbox: SAMPLE_TILES_BBOX,
    zoomMin: 10,
    zoomMax: 16,
  });
  const allTiles = listTiles(ranges);
  fc.assert(
    fc.property(fc.nat(300), fc.nat(70), (startIndex, limit) => {
      expect(listTiles(ranges, startIndex, limit)).toEqual(
        allTiles.slice(startIndex, startIndex + limit),
      );
    }),
  );
});

test('the nearby region is accepted and contains the position at every inhabited latitude', () => {
  const positions = fc.record({
    lat: fc.double({ min: -83, max: 83, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(positions, position => {
      const bbox = getNearbyBounds(position);
      return (
        containsPosition(bbox, position) &&
        estimateRegion(bbox, 0).refusal === null
      );
    }),
  );
});

test('getZoomToInclude brings a position into the viewport', () => {
  const position = { lat: 39.33, lon: -76.5 };
  const zoom = getZoomToInclude(VIEWPORT, position);

  expect(
    containsPosition(getViewportBounds({ ...VIEWPORT, zoom }), position),
  ).toBe(true);
});

test('a viewport keeps its zoom through a react-native-maps region', () => {
  expect(
    convertToViewport(convertToRegion(VIEWPORT), VIEWPORT).zoom,
  ).toBeCloseTo(VIEWPORT.zoom);
});

test('the overlay uses zoom 16 tiles beyond zoom 16', () => {
  expect(
    new Set(listOverlayTiles({ ...VIEWPORT, zoom: 18 }).map(tile => tile.z)),
  ).toEqual(new Set([16]));
});

test.each([
  [
    'android',
    'geo:1.000000,2.000000?q=1.000000,2.000000(A%26E%20%231%3Fq%3D0%2C0)',
  ],
  ['ios', 'maps://?daddr=1.000000,2.000000'],
])('a name cannot change the %s directions link', (platform, expectedUrl) => {
  expect(
    getDirectionsUrl({ lat: 1, lon: 2, name: 'A&E) #1?q=0,0(' }, platform),
  ).toBe(expectedUrl);
});
