import { maxBy, uniqBy } from 'es-toolkit';
import type { GuideSearchResult } from '../../models/retrieval';
import { analyzeQuestion, type Query } from './analyzeQuestion';
import { extractTerms } from './extractTerms';
import { rankChunks, type RankedChunk } from './rankChunks';
import type { SearchIndex } from './SearchIndex';
import { splitWords } from './tokenize';

const MAX_RESULTS = 12;
const MAX_COMPLETIONS = 3;
const MIN_WHOLE_WORD_LENGTH = 4;
const MIN_SCORE_SHARE = 0.25;

/** The most frequent content words that start with `prefix`. */
function listCompletions(index: SearchIndex, prefix: string): string[] {
  const words = index
    .listWords(prefix.charAt(0))
    .filter(entry => entry[0].startsWith(prefix))
    .sort((first, second) => second[1] - first[1])
    .slice(0, 4 * MAX_COMPLETIONS)
    .map(([word]) => ({ word, key: extractTerms([word]).join(' ') }))
    .filter(({ key }) => key !== '');
  return uniqBy(words, ({ key }) => key)
    .slice(0, MAX_COMPLETIONS)
    .map(({ word }) => word);
}

/** One query for each reading of the last word, which may be half typed. */
function listQueries(index: SearchIndex, words: string[]): Query[] {
  const lastWord = words.at(-1) ?? '';
  const isLibraryWord = index
    .listWords(lastWord.charAt(0))
    .some(entry => entry[0] === lastWord);
  const completions =
    isLibraryWord && lastWord.length >= MIN_WHOLE_WORD_LENGTH
      ? []
      : listCompletions(index, lastWord);
  const endings =
    isLibraryWord || completions.length === 0
      ? [lastWord, ...completions]
      : completions;
  return endings.map(ending =>
    analyzeQuestion(index, [...words.slice(0, -1), ending].join(' ')),
  );
}

/** Only guides that mention the word being typed, so that each keystroke narrows the list. */
function findChunks(index: SearchIndex, query: Query): RankedChunk[] {
  const lastTerm =
    query.terms.filter(term => index.getSpecificity(term) > 0).at(-1) ?? '';
  return rankChunks(index, query).filter(
    ({ guide }) =>
      query.triageTargets.length > 0 || index.getStrength(guide, lastTerm) > 0,
  );
}

function matchesTitle(title: string, words: string[]): boolean {
  const titleText = ` ${splitWords(title).join(' ')}`;
  return words.every(word => titleText.includes(` ${word}`));
}

/** Guides whose title matches come first. Unlike the assistant, this lists weak matches too. */
export function searchGuides(
  index: SearchIndex,
  text: string,
): GuideSearchResult[] {
  const words = splitWords(text);
  if (words.length === 0) {
    return [];
  }
  const queries = listQueries(index, words);
  // "Baby not brea" is read as "breathing", never as "breast".
  const urgentQueries = queries.filter(query => query.triageTargets.length > 0);
  const chunks = (urgentQueries.length > 0 ? urgentQueries : queries)
    .flatMap(query => findChunks(index, query))
    .sort((first, second) => second.score - first.score);
  const minScore = MIN_SCORE_SHARE * (chunks[0]?.score ?? 0);
  const titleChunks = index.guides
    .filter(guide => matchesTitle(guide.title, words))
    .flatMap((guide): Pick<RankedChunk, 'guide' | 'section' | 'score'>[] => {
      const bestChunk = maxBy(
        chunks.filter(chunk => chunk.guide === guide),
        chunk => chunk.score,
      );
      return bestChunk
        ? [bestChunk]
        : guide.sections
            .slice(0, 1)
            .map(section => ({ guide, section, score: 0 }));
    })
    .sort((first, second) => second.score - first.score);
  return uniqBy(
    [...titleChunks, ...chunks.filter(({ score }) => score >= minScore)],
    ({ guide }) => guide,
  )
    .slice(0, MAX_RESULTS)
    .map(({ guide, section }) => ({
      guideId: guide.id,
      packId: guide.packId,
      title: guide.title,
      sectionId: section.id,
      heading: section.heading,
    }));
}
