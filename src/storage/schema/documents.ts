import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineJsonColumn } from './columns';

export const documentsTable = sqliteTable('documents', {
  key: text('key').primaryKey(),
  value: defineJsonColumn<unknown>('value').notNull(),
});
