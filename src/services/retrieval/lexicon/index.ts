import { once } from 'es-toolkit';
import { splitWords, stemWord } from '../tokenize';
import { BROADER_TERMS } from './broaderTerms';
import { SPANISH_SYNONYMS } from './spanish';
import { SYNONYMS } from './synonyms';
import {
  AMBIGUOUS_WORDS,
  BODY_WORDS,
  CARE_WORDS,
  EMERGENCY_WORDS,
  FILLER_WORDS,
  GENERIC_WORDS,
  HARM_WORDS,
  OFF_TOPIC_WORDS,
  STOP_WORDS,
} from './wordClasses';

export interface RewriteRule {
  stems: string[];
  terms: string[];
}

/** The lists that affect what the index stores. */
export const INDEXING_LISTS = [
  FILLER_WORDS,
  STOP_WORDS,
  GENERIC_WORDS,
  SYNONYMS,
  BROADER_TERMS,
  SPANISH_SYNONYMS,
];

function parseStems(text: string): string[] {
  return splitWords(text).map(stemWord);
}

function parseRules(text: string, fillerWords: Set<string>): RewriteRule[] {
  return text
    .trim()
    .split('\n')
    .flatMap(line => {
      const [replacement = '', variants = ''] = line.split(': ');
      const terms = parseStems(replacement);
      return variants.split(', ').map(variant => ({
        stems: variant
          .split(' ')
          .filter(word => !fillerWords.has(word))
          .map(stemWord),
        terms,
      }));
    });
}

function groupRules(fillerWords: Set<string>): Map<string, RewriteRule[]> {
  const rules = [
    ...parseRules(SYNONYMS, fillerWords),
    ...parseRules(SPANISH_SYNONYMS, fillerWords),
    ...parseRules(BROADER_TERMS, fillerWords).map(({ stems, terms }) => ({
      stems,
      terms: [stems.join(''), ...terms],
    })),
  ].sort((first, second) => second.stems.length - first.stems.length);
  const rulesByFirstStem = new Map<string, RewriteRule[]>();
  for (const rule of rules) {
    const firstStem = rule.stems[0] ?? '';
    const group = rulesByFirstStem.get(firstStem) ?? [];
    group.push(rule);
    rulesByFirstStem.set(firstStem, group);
  }
  return rulesByFirstStem;
}

/** Parsed on first use, so that it costs nothing at start-up. */
export const getLexicon = once(() => {
  const fillerWords = new Set(splitWords(FILLER_WORDS));
  return {
    fillerWords,
    /** Each group is ordered longest first. */
    rulesByFirstStem: groupRules(fillerWords),
    stopTerms: new Set(parseStems(STOP_WORDS)),
    genericTerms: new Set(parseStems(GENERIC_WORDS)),
    ambiguousTerms: new Set(parseStems(AMBIGUOUS_WORDS)),
    emergencyTerms: new Set(parseStems(EMERGENCY_WORDS)),
    careTerms: new Set(parseStems(CARE_WORDS)),
    harmTerms: new Set(parseStems(HARM_WORDS)),
    bodyTerms: new Set(parseStems(BODY_WORDS)),
    offTopicTerms: new Set(parseStems(OFF_TOPIC_WORDS)),
  };
});
