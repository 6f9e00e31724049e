import { compact, difference } from 'es-toolkit';
import type { IndexedGuide } from './analyzeGuide';
import type { Query } from './analyzeQuestion';
import { estimateConfidence, EXPLAINED_STRENGTH } from './estimateConfidence';
import { extractTerms } from './extractTerms';
import { getLexicon } from './lexicon';
import { DOSE_PATTERNS, OFF_TOPIC_PATTERNS } from './lexicon/questionForms';
import type { RankedChunk } from './rankChunks';
import type { SearchIndex } from './SearchIndex';

const MIN_CONFIDENCE = 0.45;
const MIN_SUGGESTION_CONFIDENCE = 0.05;
/** Someone who may not be breathing is answered on far less evidence. */
const MIN_TRIAGE_CONFIDENCE = 0.05;
/** A guide this far behind the best match leads only because the best is for another age. */
const MIN_MARGIN = -0.4;
/** Their medical guides describe a hazard, not treatment, so they hold for animals too. */
const HAZARD_PACK_IDS = ['disasters', 'preparation', 'mechanical'];

/** No guide treats animals, so one that is hurt or ill gets no answer. */
function isUnsafeForAnimal(
  index: SearchIndex,
  query: Query,
  guide: IndexedGuide,
) {
  if (!query.isAboutAnimal) {
    return false;
  }
  if (guide.medical) {
    return !HAZARD_PACK_IDS.includes(guide.packId);
  }
  const { harmTerms } = getLexicon();
  return (
    query.roles.length === 0 &&
    query.terms.some(
      term => harmTerms.has(term) && index.getStrength(guide, term) === 0,
    )
  );
}

/** "Dose of melatonin for a child" must not get the children's doses of another medicine. */
function asksForUncoveredDose(
  index: SearchIndex,
  query: Query,
  guide: IndexedGuide,
) {
  const { genericTerms } = getLexicon();
  const medicineWords = DOSE_PATTERNS.map(
    pattern => pattern.exec(query.text)?.[1],
  );
  return extractTerms(compact(medicineWords)).some(
    term =>
      !genericTerms.has(term) &&
      index.getStrength(guide, term) < EXPLAINED_STRENGTH,
  );
}

/** The whole question is one of the guide's search terms: "fire!", "help my dad is having a fit". */
function isSearchTermOf({ terms, text }: Query, guide: IndexedGuide): boolean {
  const topicTerms = difference(terms, ['help', 'adult', 'child', 'friend']);
  return (
    [terms, topicTerms].some(list => guide.phrases.includes(list.join(' '))) &&
    !OFF_TOPIC_PATTERNS.some(pattern => pattern.test(text))
  );
}

function isRefusedByRule(
  index: SearchIndex,
  query: Query,
  { guide, margin }: RankedChunk,
): boolean {
  return (
    (margin < MIN_MARGIN && query.triageTargets.length === 0) ||
    isUnsafeForAnimal(index, query, guide) ||
    asksForUncoveredDose(index, query, guide)
  );
}

/** Whether a refusal should still link to the guide of `chunk`. */
export function isPlausibleAnswer(
  index: SearchIndex,
  query: Query,
  chunk: RankedChunk,
): boolean {
  return (
    !isRefusedByRule(index, query, chunk) &&
    estimateConfidence(index, query, chunk) >= MIN_SUGGESTION_CONFIDENCE
  );
}

export function isAnsweredBy(
  index: SearchIndex,
  query: Query,
  chunk: RankedChunk,
): boolean {
  if (isRefusedByRule(index, query, chunk)) {
    return false;
  }
  const isCardiacArrest =
    query.terms.includes('apnea') && query.roles.includes('helper');
  if (isCardiacArrest || isSearchTermOf(query, chunk.matchedGuide)) {
    return true;
  }
  return (
    estimateConfidence(index, query, chunk) >=
    (query.triageTargets.length > 0 ? MIN_TRIAGE_CONFIDENCE : MIN_CONFIDENCE)
  );
}
