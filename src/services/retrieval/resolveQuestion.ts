import type { RetrievalOptions } from '../../models/retrieval';
import { analyzeQuestion, type Query } from './analyzeQuestion';
import { AGE_WORDS } from './detectAge';
import { inheritPatient, isFollowUp } from './detectFollowUp';
import { applyAge, mergeQueries } from './mergeQueries';
import type { SearchIndex } from './SearchIndex';

/** A line break that no keyboard types. Separates the topic, its latest follow-up and the age in force. */
const CONTEXT_SEPARATOR = '\u2028';

export interface ResolvedQuestion {
  query: Query;
  /** Resolves to the same query with no `previousQuestion`. */
  text: string;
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
