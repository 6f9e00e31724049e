import { Mutex } from 'async-mutex';
import { compact } from 'es-toolkit';
import type { CancelTimer } from '../../device/clock';
import type {
  GuideSearchResult,
  RetrievalOptions,
  RetrievalResult,
} from '../../models/retrieval';
import { ChunkEmbedder, type RetrievalDependencies } from './ChunkEmbedder';
import { getLexicon } from './lexicon';
import { getContentKey, loadIndex } from './loadIndex';
import { findChunk } from './readChunk';
import { resolveQuestion } from './resolveQuestion';
import { searchGuides } from './searchGuides';
import type { SearchIndex } from './SearchIndex';
import { selectAnswer } from './selectAnswer';
import { clearStemCache } from './tokenize';

/** Keeps indexing clear of the launch, and lets "Install all" finish first. */
export const INDEXING_DELAY_MS = 2000;

export class RetrievalService {
  private readonly embedder: ChunkEmbedder;
  private readonly indexMutex = new Mutex();
  private loadedIndex: { libraryKey: string; index: SearchIndex } | null = null;
  private cancelIndexingTimer: CancelTimer | null = null;

  constructor(private readonly dependencies: RetrievalDependencies) {
    dependencies.scope.addCleanup(clearStemCache);
    this.embedder = new ChunkEmbedder(dependencies, () =>
      this.scheduleIndexing(),
    );
  }

  async retrieveGuidance(
    question: string,
    options: RetrievalOptions = {},
  ): Promise<RetrievalResult> {
    const { packs } = this.dependencies;
    await packs.initialLoad;
    const packIds = packs.store.getState().installedPacks.map(({ id }) => id);
    if (packIds.length === 0) {
      return { kind: 'noPacks' };
    }
    const index = await this.getIndex();
    const { query, text } = resolveQuestion(index, question, options);
    const scoreEmbedding = await this.embedder.createScorer(text);
    const selection = selectAnswer(index, query, packIds, scoreEmbedding);
    if (selection.kind === 'noGuidance') {
      return selection;
    }
    const guides = await packs.getGuides([
      ...selection.chunks.map(({ guide }) => guide.id),
      ...selection.runnerUpGuideIds,
    ]);
    const [bestChunk, ...otherChunks] = selection.chunks.map(
      ({ guide, section }) => findChunk(guides.get(guide.id), section.id),
    );
    if (!bestChunk) {
      return { kind: 'noGuidance', relatedPackIds: [], suggestedGuides: [] };
    }
    return {
      kind: 'found',
      chunks: [bestChunk, ...compact(otherChunks)],
      runnerUpGuides: compact(
        selection.runnerUpGuideIds.map(id => guides.get(id)),
      ),
      otherAgeGroups: selection.otherAgeGroups,
      resolvedQuestion: text,
    };
  }

  /** Treats the last word of `text` as a prefix. Includes guides that are not installed. */
  async searchGuides(text: string): Promise<GuideSearchResult[]> {
    return searchGuides(await this.getIndex(), text);
  }

  /** Does the one-time work that would otherwise delay the first question. */
  async preloadSearch(): Promise<void> {
    await this.getIndex();
    await this.dependencies.device.clock.yieldThread();
    getLexicon();
  }

  /** Loads the term index and computes missing embeddings. Runs by itself after every change. */
  async updateIndexes(): Promise<void> {
    await this.getIndex();
    await this.embedder.updateEmbeddings();
  }

  private scheduleIndexing(): void {
    const { scope, system, packs } = this.dependencies;
    this.cancelIndexingTimer?.();
    if (
      system.store.getState().isForeground &&
      packs.store.getState().installedPacks.length > 0
    ) {
      this.cancelIndexingTimer = scope.setTimer(
        () => scope.runTask(() => this.updateIndexes()),
        INDEXING_DELAY_MS,
      );
    }
  }

  private getIndex(): Promise<SearchIndex> {
    const { packs } = this.dependencies;
    return this.indexMutex.runExclusive(async () => {
      await packs.initialLoad;
      const libraryKey = packs.store
        .getState()
        .packs.map(pack => getContentKey(this.dependencies, pack))
        .join();
      if (this.loadedIndex?.libraryKey !== libraryKey) {
        const index = await loadIndex(this.dependencies);
        this.loadedIndex = { libraryKey, index };
      }
      return this.loadedIndex.index;
    });
  }
}
