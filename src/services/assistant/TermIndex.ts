import { extractTerms } from './extractTerms';

export interface Match<Item> {
  item: Item;
  score: number;
}

type TermWeights = Map<string, number>;

function countTerms(text: string): TermWeights {
  const counts: TermWeights = new Map();
  for (const term of extractTerms(text)) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

/** Ranks items by the cosine of their TF-IDF vectors. */
export class TermIndex<Item> {
  private readonly documentFrequencies = new Map<string, number>();
  private readonly documents: { item: Item; vector: TermWeights }[];
  private readonly documentCount: number;

  constructor(items: Item[], getText: (item: Item) => string) {
    const countedItems = items.map(item => ({
      item,
      counts: countTerms(getText(item)),
    }));
    for (const term of countedItems.flatMap(({ counts }) => [
      ...counts.keys(),
    ])) {
      this.documentFrequencies.set(
        term,
        (this.documentFrequencies.get(term) ?? 0) + 1,
      );
    }
    this.documentCount = items.length;
    this.documents = countedItems.map(({ item, counts }) => ({
      item,
      vector: this.createUnitVector(counts),
    }));
  }

  /** Returns every item that shares a term with `query`, best first. */
  findMatches(query: string): Match<Item>[] {
    const queryWeights = [...this.createUnitVector(countTerms(query))];
    return this.documents
      .map(({ item, vector }) => ({
        item,
        score: queryWeights.reduce(
          (sum, [term, weight]) => sum + weight * (vector.get(term) ?? 0),
          0,
        ),
      }))
      .filter(match => match.score > 0)
      .sort((first, second) => second.score - first.score);
  }

  private createUnitVector(counts: TermWeights): TermWeights {
    const weights = [...counts].map(([term, count]) => {
      const documentFrequency = this.documentFrequencies.get(term) ?? 0;
      return [
        term,
        (1 + Math.log(count)) *
          Math.log(1 + this.documentCount / (1 + documentFrequency)),
      ] as const;
    });
    const norm = Math.hypot(...weights.map(([, weight]) => weight));
    return new Map(weights.map(([term, weight]) => [term, weight / norm]));
  }
}
