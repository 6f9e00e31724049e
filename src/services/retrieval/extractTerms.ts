import { isEqual } from 'es-toolkit';
import { getLexicon } from './lexicon';
import { splitWords, stemWord } from './tokenize';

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

/** The concept that `label` names outright: "heart attack" names one, but "should I move them" does not. */
export function extractTopicTerm(label: string): string | undefined {
  const words = splitWords(label);
  const stems = words.map(stemWord);
  const isOneConcept =
    words.length === 1 ||
    getLexicon()
      .rulesByFirstStem.get(stems[0] ?? '')
      ?.some(rule => isEqual(rule.stems, stems));
  return isOneConcept ? extractTerms(words)[0] : undefined;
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

/** A guide has this feature when one of its search terms names `term` outright. */
export function getTopicFeature(term: string): string {
  return term + PAIR_SEPARATOR + term;
}

/** The two terms of a pair, or the one term of any other feature. */
export function splitFeature(feature: string): string[] {
  return feature.split(PAIR_SEPARATOR);
}
