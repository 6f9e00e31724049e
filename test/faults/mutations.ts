import { set } from 'es-toolkit/compat';
import fc from 'fast-check';

const EDGE_TEXTS = [
  '',
  ' ',
  '-1',
  '1e999',
  'NaN',
  '__proto__',
  'constructor',
  'tel:911',
  '&#x110000;',
  '<',
  '<!--',
];

export const arbitraryText = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS),
  fc.string(),
  fc.string({ unit: 'binary', size: 'medium' }),
);

function listPaths(value, path = []) {
  return value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, child]) => [
        [...path, key],
        ...listPaths(child, [...path, key]),
      ])
    : [];
}

/** `json` with one value, at any depth, replaced or removed. */
export function mutateJson(json) {
  return fc
    .tuple(
      fc.constantFrom(...listPaths(JSON.parse(json))),
      fc.oneof(fc.jsonValue(), arbitraryText, fc.constant(undefined)),
    )
    .map(([path, value]) => JSON.stringify(set(JSON.parse(json), path, value)));
}

/** `xml` with one tag or one text node replaced. */
export function mutateXml(xml) {
  const tokens = xml.match(/<[^>]*>|[^<]+/g);
  return fc
    .tuple(fc.nat(tokens.length - 1), arbitraryText)
    .map(([index, text]) => tokens.with(index, text).join(''));
}

export function truncateText(text) {
  return fc.nat(text.length - 1).map(length => text.slice(0, length));
}
