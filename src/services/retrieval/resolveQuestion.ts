import type { RetrievalOptions } from '../../models/retrieval';
import { analyzeQuestion, type Query } from './analyzeQuestion';
import { AGE_WORDS } from './detectAge';
import { isAnsweredBy } from './isAnsweredBy';
import { getLexicon } from './lexicon';
import {
  CONTINUATION_PATTERN,
  ELLIPSIS_PATTERN,
} from './lexicon/questionForms';
import {
  applyAge,
  findUpdatedTriageTargets,
  mergeQueries,
} from './mergeQueries';
import { rankChunks } from './rankChunks';
import type { SearchIndex } from './SearchIndex';

/** A line break that no keyboard types. Separates the topic, its latest follow-up and the age in force. */
const CONTEXT_SEPARATOR = '\u2028';
const PRONOUN_PATTERN = /\b(?<!\b(?:is|does) )it\b/;
const NEW_PERSON_PATTERN =
  /^(?:i|im)\b(?!.* (?:s?hes?|him|his|her|they|them)\b)|\b(?:my(?! god)|mi|myself|someone|somebody|alguien)\b/;

export interface ResolvedQuestion {
  query: Query;
  /** Resolves to the same query with no `previousQuestion`. */
  text: string;
}

function findAnsweringGuide(index: SearchIndex, query: Query) {
  const [chunk] = rankChunks(index, query);
  return chunk && isAnsweredBy(index, query, chunk) ? chunk.guide : undefined;
}

function isSamePatient({ age, text }: Query): boolean {
  return !age && !NEW_PERSON_PATTERN.test(text);
}

function isFollowUp(index: SearchIndex, query: Query, previous: Query) {
  const guide = findAnsweringGuide(index, previous);
  if (!guide) {
    return false;
  }
  if (
    isSamePatient(query) &&
    findUpdatedTriageTargets(previous, query).length > 0
  ) {
    return true;
  }
  const { genericTerms } = getLexicon();
  const contentTerms = query.terms.filter(term => !genericTerms.has(term));
  const isContinuation = CONTINUATION_PATTERN.test(query.text);
  if (contentTerms.length === 0) {
    return (
      isContinuation ||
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
  const refersBack = query.isSpecific && PRONOUN_PATTERN.test(query.text);
  return refersBack || !findAnsweringGuide(index, query);
}

function parseContext(index: SearchIndex, text: string) {
  const [topicText = '', followUpText, ageText] = text.split(CONTEXT_SEPARATOR);
  const topic = analyzeQuestion(index, topicText);
  const query = followUpText
    ? mergeQueries(topic, analyzeQuestion(index, followUpText))
    : topic;
  const age = ageText ? analyzeQuestion(index, ageText).age : null;
  return {
    topicText,
    followUpText,
    query: applyAge(query, age && { ...age, isCertain: false }),
  };
}

function formatContext(
  query: Query,
  topicText: string,
  followUpText = '',
): ResolvedQuestion {
  const ageText = query.age ? AGE_WORDS[query.age.group] : '';
  return {
    query,
    text: [topicText, followUpText, ageText].join(CONTEXT_SEPARATOR).trimEnd(),
  };
}

/** A new topic about the same patient keeps the patient: "my baby is choking", "she stopped breathing". */
function inheritPatient(index: SearchIndex, query: Query, previous: Query) {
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
  return findAnsweringGuide(index, inherited) ? inherited : query;
}

export function resolveQuestion(
  index: SearchIndex,
  question: string,
  { previousQuestion, ageGroup }: RetrievalOptions,
): ResolvedQuestion {
  const { query, topicText, followUpText } = parseContext(index, question);
  const chosenAge = ageGroup ? { group: ageGroup, isCertain: true } : null;
  if (!previousQuestion) {
    return formatContext(applyAge(query, chosenAge), topicText, followUpText);
  }
  const previous = parseContext(index, previousQuestion);
  if (isFollowUp(index, query, previous.query)) {
    const merged = applyAge(mergeQueries(previous.query, query), chosenAge);
    return formatContext(merged, previous.topicText, question);
  }
  const inherited = inheritPatient(index, query, previous.query);
  return formatContext(applyAge(inherited, chosenAge), question);
}
