import { readBundledContent } from '../../dev/node/readBundledContent';
import { buildIndex } from '../../src/services/retrieval/buildIndex';
import { resolveQuestion } from '../../src/services/retrieval/resolveQuestion';
import { SearchIndex } from '../../src/services/retrieval/SearchIndex';
import { selectAnswer } from '../../src/services/retrieval/selectAnswer';

/** The app's own guides, passed through `transformGuide` and indexed without storage. */
export async function loadLibrary(transformGuide = guide => guide) {
  const { packFiles, englishWords } = readBundledContent();
  const guides = Object.values(packFiles).flatMap(json =>
    JSON.parse(json).guides.map(transformGuide),
  );
  const allPackIds = guides.map(guide => guide.packId);
  const index = new SearchIndex(
    await buildIndex(guides, async () => {}),
    englishWords,
  );

  /** `options`: `packIds`, `scoreEmbedding` and RetrievalOptions. `chunkId` is null for a refusal. */
  function askQuestion(question, options = {}) {
    const { packIds = allPackIds, scoreEmbedding } = options;
    const { query, text } = resolveQuestion(index, question, options);
    const selection = selectAnswer(index, query, packIds, scoreEmbedding);
    const best = selection.chunks?.[0];
    return {
      ...selection,
      resolvedQuestion: text,
      guideId: best?.guide.id ?? null,
      chunkId: best ? `${best.guide.id}#${best.section.id}` : null,
    };
  }

  return { guides, index, askQuestion };
}
