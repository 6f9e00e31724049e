import { union } from 'es-toolkit';
import type { RetrievalOptions } from '../../models/retrieval';
import type { IndexedGuide } from './analyzeGuide';
import { analyzeQuestion, type Query } from './analyzeQuestion';
import { AGE_WORDS, type DetectedAge } from './detectAge';
import { splitFeature } from './extractTerms';
import { getLexicon } from './lexicon';
import { CONTINUATION_PATTERN } from './lexicon/questionForms';
import { rankChunks } from './rankChunks';
import type { SearchIndex } from './SearchIndex';
import { isAnsweredBy } from './selectAnswer';
import { stemWord } from './tokenize';

/** A line break that no keyboard types. Separates the topic, its latest follow-up and the age in force. */
const CONTEXT_SEPARATOR = '\u2028';
const SAME_PERSON_PATTERN = /\b(?:s?hes?|him|his|her|they|them|ahora)\b/;
const SAME_TOPIC_PATTERN = /\b(?:it|that|s?hes?|him|her|they|them)\b/;
const NEW_PERSON_PATTERN =
  /^(?:i|im)\b|\b(?:my|mi|me|myself|someone|somebody|alguien)\b/;

export interface ResolvedQuestion {
  query: Query;
  /** Resolves to the same query with no `previousQuestion`. */
  text: string;
}

function findAnsweringGuide(index: SearchIndex, query: Query) {
  const guide = rankChunks(index, query)[0]?.guide;
  return guide && isAnsweredBy(index, query, guide) ? guide : undefined;
}

/** Also replaces the age words, so that "baby" no longer draws an adult's question to a baby's guide. */
function applyAge(query: Query, age: DetectedAge | null): Query {
  if (!age) {
    return query;
  }
  const ageTerm = stemWord(AGE_WORDS[age.group]);
  const otherAgeTerms = Object.values(AGE_WORDS)
    .map(stemWord)
    .filter(term => term !== ageTerm);
  const replaceAgeTerms = (features: string[]) =>
    union(features, [ageTerm]).filter(feature =>
      splitFeature(feature).every(term => !otherAgeTerms.includes(term)),
    );
  return {
    ...query,
    age,
    terms: replaceAgeTerms(query.terms),
    guideFeatures: replaceAgeTerms(query.guideFeatures),
    sectionFeatures: replaceAgeTerms(query.sectionFeatures),
  };
}

/** The topic chooses the guide; the follow-up chooses the section, unless it only changes the age. */
function mergeQueries(topic: Query, followUp: Query): Query {
  const isAgeOnly = followUp.age !== null && followUp.terms.length <= 1;
  const merged = {
    ...(isAgeOnly ? topic : followUp),
    terms: union(topic.terms, followUp.terms),
    guideFeatures: topic.guideFeatures,
    role: followUp.role ?? topic.role,
    isAboutAnimal: topic.isAboutAnimal || followUp.isAboutAnimal,
    triageTargets: topic.triageTargets,
  };
  return applyAge(merged, followUp.age ?? topic.age);
}

function isFollowUp(index: SearchIndex, query: Query, guide: IndexedGuide) {
  const { genericTerms } = getLexicon();
  const contentTerms = query.terms.filter(term => !genericTerms.has(term));
  const isContinuation = CONTINUATION_PATTERN.test(query.text);
  if (contentTerms.length === 0) {
    return (
      isContinuation ||
      query.age !== null ||
      query.intendedSectionIds.length > 0 ||
      /^(?:how (?:long|much|many|often|hard|fast|far)|what (?:now|next|else|(?:do|should) i do))\b/.test(
        query.text,
      )
    );
  }
  if (
    query.triageTargets.length > 0 ||
    contentTerms.some(term => index.getStrength(guide, term) === 0)
  ) {
    return false;
  }
  const ownGuide = findAnsweringGuide(index, query);
  const refersBack = isContinuation || SAME_TOPIC_PATTERN.test(query.text);
  return (
    !ownGuide ||
    (refersBack && query.isSpecific && !/^what (?:if|about)/.test(query.text))
  );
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
  if (query.age || NEW_PERSON_PATTERN.test(query.text)) {
    return query;
  }
  const inherited = applyAge(
    query,
    previous.age && { ...previous.age, isCertain: false },
  );
  if (SAME_PERSON_PATTERN.test(query.text)) {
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
  const previousGuide = findAnsweringGuide(index, previous.query);
  if (previousGuide && isFollowUp(index, query, previousGuide)) {
    const merged = applyAge(mergeQueries(previous.query, query), chosenAge);
    return formatContext(merged, previous.topicText, question);
  }
  const inherited = inheritPatient(index, query, previous.query);
  return formatContext(applyAge(inherited, chosenAge), question);
}
