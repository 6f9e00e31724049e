import { maxBy } from 'es-toolkit';
import type { Guide } from '../../src/models/guide';
import type { Chunk } from '../../src/models/retrieval';
import type { Services } from '../../src/services/app/services';
import { readChunk } from '../../src/services/retrieval/readChunk';
import { readChunkEmbeddings } from '../../src/storage/queries/chunks';
import { readAllGuides } from '../../src/storage/queries/packs';
import { createMiniSearch } from './createMiniSearch';

export interface System {
  name: string;
  /** Resolves to null for a refusal. */
  answerQuestion(question: string): Promise<Chunk | null>;
}

export function createAssistantSystem({ retrieval }: Services): System {
  return {
    name: 'Holdfast',
    async answerQuestion(question) {
      const result = await retrieval.retrieveGuidance(question);
      return result.kind === 'found' ? result.chunks[0] : null;
    },
  };
}

function createKeywordSystem({ packs }: Services, guides: Guide[]): System {
  const miniSearch = createMiniSearch(guides);
  return {
    name: 'MiniSearch',
    async answerQuestion(question) {
      const [best] = miniSearch.search(question);
      return best ? readChunk(packs, best.guideId, best.sectionId) : null;
    },
  };
}

async function createEmbeddingSystem(
  { storage, packs, languageModels }: Services,
  embedderId: string,
): Promise<System> {
  const embeddings = await readChunkEmbeddings(
    storage.database.orm,
    embedderId,
  );
  return {
    name: 'Embedding cosine',
    async answerQuestion(question) {
      const [query] = await languageModels.embedTexts([question], 'query');
      const best = maxBy(embeddings, ({ vector }) =>
        vector.reduce(
          (sum, value, index) => sum + value * (query?.[index] ?? 0),
          0,
        ),
      );
      const [guideId = '', sectionId = ''] = best?.chunkId.split('#') ?? [];
      return readChunk(packs, guideId, sectionId);
    },
  };
}

/** The baselines have no threshold, so they refuse only when nothing matches. */
export async function createBaselines(services: Services): Promise<System[]> {
  const { storage, languageModels } = services;
  const guides = await readAllGuides(storage.database.orm);
  const { embedderId } = languageModels.store.getState();
  return [
    createKeywordSystem(services, guides),
    ...(embedderId ? [await createEmbeddingSystem(services, embedderId)] : []),
  ];
}
