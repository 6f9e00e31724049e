import type { Guide } from '../../models/guide';
import type { Chunk } from '../../models/retrieval';
import type { PackService } from '../packs/PackService';

/** Null when the guide was deleted or replaced after its id was looked up. */
export function findChunk(
  guide: Guide | null | undefined,
  sectionId: string,
): Chunk | null {
  const section = guide?.sections.find(({ id }) => id === sectionId);
  return guide && section ? { guide, section } : null;
}

export async function readChunk(
  packs: PackService,
  guideId: string,
  sectionId: string,
): Promise<Chunk | null> {
  return findChunk(await packs.getGuide(guideId), sectionId);
}
