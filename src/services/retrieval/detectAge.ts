import { AGE_GROUPS, type AgeGroup } from '../../models/guide';

export interface DetectedAge {
  group: AgeGroup;
  /** False when the words fit other ages too, as "my son" does. */
  isCertain: boolean;
}

/** The word by which the guides name each age group. */
export const AGE_WORDS = { infant: 'baby', child: 'child', adult: 'adult' };

const PUBERTY_YEARS = 13;
const NUMBER_WORDS = [
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty',
  'cero un dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis diecisiete dieciocho diecinueve veinte',
].map(words => words.split(' '));
const TENS = '(?:twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)';
const SMALL_NUMBER = `(?:${NUMBER_WORDS.flat().join('|')})`;
const NUMBER = `(\\d{1,3}|${TENS}(?: ${SMALL_NUMBER})?|${SMALL_NUMBER}|an?|una|few)(?: and a half)?`;
const UNIT =
  '(days?|dias?|weeks?|wks?|semanas?|months?|mths?|mos?|mes|meses|years?|yrs?|anos?)';
const PERSON =
  '(?:baby|infant|newborn|son|daughter|child|kid|toddler|boy|girl|grandson|granddaughter|niece|nephew|brother|sister|he|she|who)';
const SPANISH_PERSON = '(?:bebe|hij[oa]|nin[oa]|nen[ea]|niet[oa])';
const APPROXIMATELY =
  '(?:(?:only|just|about|around|like|maybe|barely|almost|nearly) ){0,2}';
const NOT_AN_AGE =
  '(?! (?:pregnant|along|gone|early|late|overdue|ago|into|from|away|de embarazo|con|sin)\\b)';
// "She is 39 weeks and has to push".
const NOT_A_PREGNANCY =
  '(?!\\d+ weeks.*\\b(?:to push|labou?r|contractions?|waters? broke)\\b)';
const NOT_A_MEASURE =
  '(?! ?(?:\\d|degrees?|[cf]|kg|kilos?|lbs?|pounds?|feet|foot|met(?:re|er)s?|miles?|min(?:ute)?s?|hours?|days?|weeks?|months?|floors?|percent|of)\\b)';

/** Each captures a number and, unless it is in years, a unit. */
const AGE_PATTERNS = [
  `${NUMBER} ?${UNIT} (?:olds?|of age|de edad|de nacid[oa])`,
  `${NUMBER} ?(?:yo|y o)`,
  `(\\d{1,2}) ?(mo|m o)`,
  `^(\\d{1,2}) ?(months?|meses)\\b(?! (?:of|after|since|without))${NOT_AN_AGE}`,
  `(?<!\\b(?:for|in|after|last|past|every|than|about|over|been|to|of|hace|por) )(\\d{1,2}) ?(months?|meses)$`,
  `${NUMBER} ?${UNIT}(?= (?:baby|infant|child|boy|girl)\\b)`,
  `(?<=\\b(?:${PERSON} (?:is |s |aged? |of |turned )?|s?hes )${APPROXIMATELY})${NOT_A_PREGNANCY}${NUMBER} ?${UNIT}\\b${NOT_AN_AGE}`,
  `(?<=\\b(?:${PERSON} (?:is|s|turned)|s?hes|aged?) ${APPROXIMATELY})(\\d{1,2}|${SMALL_NUMBER})\\b${NOT_A_MEASURE}`,
  `(?<=\\b(?:${SPANISH_PERSON} de|tiene) )${NUMBER} ${UNIT}\\b${NOT_AN_AGE}`,
].map(pattern => new RegExp(`\\b${pattern}\\b`, 'g'));

const UNDER_ONE_PATTERN =
  /\b(?:under|less than|younger than|half|not yet|almost|nearly|menor de|menos de) (?:the age of |age )?(?:(?:1|one|a|un) (?:year|yr|ano)(?: old)?|(?:12|twelve) months(?: old)?|(?:1|one)s?$)/g;
const NOT_A_PERSON_PATTERN =
  /\bbaby (?:aspirin|oil|wipes?|sitter|powder)\b|\b(?:girl|boy) friend\b|\b(?:cuales|que) son\b/g;
const OTHER_BABY_PATTERN =
  /(?<!(?:toddler|child|teenager|adult) )\b(?:baby|bebe|newborn|infant)\b(?! (?:(?:boy|girl|who|s?he|is|s|de|tiene|aged?|turned|only|just|about) )*(?:toddler|child|teenager|adult|tooth|teeth|aspirin))/;
