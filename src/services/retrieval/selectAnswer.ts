import { takeWhile, uniq, uniqBy } from 'es-toolkit';
import { AGE_GROUPS, type AgeGroup } from '../../models/guide';
import type { NoGuidance } from '../../models/retrieval';
import type { IndexedGuide } from './analyzeGuide';
import type { Query } from './analyzeQuestion';
import { isAnsweredBy, isPlausibleAnswer } from './isAnsweredBy';
import {
  isForAge,
  rankChunks,
  type EmbeddingScorer,
  type RankedChunk,
} from './rankChunks';
import type { SearchIndex } from './SearchIndex';

const CHUNK_COUNT = 5;
const RUNNER_UP_COUNT = 3;
const SUGGESTION_COUNT = 3;
/** Shares of the best score. */
const MIN_SUBSTITUTE_SHARE = 0.7;
const MIN_RUNNER_UP_SHARE = 0.5;

export type Selection =
  | NoGuidance
  | {
      kind: 'found';
      chunks: RankedChunk[];
      runnerUpGuideIds: string[];
      otherAgeGroups: AgeGroup[];
    };

/** The ages, other than the assumed one, whose answer is a different chunk. */
function findOtherAgeGroups(
  index: SearchIndex,
  query: Query,
  best: RankedChunk,
): AgeGroup[] {
  const dependsOnAge =
    best.guide.ages ?? best.guide.sections.some(section => section.ages);
  if (query.age?.isCertain || !dependsOnAge) {
    return [];
  }
  return AGE_GROUPS.filter(group => {
    const ageQuery = { ...query, age: { group, isCertain: true } };
    const [other] = rankChunks(index, ageQuery);
    return (
      other &&
      other.section !== best.section &&
      (other.guide === best.guide || !isForAge(best, group)) &&
      (other.guide === best.guide || other.guide.ages) &&
      isAnsweredBy(index, ageQuery, other)
    );
  });
}

function findRunnerUpGuideIds(
  query: Query,
  chunks: RankedChunk[],
  best: RankedChunk,
) {
  const minScore =
    query.triageTargets.length > 0
      ? -Infinity
      : MIN_RUNNER_UP_SHARE * best.score;
  const closeChunks = chunks.filter(
    ({ guide, score }) =>
      guide !== best.guide &&
      score >= minScore &&
      (!guide.ages || guide.ages.includes(query.age?.group ?? 'adult')),
  );
  return uniq(closeChunks.map(({ guide }) => guide.id)).slice(
    0,
    RUNNER_UP_COUNT,
  );
}

function findSuggestedGuides(
  index: SearchIndex,
  query: Query,
  chunks: RankedChunk[],
) {
  return uniqBy(chunks, ({ guide }) => guide)
    .slice(0, SUGGESTION_COUNT)
    .filter(chunk => isPlausibleAnswer(index, query, chunk))
    .map(({ guide: { id, title } }) => ({ id, title }));
}

/**
 * The index also holds the packs that are not installed, so that their questions are refused.
 * Terms alone decide whether to answer: `scoreEmbedding` only reorders guides that qualify.
 */
export function selectAnswer(
  index: SearchIndex,
  query: Query,
  installedPackIds: string[],
  scoreEmbedding?: EmbeddingScorer,
): Selection {
  const isInstalled = (guide: IndexedGuide) =>
    installedPackIds.includes(guide.packId);
  const termChunks = rankChunks(index, query);
  const minScore = MIN_SUBSTITUTE_SHARE * (termChunks[0]?.score ?? 0);
  const closeChunks = uniqBy(
    termChunks.filter(({ score }) => score >= minScore),
    ({ guide }) => guide,
  );
  const answeringGuides = takeWhile(closeChunks, chunk =>
    isAnsweredBy(index, query, chunk),
  ).map(({ guide }) => guide);
  const chunks = (
    scoreEmbedding ? rankChunks(index, query, scoreEmbedding) : termChunks
  ).filter(({ guide }) => isInstalled(guide));
  const best = chunks.find(({ guide }) => answeringGuides.includes(guide));
  if (!best) {
    return {
      kind: 'noGuidance',
      relatedPackIds: uniq(answeringGuides.map(guide => guide.packId)),
      suggestedGuides: findSuggestedGuides(index, query, chunks),
    };
  }
  return {
    kind: 'found',
    chunks: chunks.slice(chunks.indexOf(best)).slice(0, CHUNK_COUNT),
    runnerUpGuideIds: findRunnerUpGuideIds(query, chunks, best),
    otherAgeGroups: findOtherAgeGroups(index, query, best),
  };
}
