import { buildConfigSchema } from '../../src/models/buildConfig';

function parseTileUrl(url) {
  return buildConfigSchema.safeParse({ tiles: { url, attribution: 'Survey' } })
    .data?.tiles.url;
}

test('a tile address keeps its placeholders, in any order', () => {
  expect(parseTileUrl('https://tiles.example/{z}/{y}/{x}')).toBe(
    'https://tiles.example/{z}/{y}/{x}',
  );
});

test.each([
  'http://tiles.example/{z}/{x}/{y}',
  'https://tiles.example/{z}/{x}',
  'https://tiles.example/{s}/{z}/{x}/{y}',
])('%s is refused', url => {
  expect(parseTileUrl(url)).toBeUndefined();
});
