import { deburr, uniq } from 'es-toolkit';
import { t } from '.';
import {
  hasProfileContent,
  PROFILE_FIELDS,
  type Profile,
  type ProfileField,
} from '../models/profile';
import {
  COLUMN_COUNT,
  createPlainPage,
  LINE_COUNT,
  type ScreenPage,
} from '../models/stickScreen';
import { stickDisplay } from './en/stickDisplay';
import { formatBloodType } from './formatBloodType';

/** A field that overflows with fewer lines left moves to the next page instead of splitting. */
const MIN_SPLIT_LINE_COUNT = 3;
const UNDRAWABLE_RUN = /[^\x20-\x7e\xa1-\xff]+/g;
// Not NFKC, which would turn the dose "1½" into "11/2".
const SUBSTITUTIONS: [RegExp, string][] = [
  [/[,;]?\n/g, '; '],
  [/[\p{Cf}\ufe0f]/gu, ''],
  [/[‘’]/g, "'"],
  [/[“”„]/g, '"'],
  [/[\u2010-\u2015\u2212•]/g, '-'],
  [/…/g, '...'],
  // The font's micro sign resembles an M, which would multiply a dose by 1,000.
  [/[\xb5\u03bc]g/g, 'mcg'],
  [/\xb5/g, 'micro'],
  [/ ?¼/g, ' 1/4'],
  [/ ?½/g, ' 1/2'],
  [/ ?¾/g, ' 3/4'],
];

interface FieldLine {
  field: ProfileField;
  text: string;
}

function substituteCharacters(text: string): string {
  return SUBSTITUTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).replace(UNDRAWABLE_RUN, run =>
    Array.from(run, character => {
      const baseLetter = deburr(character);
      return /^[a-z]+$/i.test(baseLetter) ? baseLetter : character;
    }).join(''),
  );
}

/** The distinct runs of `text` that the stick replaces with a placeholder. */
export function findUndrawableText(text: string): string[] {
  return uniq(substituteCharacters(text).match(UNDRAWABLE_RUN) ?? []);
}

/** Breaks at spaces, and inside a word only when it is longer than a line. */
function wrapText(text: string, maxLineCount: number) {
  const lines: string[] = [];
  let remainder = text;
  while (remainder && lines.length < maxLineCount) {
    const spaceIndex = remainder.lastIndexOf(' ', COLUMN_COUNT);
    const breakIndex =
      remainder.length > COLUMN_COUNT && spaceIndex > 0
        ? spaceIndex
        : COLUMN_COUNT;
    lines.push(remainder.slice(0, breakIndex));
    remainder = remainder.slice(breakIndex).trimStart();
  }
  return { lines, remainder };
}

/** Every page repeats the label, so an allergy cannot be read as a medication. */
function appendField(
  pages: FieldLine[][],
  field: ProfileField,
  value: string,
): void {
  const label = t(`stick.page.labels.${field}`);
  const page = pages.at(-1)!;
  const freeLineCount = LINE_COUNT - page.length;
  const appendLines = (lines: string[]) =>
    page.push(...lines.map(text => ({ field, text })));

  const complete = wrapText(`${label}: ${value}`, freeLineCount);
  if (!complete.remainder) {
    appendLines(complete.lines);
    return;
  }
  pages.push([]);
  if (freeLineCount < MIN_SPLIT_LINE_COUNT) {
    appendField(pages, field, value);
    return;
  }
  const partial = wrapText(`${label}: ${value}`, freeLineCount - 1);
  appendLines([...partial.lines, t('stick.page.continues')]);
  appendField(pages, field, partial.remainder);
}

function createPage(lines: FieldLine[]): ScreenPage {
  const fields = lines.map(({ field }) => field);
  return {
    text: lines.map(({ text }) => text).join('\n'),
    highlightStart: Math.max(0, fields.indexOf('allergies')),
    highlightEnd: fields.lastIndexOf('allergies') + 1,
  };
}

/** The whole profile on as many of the stick's pages as it needs. Nothing is truncated. */
export function formatStickPages(profile: Profile): ScreenPage[] {
  if (!hasProfileContent(profile)) {
    return [createPlainPage(stickDisplay.noProfile)];
  }
  const texts = {
    ...profile,
    bloodType: profile.bloodType ? formatBloodType(profile.bloodType) : '',
  };
  const pages: FieldLine[][] = [[]];
  for (const field of PROFILE_FIELDS) {
    const value = substituteCharacters(texts[field])
      .replace(UNDRAWABLE_RUN, t('stick.page.placeholder'))
      .replace(/ +/g, ' ')
      .trim();
    appendField(pages, field, value || t('stick.page.notRecorded'));
  }
  return pages.map(createPage);
}
