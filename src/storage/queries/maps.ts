import { eq, inArray, sql } from 'drizzle-orm';
import type { MapRegion } from '../../models/mapRegion';
import type { Orm } from '../Database';
import { mapRegionsTable, mapTilesTable } from '../schema/maps';

export type TileRecord = typeof mapTilesTable.$inferSelect;

/** Oldest first. */
export async function readRegions(
  orm: Orm,
  { isDeleted }: { isDeleted: boolean },
): Promise<MapRegion[]> {
  const rows = await orm
    .select()
    .from(mapRegionsTable)
    .where(eq(mapRegionsTable.isDeleted, isDeleted))
    .orderBy(sql`rowid`);
  return rows.map(row => row.region);
}

export async function writeRegion(orm: Orm, region: MapRegion): Promise<void> {
  await orm
    .insert(mapRegionsTable)
    .values({ id: region.id, region, isDeleted: false })
    .onConflictDoUpdate({ target: mapRegionsTable.id, set: { region } });
}

export async function markRegionDeleted(
  orm: Orm,
  regionId: string,
): Promise<void> {
  await orm
    .update(mapRegionsTable)
    .set({ isDeleted: true })
    .where(eq(mapRegionsTable.id, regionId));
}

/** Also deletes the region's resources, by cascade. */
export async function deleteRegionRow(
  orm: Orm,
  regionId: string,
): Promise<void> {
  await orm.delete(mapRegionsTable).where(eq(mapRegionsTable.id, regionId));
}

export function readTileRecord(
  orm: Orm,
  key: string,
): Promise<TileRecord | undefined> {
  return orm
    .select()
    .from(mapTilesTable)
    .where(eq(mapTilesTable.key, key))
    .get();
}

export async function writeTileRecords(
  orm: Orm,
  records: TileRecord[],
): Promise<void> {
  await orm
    .insert(mapTilesTable)
    .values(records)
    .onConflictDoUpdate({
      target: mapTilesTable.key,
      set: { sizeBytes: sql`excluded.size_bytes` },
    });
}

export async function deleteTileRecords(
  orm: Orm,
  keys: string[],
): Promise<void> {
  await orm.delete(mapTilesTable).where(inArray(mapTilesTable.key, keys));
}

export async function sumTileBytes(orm: Orm): Promise<number> {
  const row = await orm
    .select({ byteCount: sql<number>`total(${mapTilesTable.sizeBytes})` })
    .from(mapTilesTable)
    .get();
  return row?.byteCount ?? 0;
}
