import { eq } from 'drizzle-orm';
import {
  getDownloadKey,
  type DownloadJob,
  type DownloadStatus,
} from '../../models/download';
import type { Orm } from '../Database';
import { downloadsTable } from '../schema/downloads';

export function readDownloads(orm: Orm) {
  return orm.select().from(downloadsTable).all();
}

export async function writeDownload(
  orm: Orm,
  job: DownloadJob,
  status: DownloadStatus,
): Promise<void> {
  await orm
    .insert(downloadsTable)
    .values({ key: getDownloadKey(job), job, status })
    .onConflictDoUpdate({ target: downloadsTable.key, set: { job, status } });
}

export async function deleteDownload(orm: Orm, key: string): Promise<void> {
  await orm.delete(downloadsTable).where(eq(downloadsTable.key, key));
}
