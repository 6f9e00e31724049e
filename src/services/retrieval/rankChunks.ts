import type { AgeGroup } from '../../models/guide';
import type { IndexedGuide, IndexedSection } from './analyzeGuide';
import type { Query } from './analyzeQuestion';
import { BACKGROUND_SECTION_IDS } from './lexicon/questionForms';
import type { SearchIndex } from './SearchIndex';

/** A chunk's vector joins unit vectors with these squared weights, so its cosine is this weighted sum. */
const PART_WEIGHTS = { guide: 0.75, section: 0.15, embedding: 0.1 };
/** Added to the section cosine of the section that the form of the question calls for. */
const SECTION_PRIORS = { intended: 0.3, description: 0.12, specific: 0.04 };
const BACKGROUND_FACTORS = { description: 0.35, specific: 0.9 };
/** Applies to steps for children when the question gives no age. */
const UNSTATED_AGE_FACTOR = 0.8;
const CANDIDATE_GUIDE_COUNT = 12;

export interface RankedChunk {
  guide: IndexedGuide;
  section: IndexedSection;
  score: number;
}

/** The cosine of the question's embedding with that of a chunk. */
export type EmbeddingScorer = (guideId: string, sectionId: string) => number;

export function isForAge(
  { guide, section }: Pick<RankedChunk, 'guide' | 'section'>,
  ageGroup: AgeGroup,
): boolean {
  return (section.ages ?? guide.ages)?.includes(ageGroup) ?? true;
}

function listAllowedSections(guide: IndexedGuide, { age, role }: Query) {
  return guide.sections.filter(
    section =>
      (!age || isForAge({ guide, section }, age.group)) &&
      (!role || !section.role || section.role === role),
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
  if (query.triageTargets.length > 0 && !query.isSpecific) {
    return (
      allowed.find(({ id }) =>
        query.triageTargets.includes(`${guide.id}#${id}`),
      ) ?? findActionSection(guide, allowed)
    );
  }
  return query.intendedSectionIds
    .map(sectionId => allowed.find(({ id }) => id === sectionId))
    .find(Boolean);
}

function scoreSections(guide: IndexedGuide, cosines: number[], query: Query) {
  const form = query.isSpecific ? 'specific' : 'description';
  const allowed = listAllowedSections(guide, query);
  const intendedSection = findIntendedSection(guide, allowed, query);
  const actionSection = findActionSection(guide, allowed);
  return allowed.map(section => {
    const cosine = cosines[guide.sections.indexOf(section)] ?? 0;
    if (section === intendedSection) {
      return { section, score: cosine + SECTION_PRIORS.intended };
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

function findCandidateGuides(index: SearchIndex, query: Query) {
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
  return triageMatches.length > 0
    ? triageMatches
    : matches
        .filter(({ cosine }) => cosine > 0)
        .sort((first, second) => second.cosine - first.cosine)
        .slice(0, CANDIDATE_GUIDE_COUNT);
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
  return candidates
    .flatMap(({ guide, cosine }) =>
      scoreSections(guide, sectionCosines.get(guide) ?? [], query).map(
        ({ section, score }) => {
          const isAgeAssumed =
            !query.age && !isForAge({ guide, section }, 'adult');
          const chunkCosine =
            PART_WEIGHTS.guide * cosine +
            PART_WEIGHTS.section * score +
            PART_WEIGHTS.embedding *
              (scoreEmbedding?.(guide.id, section.id) ?? 0);
          return {
            guide,
            section,
            score: chunkCosine * (isAgeAssumed ? UNSTATED_AGE_FACTOR : 1),
          };
        },
      ),
    )
    .sort((first, second) => second.score - first.score);
}
