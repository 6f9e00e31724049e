import type { Query } from './analyzeQuestion';
import { isAnsweredBy } from './isAnsweredBy';
import { getLexicon } from './lexicon';
import {
  CONTINUATION_PATTERN,
  ELLIPSIS_PATTERN,
  QUESTION_OPENING_PATTERN,
} from './lexicon/questionForms';
import { applyAge, findUpdatedTriageTargets } from './mergeQueries';
import { rankChunks } from './rankChunks';
import type { SearchIndex } from './SearchIndex';

const TOPIC_PRONOUN_PATTERN = /\b(?<!\b(?:is|does) )it\b/;
const PERMISSION_PATTERN =
  /^(?:(?:should|can|do) (?:i|we)|is it (?:ok|okay|safe) to) (?:use|put|apply|give|make|try)\b/;
const HOW_TO_PATTERN = /^how (?:to|do (?:i|you)) (?!give\b)/;
const NEW_PERSON_PATTERN =
  /^(?:i|im)\b(?!.* (?:s?hes?|him|his|her|they|them)\b)|^(?:the )?(?:neighbou?r|driver|passenger|friend|stranger)\b|\bi take$|\b(?:my(?! god)|mi|myself|someone|somebody|(?:a|another|other) person|alguien)\b/;
const GENDER_PATTERNS = [
  /\b(?:hes?|him|his|dad|father|husband|son|man|boy)\b/,
  /\b(?:shes?|her|m[ou]m|mother|wife|daughter|woman|girl)\b/,
];

function findAnsweringGuide(index: SearchIndex, query: Query) {
  const [chunk] = rankChunks(index, query);
  return chunk && isAnsweredBy(index, query, chunk) ? chunk.guide : undefined;
}

function listContentTerms({ terms }: Query): string[] {
  return terms.filter(term => !getLexicon().genericTerms.has(term));
}

function isSamePatient({ age, text }: Query): boolean {
  return !age && !NEW_PERSON_PATTERN.test(text);
}

/** Asks about a topic without mentioning anyone: "how to treat fainting". */
function isImpersonalQuestion({ text, roles }: Query): boolean {
  return (
    roles.length === 0 &&
    QUESTION_OPENING_PATTERN.test(text) &&
    !CONTINUATION_PATTERN.test(text)
  );
}

function hasOppositeGender(query: Query, previous: Query): boolean {
  const [genders = [], previousGenders = []] = [query, previous].map(
    ({ text }) => GENDER_PATTERNS.filter(pattern => pattern.test(text)),
  );
  return (
    genders.length === 1 &&
    previousGenders.length === 1 &&
    genders[0] !== previousGenders[0]
  );
}

/** "He is choking", then "he passed out". */
function isStateUpdate(query: Query, previous: Query): boolean {
  return (
    isSamePatient(query) &&
    !isImpersonalQuestion(query) &&
    !hasOppositeGender(query, previous) &&
    findUpdatedTriageTargets(previous, query).length > 0
  );
}

export function isFollowUp(
  index: SearchIndex,
  query: Query,
  previous: Query,
): boolean {
  const guide = findAnsweringGuide(index, previous);
  if (!guide) {
    return false;
  }
  if (isStateUpdate(query, previous)) {
    return true;
  }
  const contentTerms = listContentTerms(query);
  if (contentTerms.length === 0) {
    return (
      CONTINUATION_PATTERN.test(query.text) ||
      query.age !== null ||
      query.intendedSectionIds.length > 0 ||
      ELLIPSIS_PATTERN.test(query.text)
    );
  }
  if (
    query.triageTargets.length > 0 ||
    contentTerms.some(term => index.getStrength(guide, term) === 0)
  ) {
    return false;
  }
  const standaloneGuide = findAnsweringGuide(
    index,
    inheritPatient(index, query, previous),
  );
  const refersBack = query.isSpecific && TOPIC_PRONOUN_PATTERN.test(query.text);
  // After a snake bite, "should I use a tourniquet" must not get the steps for applying one.
  const asksAboutRemedy = PERMISSION_PATTERN.test(query.text);
  // After a head injury, "he is vomiting" is a danger sign and not a stomach bug.
  const reportsDangerSign =
    isSamePatient(query) &&
    query.roles.includes('helper') &&
    !standaloneGuide?.lifeThreatening;
  return (
    !standaloneGuide ||
    refersBack ||
    (guide.lifeThreatening && (asksAboutRemedy || reportsDangerSign))
  );
}

/** For a `query` that mentions no one. After a fever, "how to do CPR" is new, but "how much Tylenol" is not. */
function isNewEmergency(
  index: SearchIndex,
  query: Query,
  inherited: Query,
  previous: Query,
) {
  const previousGuide = findAnsweringGuide(index, previous);
  const isMentioned = listContentTerms(query).some(
    term => previousGuide && index.getStrength(previousGuide, term) > 0,
  );
  return (
    findAnsweringGuide(index, query)?.medical === false ||
    (!isMentioned &&
      (HOW_TO_PATTERN.test(query.text) ||
        !findAnsweringGuide(index, inherited)))
  );
}

/** A new topic about the same patient keeps the patient: "my baby is choking", "she stopped breathing". */
export function inheritPatient(
  index: SearchIndex,
  query: Query,
  previous: Query,
): Query {
  const inherited = applyAge(
    query,
    previous.age && { ...previous.age, isCertain: false },
  );
  // "My daughter" after "my baby".
  if (previous.age?.group === 'infant' && query.age?.isCertain === false) {
    return inherited;
  }
  if (!isSamePatient(query)) {
    return query;
  }
  if (query.roles.includes('helper')) {
    return {
      ...inherited,
      isAboutAnimal: query.isAboutAnimal || previous.isAboutAnimal,
    };
  }
  return isNewEmergency(index, query, inherited, previous) ? query : inherited;
}
