import type { ChatMessage } from '../../models/chat';
import type { Orm } from '../Database';
import { chatMessagesTable } from '../schema/chat';

export function readChatMessages(orm: Orm): Promise<ChatMessage[]> {
  return orm
    .select()
    .from(chatMessagesTable)
    .orderBy(chatMessagesTable.sequence)
    .all();
}

export async function appendChatMessages(
  orm: Orm,
  messages: ChatMessage[],
): Promise<void> {
  await orm.insert(chatMessagesTable).values(messages);
}
