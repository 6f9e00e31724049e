import type { CancelTimer } from '../../device/clock';
import type { CarriedMessage, Envelope, MeshContext } from './meshTypes';
import { setBoundedEntry } from './setBoundedEntry';
import { hashNote } from './sosRecord';
import { CANCEL_REVISION, MAX_AGE_MS, type Summary } from './wire/protocol';

export const MAX_MESSAGE_COUNT = 256;
const MAX_TOMBSTONE_COUNT = 1024;

interface Entry {
  message: CarriedMessage;
  acceptedTime: number;
  cancelExpiry: CancelTimer;
}

interface Tombstone {
  revision: number;
  /** The age is unsigned, so a copy that expired early must not block an honest one. */
  effectiveTime: number;
}

export function isOwnMessage(message: CarriedMessage): boolean {
  return message.sourceId === null;
}

/** The verified messages that this node carries, until they are an hour old. */
export class MessageStore {
  private readonly entries = new Map<string, Entry>();
  private readonly tombstones = new Map<string, Tombstone>();
  private sortedMessages: CarriedMessage[] | null = null;

  constructor(private readonly context: MeshContext) {}

  getMessage(tag: string): CarriedMessage | undefined {
    return this.entries.get(tag)?.message;
  }

  /**
   * In sending order: own messages, then those of the suppliers that supplied the fewest, so that
   * a flood delays only itself. Within one rank, cancels come first and then the newest.
   */
  listMessages(): CarriedMessage[] {
    this.sortedMessages ??= this.sortMessages();
    return this.sortedMessages;
  }

  getSummary(tag: string): Summary {
    const message = this.getMessage(tag);
    if (message) {
      const { record, note, ttl } = message;
      const needsNote = record.noteHash !== null && note === null;
      return {
        tag,
        revision: record.revision,
        ttl,
        needsNote,
        isExpired: false,
      };
    }
    const tombstone = this.tombstones.get(tag);
    const isExpired =
      tombstone !== undefined &&
      tombstone.effectiveTime <= this.context.clock.getMonotonicTime();
    return {
      tag,
      revision: isExpired ? tombstone.revision : 0,
      ttl: 0,
      needsNote: false,
      isExpired,
    };
  }

  /** `envelope.record` must be verified, and not older than the revision held. */
  acceptRecord(
    envelope: Envelope,
    sourceId: number | null,
    receiptKey: Uint8Array | null = null,
  ): CarriedMessage {
    const { clock, scope, emitEvent } = this.context;
    const { record, signedTime } = envelope;
    const previousEntry = this.entries.get(record.tag);
    previousEntry?.cancelExpiry();
    const message: CarriedMessage = previousEntry?.message ?? {
      ...envelope,
      sourceId,
      receiptKey,
      isAcknowledged: false,
      receipts: new Map(),
    };
    const isSameNote = message.record.noteHash === record.noteHash;
    message.note = envelope.note ?? (isSameNote ? message.note : null);
    message.ttl = Math.max(message.ttl, envelope.ttl);
    message.record = record;
    message.signedTime = signedTime;
    message.isAcknowledged = false;
    if (sourceId === null) {
      message.sourceId = null;
    }
    const now = clock.getMonotonicTime();
    const entry: Entry = {
      message,
      acceptedTime: now,
      cancelExpiry: scope.setTimer(
        () => this.expireEntry(entry),
        signedTime + MAX_AGE_MS - now,
      ),
    };
    if (!previousEntry && this.entries.size >= MAX_MESSAGE_COUNT) {
      this.removeMessage(this.listMessages().at(-1)!, 'evicted');
    }
    this.entries.set(record.tag, entry);
    this.sortedMessages = null;
    emitEvent({ kind: 'accepted', message });
    return message;
  }

  /** Ignores a note that the signed record does not commit to. */
  acceptNote(message: CarriedMessage, note: Uint8Array): void {
    if (
      !message.note &&
      message.record.noteHash === hashNote(this.context.cryptography, note)
    ) {
      message.note = note;
      this.context.emitEvent({ kind: 'updated', message });
    }
  }

  raiseTtl(message: CarriedMessage, ttl: number): void {
    if (ttl > message.ttl) {
      message.ttl = ttl;
      this.context.emitEvent({ kind: 'updated', message });
    }
  }

  private sortMessages(): CarriedMessage[] {
    const messages = Array.from(
      this.entries.values(),
      entry => entry.message,
    ).reverse();
    const countsBySource = new Map<number | null, number>();
    messages.forEach(({ sourceId }) =>
      countsBySource.set(sourceId, (countsBySource.get(sourceId) ?? 0) + 1),
    );
    const getRank = (message: CarriedMessage) =>
      isOwnMessage(message) ? 0 : countsBySource.get(message.sourceId)!;
    return messages.sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        Number(second.record.type === 'safe') -
          Number(first.record.type === 'safe'),
    );
  }

  private expireEntry({ message, acceptedTime }: Entry): void {
    const { tag, revision } = message.record;
    const effectiveTime =
      acceptedTime + (revision === CANCEL_REVISION ? 0 : MAX_AGE_MS);
    setBoundedEntry(
      this.tombstones,
      tag,
      { revision, effectiveTime },
      MAX_TOMBSTONE_COUNT,
    );
    this.removeMessage(message, 'expired');
  }

  private removeMessage(
    message: CarriedMessage,
    kind: 'expired' | 'evicted',
  ): void {
    this.entries.get(message.record.tag)?.cancelExpiry();
    this.entries.delete(message.record.tag);
    this.sortedMessages = null;
    this.context.emitEvent({ kind, message });
  }
}
