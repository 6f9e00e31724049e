import { z } from 'zod';
import type { Device } from '../../device';
import { convertToBytes, convertToString } from '../../utils/bytes';
import { convertToWallTime } from '../../utils/wallClock';
import type { MessageStore } from './MessageStore';
import { decodeRecord } from './sosRecord';
import { MAX_AGE_MS } from './wire/protocol';

export const storedMessagesSchema = z.array(
  z.object({
    record: z.base64(),
    note: z.base64().nullable(),
    receiptKey: z.base64().nullable(),
    ttl: z.number(),
    sourceId: z.number().nullable(),
    /** Wall-clock time, because monotonic time does not survive a restart. */
    signedAt: z.number(),
  }),
);

export type StoredMessages = z.infer<typeof storedMessagesSchema>;

const encodeOptional = (bytes: Uint8Array | null) =>
  bytes && convertToString(bytes, 'base64');
const decodeOptional = (text: string | null) =>
  text === null ? null : convertToBytes(text, 'base64');

export function serializeMessages(
  device: Device,
  store: MessageStore,
): StoredMessages {
  return store.listMessages().map(message => ({
    record: convertToString(message.record.bytes, 'base64'),
    note: encodeOptional(message.note),
    receiptKey: encodeOptional(message.receiptKey),
    ttl: message.ttl,
    sourceId: message.sourceId,
    signedAt: convertToWallTime(device.clock, message.signedTime),
  }));
}

export function restoreMessages(
  { clock, cryptography }: Device,
  store: MessageStore,
  storedMessages: StoredMessages,
): void {
  for (const stored of storedMessages) {
    const ageMs = Math.max(0, clock.getTime() - stored.signedAt);
    const record =
      ageMs < MAX_AGE_MS &&
      decodeRecord(cryptography, convertToBytes(stored.record, 'base64'));
    if (record && record.revision > store.getSummary(record.tag).revision) {
      store.acceptRecord(
        {
          record,
          note: decodeOptional(stored.note),
          ttl: stored.ttl,
          signedTime: clock.getMonotonicTime() - ageMs,
        },
        stored.sourceId,
        decodeOptional(stored.receiptKey),
      );
    }
  }
}
