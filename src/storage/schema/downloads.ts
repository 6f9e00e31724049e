import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DownloadJob, DownloadStatus } from '../../models/download';
import { defineJsonColumn } from './columns';

export const downloadsTable = sqliteTable('downloads', {
  key: text('key').primaryKey(),
  job: defineJsonColumn<DownloadJob>('job').notNull(),
  status: defineJsonColumn<DownloadStatus>('status').notNull(),
});
