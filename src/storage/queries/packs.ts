import { eq, inArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Guide } from '../../models/guide';
import type { Database, Orm } from '../Database';
import { chunksTable, guidesTable, packsTable } from '../schema/packs';

// Well below SQLite's limit of 32,766 parameters in a statement.
const ROWS_PER_INSERT = 200;

export type InstalledPack = typeof packsTable.$inferSelect;

export function readInstalledPacks(orm: Orm): Promise<InstalledPack[]> {
  return orm.select().from(packsTable).all();
}

/** Also deletes the pack's guides and chunks, by cascade. */
export async function deletePack(orm: Orm, packId: string): Promise<void> {
  await orm.delete(packsTable).where(eq(packsTable.id, packId));
}

/** Replaces any installed version in one transaction. */
export function writePack(
  database: Database,
  pack: InstalledPack,
  guides: Guide[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    await deletePack(transaction, pack.id);
    await transaction.insert(packsTable).values(pack);
    await transaction
      .insert(guidesTable)
      .values(guides.map(guide => ({ id: guide.id, packId: pack.id, guide })));
    const chunkRows = guides.flatMap(guide =>
      guide.sections.map(section => ({
        id: `${guide.id}#${section.id}`,
        guideId: guide.id,
        sectionId: section.id,
        text: section.body,
      })),
    );
    for (const rows of chunk(chunkRows, ROWS_PER_INSERT)) {
      await transaction.insert(chunksTable).values(rows);
    }
  });
}

/** Omits the ids that are not installed. */
export async function readGuides(
  orm: Orm,
  guideIds: string[],
): Promise<Map<string, Guide>> {
  const rows = await orm
    .select()
    .from(guidesTable)
    .where(inArray(guidesTable.id, guideIds));
  return new Map(rows.map(row => [row.id, row.guide]));
}

export async function readAllGuides(orm: Orm): Promise<Guide[]> {
  const rows = await orm.select().from(guidesTable).orderBy(guidesTable.id);
  return rows.map(row => row.guide);
}
