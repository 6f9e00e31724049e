import { eq } from 'drizzle-orm';
import type { ZodType } from 'zod';
import type { Orm } from '../Database';
import { documentsTable } from '../schema/documents';

/** Reads a singleton JSON value, such as the settings. Resolves to null when none is stored. */
export async function readDocument<Value>(
  orm: Orm,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const row = await orm
    .select()
    .from(documentsTable)
    .where(eq(documentsTable.key, key))
    .get();
  return row ? schema.parse(row.value) : null;
}

export async function writeDocument(
  orm: Orm,
  key: string,
  value: object,
): Promise<void> {
  await orm
    .insert(documentsTable)
    .values({ key, value })
    .onConflictDoUpdate({ target: documentsTable.key, set: { value } });
}
