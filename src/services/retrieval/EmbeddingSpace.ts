import { chunk as splitIntoBatches } from 'es-toolkit';
import type { Chunk } from '../../models/retrieval';
import { getPlainText } from '../../models/sectionBody';
import type { ChunkEmbedding } from '../../storage/queries/chunks';
import type { EmbeddingScorer } from './rankChunks';

const VECTORS_PER_STEP = 50;

export function getEmbeddedText({ guide, section }: Chunk): string {
  return `${guide.title}: ${section.heading}\n${getPlainText(section.body)}`;
}

/**
 * Compares vectors around the library's mean. Some embedders score any two texts above 0.8;
 * centering puts unrelated texts near 0 for all of them, so one weight suits any model.
 */
export class EmbeddingSpace {
  private constructor(
    private readonly vectors: Map<string, Float32Array>,
    private readonly mean: Float32Array,
  ) {}

  static async createSpace(
    embeddings: ChunkEmbedding[],
    yieldThread: () => Promise<void>,
  ): Promise<EmbeddingSpace> {
    const mean = new Float32Array(embeddings[0]?.vector.length ?? 0);
    for (const batch of splitIntoBatches(embeddings, VECTORS_PER_STEP)) {
      await yieldThread();
      batch.forEach(({ vector }) =>
        vector.forEach((value, index) => {
          mean[index] = (mean[index] ?? 0) + value / embeddings.length;
        }),
      );
    }
    return new EmbeddingSpace(
      new Map(embeddings.map(({ chunkId, vector }) => [chunkId, vector])),
      mean,
    );
  }

  createScorer(queryVector: Float32Array): EmbeddingScorer {
    return (guideId, sectionId) => {
      const vector = this.vectors.get(`${guideId}#${sectionId}`);
      return vector ? this.computeCosine(queryVector, vector) : 0;
    };
  }

  private computeCosine(first: Float32Array, second: Float32Array): number {
    let dotProduct = 0;
    let firstSquaredNorm = 0;
    let secondSquaredNorm = 0;
    for (let index = 0; index < this.mean.length; index += 1) {
      const center = this.mean[index] ?? 0;
      const firstValue = (first[index] ?? 0) - center;
      const secondValue = (second[index] ?? 0) - center;
      dotProduct += firstValue * secondValue;
      firstSquaredNorm += firstValue * firstValue;
      secondSquaredNorm += secondValue * secondValue;
    }
    const cosine = dotProduct / Math.sqrt(firstSquaredNorm * secondSquaredNorm);
    return Number.isFinite(cosine) ? cosine : 0;
  }
}
