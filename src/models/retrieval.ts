import type { AgeGroup, Guide, Section } from './guide';

/** The unit of retrieval: one section of one guide. */
export interface Chunk {
  guide: Guide;
  section: Section;
}

export interface RetrievalOptions {
  /** The question that a follow-up such as "and for a child?" refers to. */
  previousQuestion?: string;
  /** Overrides any age in the question. */
  ageGroup?: AgeGroup;
}

export interface FoundGuidance {
  kind: 'found';
  /** At most five, best first. */
  chunks: [Chunk, ...Chunk[]];
  runnerUpGuides: Guide[];
  /** Ages with different steps; empty when the question states the age. */
  otherAgeGroups: AgeGroup[];
  /** The question with the context it needed; pass it as the next `previousQuestion`. */
  resolvedQuestion: string;
}

export type GuideLink = Pick<Guide, 'id' | 'title'>;

export interface NoGuidance {
  kind: 'noGuidance';
  /** Packs that are not installed and would answer. */
  relatedPackIds: string[];
  /** Installed guides that came close, best first. */
  suggestedGuides: GuideLink[];
}

export type RetrievalResult = { kind: 'noPacks' } | NoGuidance | FoundGuidance;

export interface GuideSearchResult {
  guideId: string;
  /** The pack may not be installed. */
  packId: string;
  title: string;
  sectionId: string;
  heading: string;
}
