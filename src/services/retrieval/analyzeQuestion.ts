import { uniq } from 'es-toolkit';
import { correctSpelling } from './correctSpelling';
import { detectAge, type DetectedAge } from './detectAge';
import { detectRole, isAboutAnimal, type Role } from './detectSubject';
import { extractPairs, extractTerms } from './extractTerms';
import {
  ACTION_REQUEST_PATTERN,
  QUESTION_PATTERN,
  SECTION_INTENTS,
} from './lexicon/questionForms';
import { TRIAGE_RULES } from './lexicon/triageRules';
import type { SearchIndex } from './SearchIndex';
import { splitWords, stemWord } from './tokenize';

export interface Query {
  /** The question as space-separated, spelling-corrected words. */
  text: string;
  terms: string[];
  /** The terms that exist only through spelling correction. */
  correctedTerms: string[];
  guideFeatures: string[];
  sectionFeatures: string[];
  age: DetectedAge | null;
  role: Role | null;
  isAboutAnimal: boolean;
  /** False for a description of what is happening, or a request for the steps. */
  isSpecific: boolean;
  /** Standard sections that the wording asks for, most specific first. */
  intendedSectionIds: string[];
  /** See `TriageRule.targets`. Empty when no rule applies. */
  triageTargets: string[];
}

function findTriageTargets(terms: string[]): string[] {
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

export function analyzeQuestion(index: SearchIndex, question: string): Query {
  // Drops decimals, which would split "1.5 years old" into an age of 5.
  const typedWords = splitWords(question.replace(/(\d)[.,]\d\b/g, '$1'));
  const { text, age } = detectAge(correctSpelling(index, typedWords).join(' '));
  const termSequence = extractTerms(splitWords(text));
  const terms = uniq(termSequence);
  const typedTerms = extractTerms(typedWords);
  const features = uniq([...terms, ...extractPairs(termSequence)]);
  return {
    text,
    terms,
    correctedTerms: terms.filter(term => !typedTerms.includes(term)),
    guideFeatures: features,
    sectionFeatures: features,
    age,
    role: detectRole(text),
    isAboutAnimal: isAboutAnimal(text),
    isSpecific:
      QUESTION_PATTERN.test(text) && !ACTION_REQUEST_PATTERN.test(text),
    intendedSectionIds: findIntendedSectionIds(text, terms),
    triageTargets: findTriageTargets(terms),
  };
}
