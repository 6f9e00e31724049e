import { uniqBy } from 'es-toolkit';

export interface PhoneNumber {
  /** As written, for display. */
  text: string;
  /** Digits after an optional "+". */
  dialString: string;
}

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
const MAX_AREA_PREFIX_DIGIT_COUNT = 8;

const LIST_SEPARATOR = /[;,|\r\n]| (?:or|and|o|y|ou|oder) | (?=\(?\+)/i;
const FAX_NUMBER = /\bfax[.: ]*[(+]*\d[\d ()./-]+/gi;
// In "410 555 0100, 01" the suffix is an alternative ending, not a short code.
const ALTERNATIVE_ENDINGS = /(\d[\d ()-]{6,})(?:, ?\d{1,4}(?= ?(?:[,;]|$)))+/g;
const LEADING_LABEL = /^(?:tel|phone|mobile)[.: ]*/i;
const TRAILING_NOTE = /(?:(?:ext\.?|extension|x) ?\d+|\((?!fax)[a-z ]+\))$/i;
const SHORT_CODE = /^\d(?: ?\d){1,5}$/;
const FULL_NUMBER = /^\(?\+?[\d ()./-]+$/;
const NON_NUMBER_PATTERNS = [
  /^(?:[01]?\d)\.?[03]0 ?- ?(?:[01]?\d|2[0-4])\.?[03]0(?: |$)/, // Opening hours.
  /^(?:19|20)\d\d-[01]\d-[0-3]\d$/, // An ISO date.
  /^\+?(\d)(?:\D*\1)+$/, // One repeated digit.
];

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** In "+57 4 2637000 - 2635424" the second number shares the codes of the first. */
function applySharedPrefix(numbers: string[]): string[] {
  const [, prefix = '', localNumber = ''] =
    /^(.+ )(\d+)$/.exec(numbers[0] ?? '') ?? [];
  return numbers.map(number =>
    number.length === localNumber.length ? prefix + number : number,
  );
}

/** A slash, dash or space separates either two numbers or the groups of one. */
function splitAtAmbiguousSeparator(text: string): string[] {
  for (const separator of ['/', ' - ', '-', ' ']) {
    const parts = text.split(separator);
    if (
      parts.length > 1 &&
      parts.every(part => countDigits(part) >= MIN_DIGIT_COUNT)
    ) {
      return applySharedPrefix(parts.map(part => part.trim()));
    }
  }
  // In "410 555 0100/01" the suffix is an alternative ending, not more digits.
  const [beforeSlash = ''] = text.split('/');
  return [
    countDigits(beforeSlash) > MAX_AREA_PREFIX_DIGIT_COUNT ? beforeSlash : text,
  ];
}

function cleanNumber(text: string): string {
  return text
    .trim()
    .replace(LEADING_LABEL, '')
    .replace(TRAILING_NOTE, '')
    .replace(/^(\d{1,3})\+/, '+$1')
    .replace(/^(\+\d{1,3}) ?\(0\) ?/, '$1 ')
    .replace(/[ ./-]+$/, '');
}

function isDialable(text: string): boolean {
  const digitCount = countDigits(text);
  return (
    SHORT_CODE.test(text) ||
    (FULL_NUMBER.test(text) &&
      digitCount >= MIN_DIGIT_COUNT &&
      digitCount <= MAX_DIGIT_COUNT &&
      !NON_NUMBER_PATTERNS.some(pattern => pattern.test(text)))
  );
}

/**
 * Extracts the distinct dialable numbers from free text. Numbering plans are not
 * checked, because that would reject short codes and local numbers.
 */
export function parsePhoneNumbers(freeText = ''): PhoneNumber[] {
  const numbers = freeText
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[ \t]+/g, ' ')
    .replace(FAX_NUMBER, ';')
    .replace(ALTERNATIVE_ENDINGS, '$1')
    .split(LIST_SEPARATOR)
    .flatMap(part => splitAtAmbiguousSeparator(part.trim()))
    .map(cleanNumber)
    .filter(isDialable)
    .map(text => ({ text, dialString: text.replace(/[^\d+]/g, '') }));
  return uniqBy(numbers, number => number.dialString);
}
