import type { IndexedGuide } from './analyzeGuide';

const WEIGHT_SCALE = 10_000;
const BUCKET_KEY_LENGTH = 3;

/** One feature in one guide. Weights are encoded; the tail alternates section index and weight. */
export type Posting = [
  guideIndex: number,
  strength: number,
  guideWeight: number,
  ...sectionWeights: number[],
];

type FeatureEntry = [feature: string, specificity: number, postings: Posting[]];

export type WordCount = [word: string, count: number];

/** The JSON form of the index. */
export interface IndexData {
  guides: IndexedGuide[];
  /** One JSON `FeatureEntry` a line, by feature prefix. A question parses only the lines it needs. */
  buckets: Record<string, string>;
  /** Words as written, by first character. */
  vocabulary: Record<string, WordCount[]>;
}

export function encodeWeight(weight: number): number {
  return Math.round(weight * WEIGHT_SCALE);
}

export function appendToBucket(
  buckets: IndexData['buckets'],
  entry: FeatureEntry,
): void {
  const key = entry[0].slice(0, BUCKET_KEY_LENGTH);
  buckets[key] = `${buckets[key] ?? ''}${JSON.stringify(entry)}\n`;
}

/** An inverted index of normalized vectors: one for each guide and one for each of its sections. */
export class SearchIndex {
  private readonly parsedEntries = new Map<string, FeatureEntry>();

  /** `englishWords`: see `BundledContent`. */
  constructor(
    private readonly data: IndexData,
    private readonly englishWords: string,
  ) {}

  get guides(): IndexedGuide[] {
    return this.data.guides;
  }

  isEnglishWord(word: string): boolean {
    return this.englishWords.includes(` ${word} `);
  }

  listWords(firstCharacter: string): WordCount[] {
    return this.data.vocabulary[firstCharacter] ?? [];
  }

  /** From 0 to 1; 0 for a feature that no guide has. */
  getSpecificity(feature: string): number {
    return (this.findEntry(feature)?.[1] ?? 0) / WEIGHT_SCALE;
  }

  /** How much `guide` is about `feature`, from 0 to 1. */
  getStrength(guide: IndexedGuide, feature: string): number {
    const posting = this.findEntry(feature)?.[2].find(
      candidate => this.guides[candidate[0]] === guide,
    );
    return (posting?.[1] ?? 0) / WEIGHT_SCALE;
  }

  /** The cosine of `features` with every guide, in the order of `guides`. */
  computeGuideCosines(features: string[]): number[] {
    const cosines = this.guides.map(() => 0);
    this.visitPostings(features, (posting, queryWeight) => {
      cosines[posting[0]] =
        (cosines[posting[0]] ?? 0) + queryWeight * posting[2];
    });
    return cosines;
  }

  /** The cosine of `features` with every section of each of `guides`. */
  computeSectionCosines(
    features: string[],
    guides: IndexedGuide[],
  ): Map<IndexedGuide | undefined, number[]> {
    const cosinesByGuide = new Map<IndexedGuide | undefined, number[]>(
      guides.map(guide => [guide, guide.sections.map(() => 0)]),
    );
    this.visitPostings(features, (posting, queryWeight) => {
      const cosines = cosinesByGuide.get(this.guides[posting[0]]);
      for (let offset = 3; cosines && offset < posting.length; offset += 2) {
        const sectionIndex = posting[offset] ?? 0;
        const weight = posting[offset + 1] ?? 0;
        cosines[sectionIndex] =
          (cosines[sectionIndex] ?? 0) + queryWeight * weight;
      }
    });
    return cosinesByGuide;
  }

  /** `queryWeight` is the feature's share of the unit query vector, scaled to decode a posting. */
  private visitPostings(
    features: string[],
    visit: (posting: Posting, queryWeight: number) => void,
  ): void {
    const entries = features
      .map(feature => this.findEntry(feature))
      .filter(entry => entry !== undefined);
    const norm = Math.hypot(...entries.map(entry => entry[1]));
    for (const [, specificity, postings] of entries) {
      const queryWeight = specificity / norm / WEIGHT_SCALE;
      postings.forEach(posting => visit(posting, queryWeight));
    }
  }

  private findEntry(feature: string): FeatureEntry | undefined {
    if (!this.parsedEntries.has(feature)) {
      const lines =
        this.data.buckets[feature.slice(0, BUCKET_KEY_LENGTH)] ?? '';
      const start = lines.indexOf(`["${feature}",`);
      if (start >= 0) {
        const line = lines.slice(start, lines.indexOf('\n', start));
        this.parsedEntries.set(feature, JSON.parse(line));
      }
    }
    return this.parsedEntries.get(feature);
  }
}
