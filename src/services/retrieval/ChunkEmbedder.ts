import { Mutex } from 'async-mutex';
import {
  readChunkEmbeddings,
  readUnembeddedChunk,
  writeChunkEmbedding,
} from '../../storage/queries/chunks';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import { EmbeddingSpace, getEmbeddedText } from './EmbeddingSpace';
import type { EmbeddingScorer } from './rankChunks';
import { readChunk } from './readChunk';

/** The longest that an answer waits for a loaded embedder. */
export const QUERY_EMBEDDING_TIMEOUT_MS = 80;

export type RetrievalDependencies = Dependencies<
  | 'device'
  | 'scope'
  | 'system'
  | 'settings'
  | 'storage'
  | 'packs'
  | 'languageModels'
>;

/** Keeps an embedding of every installed chunk. Each is stored as it is computed, so the work resumes anywhere. */
export class ChunkEmbedder {
  private readonly updateMutex = new Mutex();
  /** Null until every chunk is embedded; a partial set would favor the chunks that came first. */
  private space: EmbeddingSpace | null = null;
  private invalidationCount = 0;
  /** Whether the model has answered since it could last have been unloaded. */
  private isModelLoaded = false;

  constructor(
    private readonly dependencies: RetrievalDependencies,
    requestUpdate: () => void,
  ) {
    const { scope, system, settings, packs, languageModels } = dependencies;
    const handleForegroundChange = () => {
      this.isModelLoaded = false;
      requestUpdate();
    };
    const invalidateSpace = () => {
      this.space = null;
      this.invalidationCount += 1;
      requestUpdate();
    };
    [
      subscribeToValue(
        languageModels.store,
        state => state.embedderId,
        invalidateSpace,
      ),
      subscribeToValue(
        packs.store,
        state => state.installedPacks,
        invalidateSpace,
      ),
      subscribeToValue(
        system.store,
        state => state.isForeground,
        handleForegroundChange,
      ),
      subscribeToValue(
        settings.store,
        state => state.isLowBatteryMode,
        requestUpdate,
      ),
    ].forEach(cleanup => scope.addCleanup(cleanup));
  }

  /** Resolves when every chunk is embedded, or the work has had to stop. */
  updateEmbeddings(): Promise<void> {
    const { device, storage, languageModels } = this.dependencies;
    return this.updateMutex.runExclusive(async () => {
      const { embedderId } = languageModels.store.getState();
      const { invalidationCount } = this;
      if (!embedderId || this.space || !(await this.embedChunks(embedderId))) {
        return;
      }
      const space = await EmbeddingSpace.createSpace(
        await readChunkEmbeddings(storage.database.orm, embedderId),
        () => device.clock.yieldThread(),
      );
      if (invalidationCount === this.invalidationCount) {
        this.space = space;
      }
    });
  }

  /** Undefined when the embeddings are incomplete, or the embedder is loading, slow or failing. */
  async createScorer(question: string): Promise<EmbeddingScorer | undefined> {
    const { scope } = this.dependencies;
    const { space } = this;
    if (!space || this.isPaused()) {
      return undefined;
    }
    const queryVectors = this.embedTexts([question], 'query').catch(() => []);
    if (!this.isModelLoaded) {
      // The call above loads the model for the next question.
      return undefined;
    }
    const [queryVector] = await Promise.race([
      queryVectors,
      new Promise<[]>(resolve =>
        scope.setTimer(() => resolve([]), QUERY_EMBEDDING_TIMEOUT_MS),
      ),
    ]);
    return queryVector && space.createScorer(queryVector);
  }

  private async embedTexts(texts: string[], kind: 'query' | 'document') {
    const vectors = await this.dependencies.languageModels.embedTexts(
      texts,
      kind,
    );
    this.isModelLoaded = true;
    return vectors;
  }

  private isPaused(): boolean {
    const { system, settings } = this.dependencies;
    return (
      !system.store.getState().isForeground ||
      settings.store.getState().isLowBatteryMode
    );
  }

  /** Resolves to whether every chunk now has an embedding from `embedderId`. */
  private async embedChunks(embedderId: string): Promise<boolean> {
    const { scope, storage, packs, languageModels } = this.dependencies;
    const { orm } = storage.database;
    const canContinue = () =>
      !scope.isClosed &&
      !this.isPaused() &&
      languageModels.store.getState().embedderId === embedderId;
    let row = await readUnembeddedChunk(orm, embedderId);
    while (row && canContinue()) {
      const chunk = await readChunk(packs, row.guideId, row.sectionId);
      const [vector] = await this.embedTexts(
        chunk ? [getEmbeddedText(chunk)] : [],
        'document',
      )
        // Leaving the foreground unloads the model, which rejects the call in progress.
        .catch(error => (canContinue() ? Promise.reject(error) : []));
      if (!vector) {
        return false;
      }
      await writeChunkEmbedding(orm, row, embedderId, vector);
      row = await readUnembeddedChunk(orm, embedderId);
    }
    return !row;
  }
}
