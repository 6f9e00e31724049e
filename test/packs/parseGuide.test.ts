import fc from 'fast-check';
import { ContentError } from '../../tools/packs/ContentError';
import { parseGuide } from '../../tools/packs/parseGuide';
import { SAMPLE_GUIDE } from '../support/samplePacks';

const parseText = text => parseGuide('bowline.md', text, 'knots').guide;

test.each([
  [
    'a missing source',
    /sourceUrl.*\n/,
    '',
    'bowline.md:2: sourceUrl is missing',
  ],
  [
    'a missing date',
    /verifiedAt.*\n/,
    '',
    'bowline.md:2: verifiedAt is missing',
  ],
  [
    'an impossible date',
    '2027-01-08',
    '2027-02-30',
    'bowline.md:5: verifiedAt',
  ],
  [
    'a misspelled field',
    '\n---\n',
    '\nmedicl: true\n---\n',
    'bowline.md:6: medicl',
  ],
  [
    'a heading without an id',
    ' {#steps}',
    '',
    'bowline.md:8: expected a heading',
  ],
  [
    'a repeated section id',
    /$/,
    '## Again {#steps}\nText.',
    'bowline.md:13: duplicate section id',
  ],
])(
  'reports the file and line of %s',
  (_name, pattern, replacement, expected) => {
    expect(() => parseText(SAMPLE_GUIDE.replace(pattern, replacement))).toThrow(
      expected,
    );
  },
);

test('line endings, trailing spaces and Unicode normalization do not change a guide', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.stringMatching(/^[ \t]{0,3}$/),
      fc.constantFrom('NFC', 'NFD'),
      (lineEnding, padding, form) => {
        const text = SAMPLE_GUIDE.replaceAll(
          '\n',
          padding + lineEnding,
        ).normalize(form);
        expect(parseText(text)).toEqual(parseText(SAMPLE_GUIDE));
      },
    ),
  );
});

test('no-break spaces read as spaces', () => {
  expect(parseText(SAMPLE_GUIDE.replaceAll(' ', '\u00a0'))).toEqual(
    parseText(SAMPLE_GUIDE),
  );
});

test('a corrupted guide either parses or throws a ContentError', () => {
  fc.assert(
    fc.property(
      fc.nat(SAMPLE_GUIDE.length),
      fc.nat(20),
      fc.string(),
      (offset, deletedCount, insertion) => {
        try {
          return (
            parseText(
              SAMPLE_GUIDE.slice(0, offset) +
                insertion +
                SAMPLE_GUIDE.slice(offset + deletedCount),
            ).id === 'bowline'
          );
        } catch (error) {
          return error instanceof ContentError;
        }
      },
    ),
    { examples: [[SAMPLE_GUIDE.indexOf('Tying'), 12, '*Knots*']] },
  );
});
