import { eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Resource } from '../../models/resource';
import type { Database, Orm } from '../Database';
import { mapRegionsTable, resourcePagesTable } from '../schema/maps';

// Resources are only ever read in full, and one JSON.parse per page is cheaper than a row each.
const PAGE_SIZE = 500;

export function replaceResources(
  database: Database,
  regionId: string,
  resources: Resource[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction
      .delete(resourcePagesTable)
      .where(eq(resourcePagesTable.regionId, regionId));
    for (const page of chunk(resources, PAGE_SIZE)) {
      await transaction
        .insert(resourcePagesTable)
        .values({ regionId, resources: page });
    }
  });
}

/** Oldest first, without the pages of deleted regions. */
export async function listResourcePageIds(orm: Orm): Promise<number[]> {
  const rows = await orm
    .select({ id: resourcePagesTable.id })
    .from(resourcePagesTable)
    .innerJoin(
      mapRegionsTable,
      eq(mapRegionsTable.id, resourcePagesTable.regionId),
    )
    .where(eq(mapRegionsTable.isDeleted, false))
    .orderBy(resourcePagesTable.id);
  return rows.map(row => row.id);
}

export async function readResourcePage(
  orm: Orm,
  pageId: number,
): Promise<Resource[]> {
  const row = await orm
    .select()
    .from(resourcePagesTable)
    .where(eq(resourcePagesTable.id, pageId))
    .get();
  return row?.resources ?? [];
}

export async function sumResourceBytes(orm: Orm): Promise<number> {
  const row = await orm
    .select({
      byteCount: sql<number>`total(octet_length(${resourcePagesTable.resources}))`,
    })
    .from(resourcePagesTable)
    .get();
  return row?.byteCount ?? 0;
}
