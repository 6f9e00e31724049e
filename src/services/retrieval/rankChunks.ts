import type { AgeGroup } from '../../models/guide';
import type { IndexedGuide, IndexedSection } from './analyzeGuide';
import type { Query } from './analyzeQuestion';
import { BACKGROUND_SECTION_IDS } from './lexicon/questionForms';
import { matchGuides, type GuideMatch } from './matchGuides';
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

export interface RankedChunk extends Omit<GuideMatch, 'cosine'> {
  section: IndexedSection;
  score: number;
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
  // In long speech a question word is often incidental: "I didn't see what kind".
  const backgroundFactor =
    BACKGROUND_FACTORS[query.verbosity < 1 ? form : 'description'];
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
      score: cosine * (isBackground ? backgroundFactor : 1),
    };
  });
}

/** The chunks of the closest guides that suit the age and role in `query`, best first. */
export function rankChunks(
  index: SearchIndex,
  query: Query,
  scoreEmbedding?: EmbeddingScorer,
): RankedChunk[] {
  const candidates = matchGuides(index, query);
  const sectionCosines = index.computeSectionCosines(
    query.sectionFeatures,
    candidates.map(({ guide }) => guide),
  );
  const scoreChunks = (match: GuideMatch): RankedChunk[] => {
    const { guide, matchedGuide, margin } = match;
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
        return { guide, section, matchedGuide, margin, score: factor * cosine };
      },
    );
  };
  return candidates
    .flatMap(scoreChunks)
    .sort((first, second) => second.score - first.score);
}
