import { desc, eq } from 'drizzle-orm';
import type { ChatMessage } from '../../models/chat';
import type { Orm } from '../Database';
import { chatMessagesTable } from '../schema/chat';

/** Oldest first. */
export async function readLatestChatMessages(
  orm: Orm,
  limit: number,
): Promise<ChatMessage[]> {
  const messages = await orm
    .select()
    .from(chatMessagesTable)
    .orderBy(desc(chatMessagesTable.sequence))
    .limit(limit)
    .all();
  return messages.reverse();
}

export async function appendChatMessages(
  orm: Orm,
  messages: ChatMessage[],
): Promise<void> {
  await orm.insert(chatMessagesTable).values(messages);
}

export async function updateChatMessage(
  orm: Orm,
  { id, citations, details }: ChatMessage,
): Promise<void> {
  // `id` has no index; scanning from the newest row finds a recent message at once.
  const sequence = orm
    .select({ sequence: chatMessagesTable.sequence })
    .from(chatMessagesTable)
    .where(eq(chatMessagesTable.id, id))
    .orderBy(desc(chatMessagesTable.sequence))
    .limit(1);
  await orm
    .update(chatMessagesTable)
    .set({ citations, details })
    .where(eq(chatMessagesTable.sequence, sequence));
}

export async function deleteChatMessages(orm: Orm): Promise<void> {
  await orm.delete(chatMessagesTable);
}
