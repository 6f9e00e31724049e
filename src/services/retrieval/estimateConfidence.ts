import { sumBy } from 'es-toolkit';
import type { Query } from './analyzeQuestion';
import fittedCoefficients from './confidenceCoefficients.json';
import { getTopicFeature, splitFeature } from './extractTerms';
import { getLexicon } from './lexicon';
import {
  ADVICE_PATTERN,
  OFF_TOPIC_PATTERNS,
  QUESTION_OPENING_PATTERN,
  TRAILING_PHRASE_PATTERN,
  YES_NO_OPENING_PATTERN,
} from './lexicon/questionForms';
import type { RankedChunk } from './rankChunks';
import type { SearchIndex } from './SearchIndex';

const NUMBER_OR_ADVERB_PATTERN = /^\d|[^i]li$/;
const AMBIGUOUS_TERM_FACTOR = 0.5;
/** About the strength of one mention in a section's search terms. */
export const EXPLAINED_STRENGTH = 0.3;

export type SignalName = keyof ReturnType<typeof measureSignals>;

/** Logistic regression coefficients, written by `npm run fit:confidence`. `long` is scaled by `Query.verbosity`. */
const COEFFICIENTS: Record<SignalName, { base: number; long: number }> =
  fittedCoefficients;

/** How the question is worded, whichever guide it matches. */
function measureWording({ text, terms }: Query) {
  const { careTerms, harmTerms, bodyTerms } = getLexicon();
  return {
    offTopicWording: Number(
      OFF_TOPIC_PATTERNS.some(pattern => pattern.test(text)),
    ),
    opensAsQuestion: Number(QUESTION_OPENING_PATTERN.test(text)),
    asksForAdvice: Number(ADVICE_PATTERN.test(text)),
    mentionsCare: Number(terms.some(term => careTerms.has(term))),
    mentionsBody: Number(terms.some(term => bodyTerms.has(term))),
    harmTerms: Math.log1p(terms.filter(term => harmTerms.has(term)).length),
  };
}

export function measureSignals(
  index: SearchIndex,
  query: Query,
  { matchedGuide: guide, margin }: RankedChunk,
) {
  const {
    genericTerms,
    ambiguousTerms,
    emergencyTerms,
    careTerms,
    offTopicTerms,
  } = getLexicon();
  const getWeight = (feature: string) =>
    index.getSpecificity(feature) *
    (ambiguousTerms.has(feature) ? AMBIGUOUS_TERM_FACTOR : 1);
  const getEvidence = (feature: string) =>
    getWeight(feature) * index.getStrength(guide, feature);
  const getCoverage = (term: string) =>
    Math.sqrt(Math.min(1, index.getStrength(guide, term) / EXPLAINED_STRENGTH));

  const contentTerms = query.terms
    .filter(
      term => !genericTerms.has(term) && !NUMBER_OR_ADVERB_PATTERN.test(term),
    )
    .filter(term => !careTerms.has(term) || getCoverage(term) === 1);
  const unexplainedTerms = contentTerms.filter(term => getCoverage(term) < 0.7);
  const matchedPhrases = guide.phrases
    .map(phrase => phrase.split(' '))
    .filter(terms => terms.every(term => query.terms.includes(term)));
  const genericPairs = query.pairs.filter(pair =>
    splitFeature(pair).some(term => genericTerms.has(term)),
  );
  const lastTerm = contentTerms.at(-1) ?? '';
  const termCount = Math.max(1, contentTerms.length);
  return {
    intercept: 1,
    ...measureWording(query),
    termEvidence: Math.log1p(sumBy(contentTerms, getEvidence)),
    pairEvidence: Math.sqrt(Math.min(1, sumBy(query.pairs, getEvidence))),
    /** A generic term is evidence only beside another: "not moving", "turning blue". */
    genericPairEvidence: Math.log1p(sumBy(genericPairs, getEvidence)),
    /** The most specific search term that the question holds in full. */
    phraseEvidence: Math.log1p(
      Math.max(0, ...matchedPhrases.map(terms => sumBy(terms, getWeight))),
    ),
    namesEmergency: Number(
      contentTerms.some(
        term => emergencyTerms.has(term) && getCoverage(term) === 1,
      ),
    ),
    margin,
    explainedShare: sumBy(contentTerms, getCoverage) / termCount,
    /** English puts the subject last: a "fire pit patio" is a patio. */
    explainedEnding: getCoverage(lastTerm),
    /** "Is mustard good for a burn", "is it safer upstairs in an earthquake". */
    endsWithTopic: TRAILING_PHRASE_PATTERN.test(query.text)
      ? index.getStrength(guide, getTopicFeature(lastTerm))
      : 0,
    /** A yes/no question often pairs a guide's topic with a remedy that the guide never mentions. */
    yesNoEvidence: YES_NO_OPENING_PATTERN.test(query.text)
      ? Math.max(0, ...contentTerms.map(term => index.getStrength(guide, term)))
      : 0,
    /** Terms that appear in no guide at all. */
    unknownShare:
      unexplainedTerms.filter(term => index.getSpecificity(term) === 0).length /
      termCount,
    offTopicTerms: Math.log1p(
      unexplainedTerms.filter(term => offTopicTerms.has(term)).length,
    ),
  };
}

/** The probability that the guide of `chunk` answers `query`, from terms alone. */
export function estimateConfidence(
  index: SearchIndex,
  query: Query,
  chunk: RankedChunk,
): number {
  const signals = measureSignals(index, query, chunk);
  const logOdds = sumBy(Object.keys(signals) as SignalName[], name => {
    const { base, long } = COEFFICIENTS[name];
    return signals[name] * (base + query.verbosity * long);
  });
  return 1 / (1 + Math.exp(-logOdds));
}
