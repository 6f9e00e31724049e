import type { Chunk } from '../../models/retrieval';
import type { PackService } from '../packs/PackService';

/** Null when the guide was deleted or replaced after its id was looked up. */
export async function readChunk(
  packs: PackService,
  guideId: string,
  sectionId: string,
): Promise<Chunk | null> {
  const guide = await packs.getGuide(guideId);
  const section = guide?.sections.find(({ id }) => id === sectionId);
  return guide && section ? { guide, section } : null;
}
