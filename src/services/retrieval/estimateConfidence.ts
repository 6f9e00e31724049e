import { sumBy } from 'es-toolkit';
import type { Query } from './analyzeQuestion';
import { getLexicon } from './lexicon';
import { ADVICE_PATTERN, OFF_TOPIC_PATTERNS } from './lexicon/questionForms';
import type { RankedChunk } from './rankChunks';
import type { SearchIndex } from './SearchIndex';

const NUMBER_OR_ADVERB_PATTERN = /^\d|[^i]li$/;
const AMBIGUOUS_TERM_FACTOR = 0.5;
/** About the strength of one mention in a section's search terms. */
export const EXPLAINED_STRENGTH = 0.3;

type Signals = ReturnType<typeof measureSignals>;

/** Logistic regression coefficients; docs/assistant.md says what they were fitted to. */
const INTERCEPT = -5.9;
const COEFFICIENTS: Signals = {
  offTopicWording: -7.1,
  asksForAdvice: 2.3,
  mentionsCare: 1.1,
  mentionsBody: 1.8,
  mentionsPerson: 1.7,
  harmTerms: 1.5,
  termEvidence: 2.9,
  pairEvidence: 2.4,
  phraseEvidence: 3.8,
  namesEmergency: 1.8,
  margin: 2,
  explainedShare: 1.6,
  explainedEnding: 1.4,
  unknownTerms: -1.4,
  offTopicTerms: -5.3,
  offTopicScene: 1,
};

/** How the question is worded, whichever guide it matches. */
function measureWording({ text, terms, roles }: Query) {
  const { careTerms, harmTerms, bodyTerms } = getLexicon();
  return {
    offTopicWording: Number(
      OFF_TOPIC_PATTERNS.some(pattern => pattern.test(text)),
    ),
    asksForAdvice: Number(ADVICE_PATTERN.test(text)),
    mentionsCare: Number(terms.some(term => careTerms.has(term))),
    mentionsBody: Number(terms.some(term => bodyTerms.has(term))),
    mentionsPerson: Number(roles.length > 0),
    harmTerms: Math.log1p(terms.filter(term => harmTerms.has(term)).length),
  };
}

export function measureSignals(
  index: SearchIndex,
  query: Query,
  { guide, margin }: RankedChunk,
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
  const wording = measureWording(query);
  const offTopicLevel = Math.log1p(
    unexplainedTerms.filter(term => offTopicTerms.has(term)).length,
  );
  return {
    ...wording,
    termEvidence: Math.log1p(sumBy(contentTerms, getEvidence)),
    pairEvidence: Math.sqrt(Math.min(1, sumBy(query.pairs, getEvidence))),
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
    explainedShare:
      sumBy(contentTerms, getCoverage) / Math.max(1, contentTerms.length),
    /** English puts the subject last: a "fire pit patio" is a patio. */
    explainedEnding: getCoverage(contentTerms.at(-1) ?? ''),
    /** Terms that appear in no guide at all. */
    unknownTerms: Math.log1p(
      unexplainedTerms.filter(term => index.getSpecificity(term) === 0).length,
    ),
    offTopicTerms: offTopicLevel,
    /** Beside an injury, an off-topic word only sets the scene: "hurt my knee at the gym". */
    offTopicScene:
      offTopicLevel *
      Math.max(wording.mentionsBody, Math.sign(wording.harmTerms)),
  };
}

/** The probability that the guide of `chunk` answers `query`, from terms alone. */
export function estimateConfidence(
  index: SearchIndex,
  query: Query,
  chunk: RankedChunk,
): number {
  const signals = measureSignals(index, query, chunk);
  const names = Object.keys(signals) as (keyof Signals)[];
  const logOdds =
    INTERCEPT + sumBy(names, name => COEFFICIENTS[name] * signals[name]);
  return 1 / (1 + Math.exp(-logOdds));
}
