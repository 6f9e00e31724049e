import { clamp, isEqual, uniq } from 'es-toolkit';
import { correctSpelling } from './correctSpelling';
import { detectAge, type DetectedAge } from './detectAge';
import { detectRoles, isAboutAnimal, type Role } from './detectSubject';
import {
  extractPairs,
  extractTerms,
  getTopicFeature,
  splitFeature,
} from './extractTerms';
import { getLexicon } from './lexicon';
import {
  ACTION_REQUEST_PATTERN,
  QUESTION_PATTERN,
  SECTION_INTENTS,
} from './lexicon/questionForms';
import { TRIAGE_RULES, UNKNOWN_BREATHING_TARGETS } from './lexicon/triageRules';
import type { SearchIndex } from './SearchIndex';
import { splitWords, stemWord } from './tokenize';

export interface Query {
  /** The question as space-separated, spelling-corrected words. */
  text: string;
  terms: string[];
  pairs: string[];
  guideFeatures: string[];
  sectionFeatures: string[];
  age: DetectedAge | null;
  roles: Role[];
  isAboutAnimal: boolean;
  /** False for a description of what is happening, or a request for the steps. */
  isSpecific: boolean;
  /** From 0 for a terse search to 1 for long speech, in which many words are incidental. */
  verbosity: number;
  /** Standard sections that the wording asks for, most specific first. */
  intendedSectionIds: string[];
  /** See `TriageRule.targets`. Empty when no rule applies. */
  triageTargets: string[];
}

/** The word counts at which `Query.verbosity` is 0 and 1. */
const TERSE_WORD_COUNT = 8;
const VERBOSE_WORD_COUNT = 20;

/** "I don't think he is breathing" and "not sure if she is breathing" count as not breathing. */
const DOUBTFUL_BREATHING_PATTERN =
  /\b(?:not|unsur)(?: (?:look|seem|think|sure|know|sign|appear|see|feel|hear|tell|believ|sound|find))* breath\b/;

export function findTriageTargets(terms: string[]): string[] {
  const contentTerms = terms.filter(
    term => !getLexicon().genericTerms.has(term),
  );
  if (isEqual(contentTerms, [stemWord('unconscious')])) {
    return UNKNOWN_BREATHING_TARGETS;
  }
  const rule = TRIAGE_RULES.find(({ conditions }) =>
    conditions.every(concepts =>
      concepts.split(' ').some(concept => terms.includes(stemWord(concept))),
    ),
  );
  return rule?.targets ?? [];
}

function findIntendedSectionIds(text: string, terms: string[]): string[] {
  const sectionIds = SECTION_INTENTS.filter(([, pattern]) =>
    pattern.test(text),
  ).map(([sectionId]) => sectionId);
  return terms.includes(stemWord('unconscious'))
    ? ['unresponsive', ...sectionIds]
    : sectionIds;
}

function measureVerbosity(text: string): number {
  const excessWordCount = text.split(' ').length - TERSE_WORD_COUNT;
  return clamp(excessWordCount / (VERBOSE_WORD_COUNT - TERSE_WORD_COUNT), 0, 1);
}

/** Stated ages are read before spelling correction, which could alter a Spanish number. */
function normalizeQuestion(index: SearchIndex, question: string) {
  // Drops decimals, which would split "1.5 years old" into an age of 5.
  const typedText = splitWords(question.replace(/(\d)[.,]\d\b/g, '$1')).join(
    ' ',
  );
  const typed = detectAge(typedText);
  const corrected = detectAge(
    correctSpelling(index, splitWords(typed.text)).join(' '),
  );
  return typed.text === typedText
    ? corrected
    : { ...corrected, age: typed.age };
}

export function analyzeQuestion(index: SearchIndex, question: string): Query {
  const { text, age } = normalizeQuestion(index, question);
  const termSequence = splitWords(
    extractTerms(splitWords(text))
      .join(' ')
      .replace(DOUBTFUL_BREATHING_PATTERN, 'apnea'),
  );
  const terms = uniq(termSequence);
  const pairs = uniq(extractPairs(termSequence));
  const features = [...terms, ...pairs, ...terms.map(getTopicFeature)];
  return {
    text,
    terms,
    pairs,
    guideFeatures: features,
    // Most sections are for adults without saying so.
    sectionFeatures: features.filter(
      feature => !splitFeature(feature).includes('adult'),
    ),
    age,
    roles: detectRoles(text),
    isAboutAnimal: isAboutAnimal(text),
    isSpecific:
      QUESTION_PATTERN.test(text) && !ACTION_REQUEST_PATTERN.test(text),
    verbosity: measureVerbosity(text),
    intendedSectionIds: findIntendedSectionIds(text, terms),
    triageTargets: findTriageTargets(terms),
  };
}
