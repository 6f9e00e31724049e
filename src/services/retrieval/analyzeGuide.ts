import { compact, uniq } from 'es-toolkit';
import type { AgeGroup, Guide, Section } from '../../models/guide';
import type { Role } from './detectSubject';
import {
  extractPairs,
  extractTerms,
  extractTopicTerm,
  getTopicFeature,
} from './extractTerms';
import { splitWords } from './tokenize';

const FIELD_WEIGHTS = {
  guide: { title: 3, searchTerm: 1, sectionLabel: 0.5, body: 0.1 },
  section: { heading: 2, searchTerm: 1.2, body: 0.4 },
};
/** The weighted count at which a feature has strength 0.5. */
const HALF_STRENGTH_COUNT = 1.1;

/** Reserved section search terms that say who the reader of the section is. */
const ROLE_MARKERS = new Map<string, Role>([
  ['for myself', 'victim'],
  ['for someone else', 'helper'],
]);

export type IndexableGuide = Pick<
  Guide,
  | 'id'
  | 'packId'
  | 'title'
  | 'medical'
  | 'lifeThreatening'
  | 'ages'
  | 'searchTerms'
  | 'sections'
>;

/** A number for each feature: a term or a pair of terms. */
export type FeatureVector = Map<string, number>;

export interface IndexedSection {
  heading: string;
  id: string;
  ages?: AgeGroup[];
  role?: Role;
}

export interface IndexedGuide extends Pick<
  Guide,
  'id' | 'packId' | 'title' | 'medical' | 'lifeThreatening' | 'ages'
> {
  sections: IndexedSection[];
  /** The title and each search term, as space-separated terms. */
  phrases: string[];
}

export interface GuideAnalysis {
  guide: IndexedGuide;
  /** How much the guide is about each feature, from 0 to 1. */
  strengths: FeatureVector;
  sectionStrengths: FeatureVector[];
  words: string[];
}

function addCounts(counts: FeatureVector, features: string[], weight: number) {
  features.forEach(feature =>
    counts.set(feature, (counts.get(feature) ?? 0) + weight),
  );
}

function addPhrase(counts: FeatureVector, terms: string[], weight: number) {
  addCounts(counts, terms.concat(extractPairs(terms)), weight);
}

function convertToStrengths(counts: FeatureVector): FeatureVector {
  const strengths: FeatureVector = new Map();
  counts.forEach((count, feature) =>
    strengths.set(feature, count / (count + HALF_STRENGTH_COUNT)),
  );
  return strengths;
}

function getRole({ searchTerms }: Section): Role | undefined {
  return searchTerms.map(term => ROLE_MARKERS.get(term)).find(Boolean);
}

export function analyzeGuide(guide: IndexableGuide): GuideAnalysis {
  const wordLists: string[][] = [];
  const analyzeText = (text: string) => {
    const words = splitWords(text);
    wordLists.push(words);
    return extractTerms(words);
  };
  const guideCounts: FeatureVector = new Map();
  const titleTerms = analyzeText(guide.title);
  const searchPhrases = guide.searchTerms.map(analyzeText);
  addPhrase(guideCounts, titleTerms, FIELD_WEIGHTS.guide.title);
  searchPhrases.forEach(terms =>
    addPhrase(guideCounts, terms, FIELD_WEIGHTS.guide.searchTerm),
  );

  const topicTerms = uniq(
    compact([guide.title, ...guide.searchTerms].map(extractTopicTerm)),
  );
  addCounts(
    guideCounts,
    topicTerms.map(getTopicFeature),
    FIELD_WEIGHTS.guide.title,
  );

  const sectionStrengths = guide.sections.map((section, sectionIndex) => {
    const counts: FeatureVector = new Map();
    const addLabel = (label: string, weight: number) => {
      const terms = analyzeText(label);
      addPhrase(counts, terms, weight);
      addPhrase(guideCounts, terms, FIELD_WEIGHTS.guide.sectionLabel);
    };
    addLabel(section.heading, FIELD_WEIGHTS.section.heading);
    section.searchTerms
      .filter(term => !ROLE_MARKERS.has(term))
      .forEach(term => addLabel(term, FIELD_WEIGHTS.section.searchTerm));
    if (sectionIndex > 0) {
      const subtopics = compact(section.searchTerms.map(extractTopicTerm));
      addCounts(
        counts,
        subtopics.map(getTopicFeature),
        FIELD_WEIGHTS.section.heading,
      );
    }
    const bodyTerms = analyzeText(section.body.replace(/\(guide:.*?\)/g, ''));
    addCounts(counts, bodyTerms, FIELD_WEIGHTS.section.body);
    addCounts(guideCounts, bodyTerms, FIELD_WEIGHTS.guide.body);
    return convertToStrengths(counts);
  });

  const { id, packId, title, medical, lifeThreatening, ages } = guide;
  const sections = guide.sections.map(section => ({
    id: section.id,
    heading: section.heading,
    ages: section.ages,
    role: getRole(section),
  }));
  const phrases = [titleTerms, ...searchPhrases]
    .filter(terms => terms.length > 1)
    .map(terms => terms.join(' '))
    .concat(topicTerms);
  return {
    guide: {
      id,
      packId,
      title,
      medical,
      lifeThreatening,
      ages,
      sections,
      phrases,
    },
    strengths: convertToStrengths(guideCounts),
    sectionStrengths,
    words: wordLists.flat(),
  };
}
