import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Citation, ReplyDetails } from '../../models/chat';
import { defineJsonColumn } from './columns';

export const chatMessagesTable = sqliteTable('chat_messages', {
  // Orders the chat; createdAt can go backwards when the clock is corrected.
  sequence: integer('sequence').primaryKey(),
  id: text('id').notNull(),
  role: text('role', { enum: ['user', 'assistant'] }).notNull(),
  text: text('text').notNull(),
  citations: defineJsonColumn<Citation[]>('citations').notNull(),
  details: defineJsonColumn<ReplyDetails>('details'),
  createdAt: integer('created_at').notNull(),
});
