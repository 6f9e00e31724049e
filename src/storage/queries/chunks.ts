import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { Guide } from '../../models/guide';
import type { Orm } from '../Database';
import { chunksTable, guidesTable } from '../schema/packs';

export interface ChunkEmbedding {
  /** `<guide id>#<section id>`. */
  chunkId: string;
  vector: Float32Array;
}

export async function readPackGuides(
  orm: Orm,
  packId: string,
): Promise<Guide[]> {
  const rows = await orm
    .select()
    .from(guidesTable)
    .where(eq(guidesTable.packId, packId));
  return rows.map(row => row.guide);
}

/** Any chunk that has no embedding from `modelId`. */
export function readUnembeddedChunk(orm: Orm, modelId: string) {
  return orm
    .select({
      id: chunksTable.id,
      guideId: chunksTable.guideId,
      sectionId: chunksTable.sectionId,
      text: chunksTable.text,
    })
    .from(chunksTable)
    .where(
      or(
        isNull(chunksTable.embeddingModelId),
        ne(chunksTable.embeddingModelId, modelId),
      ),
    )
    .limit(1)
    .get();
}

/** Does nothing if a pack update has replaced `chunk.text` meanwhile. */
export async function writeChunkEmbedding(
  orm: Orm,
  chunk: { id: string; text: string },
  modelId: string,
  vector: Float32Array,
): Promise<void> {
  await orm
    .update(chunksTable)
    .set({
      embedding: new Uint8Array(vector.slice().buffer),
      embeddingModelId: modelId,
    })
    .where(and(eq(chunksTable.id, chunk.id), eq(chunksTable.text, chunk.text)));
}

export async function readChunkEmbeddings(
  orm: Orm,
  modelId: string,
): Promise<ChunkEmbedding[]> {
  const rows = await orm
    .select({ id: chunksTable.id, embedding: chunksTable.embedding })
    .from(chunksTable)
    .where(eq(chunksTable.embeddingModelId, modelId));
  return rows.map(({ id, embedding }) => ({
    chunkId: id,
    // The copy is aligned to 4 bytes, which the driver's view may not be.
    vector: new Float32Array(new Uint8Array(embedding ?? []).buffer),
  }));
}
