import { sumBy } from 'es-toolkit';
import type { IndexedGuide } from './analyzeGuide';
import type { Query } from './analyzeQuestion';
import { getLexicon } from './lexicon';
import { TRIVIA_PATTERNS } from './lexicon/questionForms';
import type { SearchIndex } from './SearchIndex';

const AMBIGUOUS_TERM_FACTOR = 0.5;
const CORRECTED_TERM_FACTOR = 0.8;
/** About the strength of one mention in a search term. */
const EXPLAINED_STRENGTH = 0.3;

type Signals = ReturnType<typeof measureSignals>;

/** Logistic regression coefficients; docs/assistant.md says what they were fitted to. */
const INTERCEPT = -4;
const COEFFICIENTS: Signals = {
  topicEvidence: 3,
  totalEvidence: 1,
  pairEvidence: 1,
  phraseEvidence: 2,
  explainedShare: 3,
  unknownTerms: -1,
  offTopicTerms: -2,
  triviaForm: -3,
  careContext: 1,
  personContext: 1,
};

export function measureSignals(
  index: SearchIndex,
  query: Query,
  guide: IndexedGuide,
) {
  const { genericTerms, ambiguousTerms, careTerms, offTopicTerms } =
    getLexicon();
  const getWeight = (term: string) =>
    index.getSpecificity(term) *
    (ambiguousTerms.has(term) ? AMBIGUOUS_TERM_FACTOR : 1) *
    (query.correctedTerms.includes(term) ? CORRECTED_TERM_FACTOR : 1);
  const getEvidence = (feature: string) =>
    getWeight(feature) * index.getStrength(guide, feature);
  const getExplanation = (term: string) =>
    Math.sqrt(Math.min(1, index.getStrength(guide, term) / EXPLAINED_STRENGTH));

  const contentTerms = query.terms.filter(
    term => !genericTerms.has(term) && !/^\d/.test(term),
  );
  const subjectTerms = contentTerms.filter(
    term => !careTerms.has(term) || getExplanation(term) === 1,
  );
  const pairs = query.sectionFeatures.filter(
    feature => !query.terms.includes(feature),
  );
  const matchedPhrases = guide.phrases
    .map(phrase => phrase.split(' '))
    .filter(terms => terms.every(term => query.terms.includes(term)));
  return {
    /** The one term that points most clearly at this guide. */
    topicEvidence: Math.max(0, ...contentTerms.map(getEvidence)),
    totalEvidence: Math.log1p(sumBy(contentTerms, getEvidence)),
    pairEvidence: Math.sqrt(Math.min(1, sumBy(pairs, getEvidence))),
    /** The most specific search term that the question holds in full. */
    phraseEvidence: Math.log1p(
      Math.max(0, ...matchedPhrases.map(terms => sumBy(terms, getWeight))),
    ),
    explainedShare:
      sumBy(subjectTerms, getExplanation) / Math.max(1, subjectTerms.length),
    /** Terms that appear in no guide at all. */
    unknownTerms: Math.log1p(
      subjectTerms.filter(term => index.getSpecificity(term) === 0).length,
    ),
    offTopicTerms: Math.log1p(
      contentTerms.filter(
        term => offTopicTerms.has(term) && getExplanation(term) < 0.9,
      ).length,
    ),
    triviaForm: Number(
      TRIVIA_PATTERNS.some(pattern => pattern.test(query.text)),
    ),
    careContext: Number(query.terms.some(term => careTerms.has(term))),
    personContext: Number(query.role !== null),
  };
}

/** The probability that `guide` answers `query`, from terms alone. */
export function estimateConfidence(
  index: SearchIndex,
  query: Query,
  guide: IndexedGuide,
): number {
  const signals = measureSignals(index, query, guide);
  const names = Object.keys(signals) as (keyof Signals)[];
  const logOdds =
    INTERCEPT + sumBy(names, name => COEFFICIENTS[name] * signals[name]);
  return 1 / (1 + Math.exp(-logOdds));
}
