import type { IndexedGuide } from './analyzeGuide';
import type { Query } from './analyzeQuestion';
import type { SearchIndex } from './SearchIndex';

const CANDIDATE_GUIDE_COUNT = 12;

interface Candidate {
  guide: IndexedGuide;
  /** `guide`, or the guide on its topic for another age whose terms match better. */
  matchedGuide: IndexedGuide;
  cosine: number;
}

export interface GuideMatch extends Candidate {
  /** The guide's relative lead in term cosine over the next topic, from -1 to 1. */
  margin: number;
}

/** Guides that split one topic by age, such as `cpr-adult` and `cpr-child`, are not rivals. */
function isSameTopic(first: IndexedGuide, second: IndexedGuide): boolean {
  return first.ages && second.ages
    ? first.id.split('-')[0] === second.id.split('-')[0]
    : first === second;
}

function sortByCosine(candidates: Candidate[]): Candidate[] {
  return candidates
    .filter(({ cosine }) => cosine > 0)
    .sort((first, second) => second.cosine - first.cosine);
}

/** Lets "my baby collapsed" reach `cpr-infant` through the terms of `cpr-adult`. */
function shareCosinesAcrossAges(candidates: Candidate[]): Candidate[] {
  const ageCandidates = sortByCosine(
    candidates.filter(({ guide }) => guide.ages),
  );
  return candidates.map(candidate => {
    const { guide } = candidate;
    const best =
      guide.ages &&
      ageCandidates.find(other => isSameTopic(guide, other.guide));
    return best ? { ...best, guide } : candidate;
  });
}

function findCandidates(index: SearchIndex, query: Query): Candidate[] {
  const cosines = index.computeGuideCosines(query.guideFeatures);
  const ownCandidates = index.guides.map((guide, guideIndex) => ({
    guide,
    matchedGuide: guide,
    cosine: cosines[guideIndex] ?? 0,
  }));
  const candidates = query.age
    ? shareCosinesAcrossAges(ownCandidates)
    : ownCandidates;
  const triageGuideIds = query.triageTargets.map(
    target => target.split('#')[0],
  );
  const triageCandidates = candidates.filter(({ guide }) =>
    triageGuideIds.includes(guide.id),
  );
  // Packs from another publisher may use other guide ids than the triage rules.
  const hasTriageGuide = triageCandidates.some(
    ({ guide }) => guide.ages?.includes(query.age?.group ?? 'adult') ?? true,
  );
  return hasTriageGuide
    ? triageCandidates
    : sortByCosine(candidates).slice(0, CANDIDATE_GUIDE_COUNT);
}

function computeMargin({ guide, cosine }: Candidate, candidates: Candidate[]) {
  const rivalCosines = candidates
    .filter(rival => !isSameTopic(guide, rival.guide))
    .map(rival => rival.cosine);
  const rivalCosine = Math.max(0, ...rivalCosines);
  return (cosine - rivalCosine) / Math.max(cosine, rivalCosine, Number.EPSILON);
}

/** The guides that a triage rule allows, or else those closest to `query` in terms. */
export function matchGuides(index: SearchIndex, query: Query): GuideMatch[] {
  const candidates = findCandidates(index, query);
  return candidates.map(candidate => ({
    ...candidate,
    margin: computeMargin(candidate, candidates),
  }));
}
