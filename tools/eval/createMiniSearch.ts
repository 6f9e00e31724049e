import MiniSearch from 'minisearch';
import type { Guide } from '../../src/models/guide';
import { getLexicon } from '../../src/services/retrieval/lexicon';
import { splitWords, stemWord } from '../../src/services/retrieval/tokenize';

function processTerm(word: string): string | null {
  const { fillerWords, stopTerms } = getLexicon();
  const stem = stemWord(word);
  return fillerWords.has(word) || stopTerms.has(stem) ? null : stem;
}

/** A strong baseline: the same text, search terms, stemmer and stop words, with fuzzy matching. */
export const MINISEARCH_OPTIONS = {
  fields: ['title', 'heading', 'searchTerms', 'body'],
  storeFields: ['guideId', 'sectionId'],
  tokenize: splitWords,
  processTerm,
  searchOptions: { boost: { title: 2, searchTerms: 2 }, fuzzy: 0.2 },
};

export function createMiniSearch(guides: Guide[]): MiniSearch {
  const miniSearch = new MiniSearch(MINISEARCH_OPTIONS);
  miniSearch.addAll(
    guides.flatMap(guide =>
      guide.sections.map((section, index) => ({
        id: `${guide.id}#${section.id}`,
        guideId: guide.id,
        sectionId: section.id,
        title: guide.title,
        heading: section.heading,
        searchTerms: section.searchTerms
          .concat(index === 0 ? guide.searchTerms : [])
          .join('\n'),
        body: section.body,
      })),
    ),
  );
  return miniSearch;
}
