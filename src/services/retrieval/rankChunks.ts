import type { AgeGroup } from '../../models/guide';
import type { IndexedGuide, IndexedSection } from './analyzeGuide';
import type { Query } from './analyzeQuestion';
import { BACKGROUND_SECTION_IDS } from './lexicon/questionForms';
import type { SearchIndex } from './SearchIndex';

/** A chunk's vector joins unit vectors with these squared weights, so its cosine is this weighted sum. */
const PART_WEIGHTS = { guide: 0.82, section: 0.09, embedding: 0.09 };
/** Added to the section cosine of the section that the form of the question calls for. */
const SECTION_PRIORS = {
  triage: 1,
  intended: 0.3,
  description: 0.07,
  specific: 0.03,
};
/** Scales the background sections, which a description of an emergency must not land on. */
const BACKGROUND_FACTORS = { description: 0.1, specific: 0.9 };
/** Applies to steps for children when the question gives no age. */
const UNSTATED_AGE_FACTOR = 0.8;
const CANDIDATE_GUIDE_COUNT = 12;

export interface RankedChunk {
  guide: IndexedGuide;
  section: IndexedSection;
  score: number;
  /** The guide's relative lead in term cosine over the next topic, from -1 to 1. */
  margin: number;
}

interface GuideMatch {
  guide: IndexedGuide;
  cosine: number;
}

/** The cosine of the question's embedding with that of a chunk. */
export type EmbeddingScorer = (guideId: string, sectionId: string) => number;

export function isForAge(
  { guide, section }: Record<'guide' | 'section', { ages?: AgeGroup[] }>,
  ageGroup: AgeGroup,
): boolean {
  return (section.ages ?? guide.ages)?.includes(ageGroup) ?? true;
}

function listAllowedSections(guide: IndexedGuide, { age, roles }: Query) {
  return guide.sections.filter(
    section =>
      (!age || isForAge({ guide, section }, age.group)) &&
      (!section.role || roles.length === 0 || roles.includes(section.role)),
  );
}

/** The first section, or what replaces it for this age or role. */
function findActionSection(guide: IndexedGuide, allowed: IndexedSection[]) {
  const [firstSection] = guide.sections;
  return (
    allowed.find(section => section === firstSection) ??
    allowed.find(section =>
      firstSection?.role ? section.role : section.ages,
    ) ??
    allowed.find(section => section.id === 'get-help')
  );
}

function findIntendedSection(
  guide: IndexedGuide,
  allowed: IndexedSection[],
  query: Query,
) {
  const namedSection = query.intendedSectionIds
    .map(sectionId => allowed.find(({ id }) => id === sectionId))
    .find(Boolean);
  if (query.triageTargets.length === 0 || (query.isSpecific && namedSection)) {
    return namedSection;
  }
  return (
    allowed.find(({ id }) =>
      query.triageTargets.includes(`${guide.id}#${id}`),
    ) ?? findActionSection(guide, allowed)
  );
}

function scoreSections(guide: IndexedGuide, cosines: number[], query: Query) {
  const form = query.isSpecific ? 'specific' : 'description';
  const allowed = listAllowedSections(guide, query);
  const intendedSection = findIntendedSection(guide, allowed, query);
  const actionSection = findActionSection(guide, allowed);
  return allowed.map(section => {
    const cosine = cosines[guide.sections.indexOf(section)] ?? 0;
    if (section === intendedSection) {
      const reason = query.triageTargets.length > 0 ? 'triage' : 'intended';
      return { section, score: cosine + SECTION_PRIORS[reason] };
    }
    if (section === actionSection) {
      return { section, score: cosine + SECTION_PRIORS[form] };
    }
    const isBackground = BACKGROUND_SECTION_IDS.includes(section.id);
    return {
      section,
      score: cosine * (isBackground ? BACKGROUND_FACTORS[form] : 1),
    };
  });
}

function findCandidateGuides(index: SearchIndex, query: Query): GuideMatch[] {
  const triageGuideIds = query.triageTargets.map(
    target => target.split('#')[0],
  );
  const cosines = index.computeGuideCosines(query.guideFeatures);
  const matches = index.guides.map((guide, guideIndex) => ({
    guide,
    cosine: cosines[guideIndex] ?? 0,
  }));
  const triageMatches = matches.filter(({ guide }) =>
    triageGuideIds.includes(guide.id),
  );
  // Packs from another publisher may use other guide ids than the triage rules.
  const hasTriageGuide = triageMatches.some(
    ({ guide }) => guide.ages?.includes(query.age?.group ?? 'adult') ?? true,
  );
  return hasTriageGuide
    ? triageMatches
    : matches
        .filter(({ cosine }) => cosine > 0)
        .sort((first, second) => second.cosine - first.cosine)
        .slice(0, CANDIDATE_GUIDE_COUNT);
}

/** Guides that split one topic by age, such as `cpr-adult` and `cpr-child`, are not rivals. */
function isSameTopic(first: IndexedGuide, second: IndexedGuide): boolean {
  return first.ages && second.ages
    ? first.id.split('-')[0] === second.id.split('-')[0]
    : first === second;
}

function computeMargin({ guide, cosine }: GuideMatch, matches: GuideMatch[]) {
  const rivalCosines = matches
    .filter(rival => !isSameTopic(guide, rival.guide))
    .map(rival => rival.cosine);
  const rivalCosine = Math.max(0, ...rivalCosines);
  return (cosine - rivalCosine) / Math.max(cosine, rivalCosine, Number.EPSILON);
}

/** The chunks of the closest guides that suit the age and role in `query`, best first. */
export function rankChunks(
  index: SearchIndex,
  query: Query,
  scoreEmbedding?: EmbeddingScorer,
): RankedChunk[] {
  const candidates = findCandidateGuides(index, query);
  const sectionCosines = index.computeSectionCosines(
    query.sectionFeatures,
    candidates.map(({ guide }) => guide),
  );
  const scoreChunks = (match: GuideMatch): RankedChunk[] => {
    const { guide } = match;
    const margin = computeMargin(match, candidates);
    // Shared by the guide's chunks, so that an embedder can never displace the action steps.
    const embeddingCosine = scoreEmbedding
      ? Math.max(
          ...guide.sections.map(({ id }) => scoreEmbedding(guide.id, id)),
        )
      : 0;
    const guideScore =
      PART_WEIGHTS.guide * match.cosine +
      PART_WEIGHTS.embedding * embeddingCosine;
    return scoreSections(guide, sectionCosines.get(guide) ?? [], query).map(
      ({ section, score }) => {
        const isAgeAssumed =
          !query.age && !isForAge({ guide, section }, 'adult');
        const factor = isAgeAssumed ? UNSTATED_AGE_FACTOR : 1;
        const cosine = guideScore + PART_WEIGHTS.section * score;
        return { guide, section, margin, score: factor * cosine };
      },
    );
  };
  return candidates
    .flatMap(scoreChunks)
    .sort((first, second) => second.score - first.score);
}
