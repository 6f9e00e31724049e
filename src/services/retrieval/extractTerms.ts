import { getLexicon } from './lexicon';
import { stemWord } from './tokenize';

const PAIR_WINDOW = 3;
const PAIR_SEPARATOR = '+';

/** Stems `words`, rewrites synonyms to their concept, and drops stop words and small numbers. */
export function extractTerms(words: string[]): string[] {
  const { fillerWords, rulesByFirstStem, stopTerms } = getLexicon();
  const stems = words.filter(word => !fillerWords.has(word)).map(stemWord);
  const terms: string[] = [];
  let nextIndex = 0;
  stems.forEach((stem, index) => {
    if (index < nextIndex) {
      return;
    }
    const rule = rulesByFirstStem
      .get(stem)
      ?.find(candidate =>
        candidate.stems.every((part, offset) => part === stems[index + offset]),
      );
    if (rule) {
      terms.push(...rule.terms);
      nextIndex = index + rule.stems.length;
    } else if (!stopTerms.has(stem) && !/^(\d\d?|.)$/.test(stem)) {
      terms.push(stem);
    }
  });
  return terms;
}

/** Unordered pairs of nearby terms, so that "dog bite" matches "bitten by a dog". */
export function extractPairs(terms: string[]): string[] {
  return terms.flatMap((term, index) =>
    terms
      .slice(index + 1, index + 1 + PAIR_WINDOW)
      .filter(other => other !== term)
      .map(other =>
        term < other
          ? term + PAIR_SEPARATOR + other
          : other + PAIR_SEPARATOR + term,
      ),
  );
}

/** The two terms of a pair, or the one term of any other feature. */
export function splitFeature(feature: string): string[] {
  return feature.split(PAIR_SEPARATOR);
}