const BABY_TOOTH_PATTERN = /\bbaby (?:tooth|teeth)\b/;
const FEEDING_PATTERN = /\b(?:breast ?fe\w+|breast milk|formula|nursing)\b/;
const WORD_PATTERNS: Record<AgeGroup, RegExp> = {
  infant:
    /\b(?:bab(?:y|ys|ies)|infants?|new ?borns?|neonat\w+|preemie|bub|bebes?|bebit[oa]|lactante|recien nacid[oa]|crib|bassinet|cuna)\b/,
  child:
    /\b(?:childs?|children|kids?|kiddo|toddlers?|preschoolers?|kindergart\w+ers?|(?:first|second|third|fourth|fifth|sixth) graders?|p(?:a)?ediatric|little (?:boy|girl)|nin[oa]s?)\b/,
  adult:
    /\b(?:adult[os]?|grown ?up|m[ae]n|wom[ae]n|husband|wife|dad|father|m[ou]m|mother|grand(?:ma|pa|d?ad|mother|father)|granny|gran|nana?|daddy|hubby|spouse|uncle|aunt|teen(?:ager)?s?|guy|lady|elderly|(?:boy|girl)friend|co ?worker|pregnant|espos[oa]|marido|papa|mama|[pm]adre|abuel[oa]|hombre|mujer)\b/,
};
const OFFSPRING_PATTERN =
  /\b(?:(?:grand)?(?:son|daughter)s?|boy|girl|niece|nephew|little one|hij[oa]s?|nen[ea]|niet[oa])\b/;

function parseNumber(text: string): number {
  if (/^\d/.test(text)) {
    return Number(text);
  }
  if (new RegExp(`^${TENS}`).test(text)) {
    return 20;
  }
  return Math.max(1, ...NUMBER_WORDS.map(words => words.indexOf(text)));
}

function getUnitsPerYear(unit: string): number {
  if (unit.startsWith('d')) {
    return 365;
  }
  if (/^[ws]/.test(unit)) {
    return 52;
  }
  return unit.startsWith('m') ? 12 : 1;
}

function classifyAge(years: number): AgeGroup {
  if (years < 1) {
    return 'infant';
  }
  return years < PUBERTY_YEARS ? 'child' : 'adult';
}

/** Guides set apart under-sixes, who have baby teeth, and under-sixteens, who take children's doses. */
function describeAge(years: number): string {
  if (years >= 1 && years < 6) {
    return 'toddler';
  }
  if (years >= PUBERTY_YEARS && years < 16) {
    return 'teenager';
  }
  return AGE_WORDS[classifyAge(years)];
}

/** With several people the youngest counts, so that a baby never gets adult steps. */
function selectYoungest(groups: AgeGroup[]): DetectedAge | null {
  const [group, ...others] = AGE_GROUPS.filter(age => groups.includes(age));
  return group ? { group, isCertain: others.length === 0 } : null;
}

function detectAgeFromWords(text: string): DetectedAge | null {
  if (BABY_TOOTH_PATTERN.test(text)) {
    return { group: 'child', isCertain: true };
  }
  const personText = text.replace(NOT_A_PERSON_PATTERN, '');
  const age = selectYoungest(
    AGE_GROUPS.filter(group => WORD_PATTERNS[group].test(personText)),
  );
  if (age && age.group !== 'adult') {
    return age;
  }
  if (OFFSPRING_PATTERN.test(personText) && !/\b(adult|teen)/.test(text)) {
    return { group: 'child', isCertain: false };
  }
  // A mother who asks about feeding may mean herself or her baby.
  return FEEDING_PATTERN.test(text) ? null : age;
}

/**
 * `text` is space-separated output of `splitWords`. In the returned text each stated age
 * is replaced by the word that guides use for it. A stated age outranks a word: "my baby is 3".
 */
export function detectAge(text: string) {
  const groups: AgeGroup[] = [];
  const recordAge = (years: number) => {
    groups.push(classifyAge(years));
    return describeAge(years);
  };
  const rewrittenText = AGE_PATTERNS.reduce(
    (current, pattern) =>
      current.replace(pattern, (_match, count: string, unit: unknown) =>
        recordAge(
          parseNumber(count) /
            (typeof unit === 'string' ? getUnitsPerYear(unit) : 1),
        ),
      ),
    text.replace(UNDER_ONE_PATTERN, () => recordAge(0)),
  );
  // "My 5 year old dropped the baby" names two people.
  if (groups.length > 0 && OTHER_BABY_PATTERN.test(rewrittenText)) {
    groups.push('infant');
  }
  return {
    text: rewrittenText,
    age: selectYoungest(groups) ?? detectAgeFromWords(text),
  };
}
