import {
  analyzeGuide,
  type FeatureVector,
  type GuideAnalysis,
  type IndexableGuide,
} from './analyzeGuide';
import { splitFeature } from './extractTerms';
import { getLexicon, INDEXING_LISTS } from './lexicon';
import {
  appendToBucket,
  encodeWeight,
  type IndexData,
  type Posting,
} from './SearchIndex';
import { splitWords } from './tokenize';

const GENERIC_TERM_FACTOR = 0.8;
const PAIR_FACTOR = 0.75;
const TOPIC_EXPONENT = 6;
/** Pivoted normalization: a guide with many search terms is barely penalized for them. */
const GUIDE_PIVOT_SHARE = 0.7;
const TYPICAL_GUIDE_NORM = 4.5;
const FEATURES_PER_STEP = 2000;

function addValue(vector: FeatureVector, feature: string, value: number) {
  vector.set(feature, (vector.get(feature) ?? 0) + value);
}

/** Inverse document frequency, scaled to at most 1, in which a passing mention counts for little. */
function computeSpecificity(
  feature: string,
  totalStrength: number,
  guideCount: number,
): number {
  const { genericTerms } = getLexicon();
  const terms = splitFeature(feature);
  const genericCount = terms.filter(term => genericTerms.has(term)).length;
  const inverseFrequency =
    Math.log(1 + guideCount / (1 + totalStrength)) / Math.log(1 + guideCount);
  return (
    inverseFrequency *
    (terms.length > 1 ? PAIR_FACTOR : 1) *
    GENERIC_TERM_FACTOR ** (genericCount / terms.length)
  );
}

function createVector(
  strengths: FeatureVector,
  getWeight: (feature: string, strength: number) => number,
  pivotShare = 0,
): FeatureVector {
  const vector: FeatureVector = new Map();
  let squaredNorm = 0;
  strengths.forEach((strength, feature) => {
    const weight = getWeight(feature, strength);
    vector.set(feature, weight);
    squaredNorm += weight * weight;
  });
  const norm =
    pivotShare * TYPICAL_GUIDE_NORM + (1 - pivotShare) * Math.sqrt(squaredNorm);
  vector.forEach((weight, feature) => vector.set(feature, weight / norm));
  return vector;
}

function createPostings(
  { strengths, sectionStrengths }: GuideAnalysis,
  guideIndex: number,
  specificities: FeatureVector,
): Map<string, Posting> {
  const getWeight = (feature: string, strength: number) =>
    strength * (specificities.get(feature) ?? 0);
  const postings = new Map<string, Posting>();
  createVector(strengths, getWeight, GUIDE_PIVOT_SHARE).forEach(
    (weight, feature) =>
      postings.set(feature, [
        guideIndex,
        encodeWeight(strengths.get(feature) ?? 0),
        encodeWeight(weight),
      ]),
  );

  const totals: FeatureVector = new Map();
  sectionStrengths.forEach(section =>
    section.forEach((strength, feature) => addValue(totals, feature, strength)),
  );
  sectionStrengths.forEach((section, sectionIndex) => {
    // A later section wins by what sets it apart, so features that it shares count for less.
    const getSectionWeight = (feature: string, strength: number) => {
      const share = strength / (totals.get(feature) ?? strength);
      const firstStrength =
        sectionIndex > 0 ? (sectionStrengths[0]?.get(feature) ?? 0) : 0;
      const topicShare = (strengths.get(feature) ?? 0) ** TOPIC_EXPONENT;
      return (
        getWeight(feature, strength) *
        Math.sqrt(share) *
        (1 - firstStrength) *
        (1 - topicShare)
      );
    };
    createVector(section, getSectionWeight).forEach((weight, feature) =>
      postings.get(feature)?.push(sectionIndex, encodeWeight(weight)),
    );
  });
  return postings;
}

/** Awaits `yieldThread` after every small step, so that the caller can keep the JS thread free. */
export async function buildIndex(
  guides: IndexableGuide[],
  yieldThread: () => Promise<void>,
): Promise<IndexData> {
  const analyses: GuideAnalysis[] = [];
  const totalStrengths: FeatureVector = new Map();
  const wordCounts: FeatureVector = new Map();
  splitWords(INDEXING_LISTS.join(' ')).forEach(word =>
    addValue(wordCounts, word, 1),
  );
  for (const guide of guides) {
    await yieldThread();
    const analysis = analyzeGuide(guide);
    analysis.strengths.forEach((strength, feature) =>
      addValue(totalStrengths, feature, strength),
    );
    analysis.words.forEach(word => addValue(wordCounts, word, 1));
    analyses.push(analysis);
  }

  const specificities: FeatureVector = new Map();
  const postingLists = new Map<string, Posting[]>();
  for (const [guideIndex, analysis] of analyses.entries()) {
    await yieldThread();
    analysis.strengths.forEach((_strength, feature) => {
      if (!specificities.has(feature)) {
        const total = totalStrengths.get(feature) ?? 0;
        specificities.set(
          feature,
          computeSpecificity(feature, total, guides.length),
        );
        postingLists.set(feature, []);
      }
    });
    createPostings(analysis, guideIndex, specificities).forEach(
      (posting, feature) => postingLists.get(feature)?.push(posting),
    );
  }

  const buckets: IndexData['buckets'] = {};
  for (const [index, feature] of Array.from(postingLists.keys()).entries()) {
    if (index % FEATURES_PER_STEP === 0) {
      await yieldThread();
    }
    appendToBucket(buckets, [
      feature,
      encodeWeight(specificities.get(feature) ?? 0),
      postingLists.get(feature) ?? [],
    ]);
  }
  await yieldThread();
  const vocabulary: IndexData['vocabulary'] = {};
  wordCounts.forEach((count, word) => {
    (vocabulary[word.charAt(0)] ??= []).push([word, count]);
  });
  return { guides: analyses.map(({ guide }) => guide), buckets, vocabulary };
}
