import { sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Orm } from '../Database';
import { alertResponsesTable, alertsTable } from '../schema/alerts';
import { chatMessagesTable } from '../schema/chat';
import { resourcePagesTable } from '../schema/maps';
import { chunksTable, guidesTable } from '../schema/packs';

async function sumColumnBytes(
  orm: Orm,
  columns: SQLiteColumn[],
): Promise<number> {
  let totalBytes = 0;
  for (const column of columns) {
    const [byteCount] = await orm.get<[number]>(
      sql`select total(octet_length(${column})) from ${column.table}`,
    );
    totalBytes += byteCount;
  }
  return totalBytes;
}

/** Bytes of content by kind, and of every page in use as `totalBytes`. */
export async function readDatabaseUsage(orm: Orm) {
  const { text, citations, details } = chatMessagesTable;
  const [totalBytes] = await orm.get<[number]>(
    sql`select (page_count - freelist_count) * page_size
        from pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  const contentBytes = {
    guides: await sumColumnBytes(orm, [
      guidesTable.guide,
      chunksTable.text,
      chunksTable.embedding,
    ]),
    resources: await sumColumnBytes(orm, [resourcePagesTable.resources]),
    chat: await sumColumnBytes(orm, [text, citations, details]),
    alerts: await sumColumnBytes(orm, [
      alertsTable.alert,
      alertResponsesTable.body,
    ]),
  };
  return { totalBytes, contentBytes };
}
