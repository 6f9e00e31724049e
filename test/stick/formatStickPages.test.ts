import fc from 'fast-check';
import { stickDisplay } from '../../src/i18n/en/stickDisplay';
import {
  findUndrawableText,
  formatStickPages,
} from '../../src/i18n/formatStickPages';
import { EMPTY_PROFILE, normalizeProfileText } from '../../src/models/profile';
import { COLUMN_COUNT, LINE_COUNT } from '../../src/models/stickScreen';

const CONTINUATION_LINE = '>> MORE ON THE NEXT PAGE';
const LONG_ALLERGIES = 'amoxicillin, '.repeat(30).trim();

const createTextArbitrary = unit =>
  fc.string({ unit, maxLength: 250, size: 'max' }).map(normalizeProfileText);

/** The highlighted lines of each page that has any. */
function getAllergyLines(allergies) {
  return formatStickPages({ ...EMPTY_PROFILE, bloodType: 'A+', allergies })
    .map(page =>
      page.text.split('\n').slice(page.highlightStart, page.highlightEnd),
    )
    .filter(lines => lines.length > 0);
}

test('every page of any profile fits the display and its font', () => {
  const textArbitrary = fc.oneof(
    createTextArbitrary('binary'),
    createTextArbitrary('grapheme-ascii'),
  );
  const pagePattern = new RegExp(
    `^([\\x20-\\x7e\\xa1-\\xff]{1,${COLUMN_COUNT}}\\n){1,${LINE_COUNT}}$`,
  );
  fc.assert(
    fc.property(
      fc.record({
        bloodType: fc.constant('AB-'),
        allergies: textArbitrary,
        medications: textArbitrary,
        contactText: textArbitrary,
      }),
      profile =>
        formatStickPages(profile).every(page =>
          pagePattern.test(`${page.text}\n`),
        ),
    ),
  );
});

test('no character of the allergies is lost', () => {
  fc.assert(
    fc.property(
      createTextArbitrary('grapheme-ascii').filter(Boolean),
      allergies => {
        const shownText = getAllergyLines(allergies)
          .map(lines =>
            lines
              .join('')
              .replace('ALLERGIES:', '')
              .replace(CONTINUATION_LINE, ''),
          )
          .join('');
        expect(shownText.replaceAll(' ', '')).toBe(
          allergies.replaceAll(' ', ''),
        );
      },
    ),
  );
});

test('every page of allergies starts with their label', () => {
  const pages = getAllergyLines(LONG_ALLERGIES);

  expect(pages.length).toBeGreaterThan(1);
  pages.forEach(lines => expect(lines[0]).toMatch(/^ALLERGIES:/));
});

test('every page of allergies but the last says that more follow', () => {
  const hasMarkers = getAllergyLines(LONG_ALLERGIES).map(
    lines => lines.at(-1) === CONTINUATION_LINE,
  );

  expect(hasMarkers).toEqual([true, true, true, false]);
});

test.each([
  ['', 'not recorded'],
  ['nuts\nlatex', 'nuts; latex'],
  ['cow’s milk – mild', "cow's milk - mild"],
  ['pénicilline', 'pénicilline'],
  ['pyłki', 'pylki'],
  ['1½ or 50 \u03bcg', '1 1/2 or 50 mcg'],
  ['青霉素, nuts', '[?], nuts'],
])('%j is shown as %j', (allergies, expectedText) => {
  expect(getAllergyLines(allergies)).toEqual([[`ALLERGIES: ${expectedText}`]]);
});

test('only text without a substitute is reported as undrawable', () => {
  expect(findUndrawableText('pyłki – 青霉素, cow’s 🥜')).toEqual([
    '青霉素',
    '🥜',
  ]);
});

test('every line of the firmware’s own text fits the display', () => {
  const lines = Object.values(stickDisplay)
    .flatMap(value =>
      typeof value === 'string' ? value : Object.values(value),
    )
    .flatMap(text => text.split('\n'));

  expect(lines.filter(line => line.length > COLUMN_COUNT)).toEqual([]);
});
