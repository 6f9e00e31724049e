import { and, eq, gt, notInArray, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import type { StoredAlert } from '../../models/alert';
import type { PollRecord } from '../../models/alertProvider';
import type { Database, Orm } from '../Database';
import {
  alertProvidersTable,
  alertResponsesTable,
  alertsTable,
} from '../schema/alerts';

// Bounds the time spent serializing polygons for one statement.
const ROWS_PER_INSERT = 20;
// Alerts load while Home is showing, and a press on SOS waits for one page to be parsed.
const ROWS_PER_SELECT = 100;

export type CachedResponse = typeof alertResponsesTable.$inferSelect;

function readAlertPage(orm: Orm, afterRowId: number) {
  const rowId = sql<number>`rowid`;
  return orm
    .select({ rowId, alert: alertsTable.alert })
    .from(alertsTable)
    .where(gt(rowId, afterRowId))
    .orderBy(rowId)
    .limit(ROWS_PER_SELECT)
    .all();
}

export async function readAlerts(orm: Orm): Promise<StoredAlert[]> {
  let page = await readAlertPage(orm, 0);
  const rows = [...page];
  while (page.length === ROWS_PER_SELECT) {
    page = await readAlertPage(orm, page.at(-1)!.rowId);
    rows.push(...page);
  }
  return rows.map(row => row.alert);
}

export function readPollRecords(orm: Orm): Promise<PollRecord[]> {
  return orm.select().from(alertProvidersTable).all();
}

/** Atomically replaces the record and all alerts of the provider `record.code`. */
export function writeProviderAlerts(
  database: Database,
  record: PollRecord,
  alerts: StoredAlert[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction
      .insert(alertProvidersTable)
      .values(record)
      .onConflictDoUpdate({ target: alertProvidersTable.code, set: record });
    await transaction
      .delete(alertsTable)
      .where(eq(alertsTable.provider, record.code));
    const rows = alerts.map(alert => ({
      key: alert.key,
      provider: record.code,
      alert,
    }));
    for (const rowChunk of chunk(rows, ROWS_PER_INSERT)) {
      await transaction.insert(alertsTable).values(rowChunk);
    }
  });
}

export function readCachedResponse(
  orm: Orm,
  provider: string,
  url: string,
): Promise<CachedResponse | undefined> {
  return orm
    .select()
    .from(alertResponsesTable)
    .where(
      and(
        eq(alertResponsesTable.provider, provider),
        eq(alertResponsesTable.url, url),
      ),
    )
    .get();
}

export async function writeCachedResponse(
  orm: Orm,
  response: CachedResponse,
): Promise<void> {
  await orm
    .insert(alertResponsesTable)
    .values(response)
    .onConflictDoUpdate({
      target: [alertResponsesTable.provider, alertResponsesTable.url],
      set: response,
    });
}

export async function pruneCachedResponses(
  orm: Orm,
  provider: string,
  retainedUrls: string[],
): Promise<void> {
  await orm
    .delete(alertResponsesTable)
    .where(
      and(
        eq(alertResponsesTable.provider, provider),
        notInArray(alertResponsesTable.url, retainedUrls),
      ),
    );
}
