import { LinkManager, type LinkManagerOptions } from './LinkManager';
import type { CarriedMessage, MeshContext, MeshEvent } from './meshTypes';
import { isOwnMessage, MessageStore } from './MessageStore';
import { deriveReceiptKey, signReceipt } from './receipt';
import { addReceipt } from './ReceiptSync';
import type { SosRecord } from './sosRecord';
import { INITIAL_TTL } from './wire/protocol';

const RECEIPT_BATCH_DELAY_MS = 1000;

export interface MeshNodeOptions
  extends MeshContext, Omit<LinkManagerOptions, 'onPacket'> {
  getSigningKey(): Uint8Array;
}

/** The relay. It knows nothing of the app, so the simulation runs this same class. */
export class MeshNode {
  readonly messages: MessageStore;
  readonly links: LinkManager;
  private readonly relayedMessages = new WeakSet<CarriedMessage>();
  private isReceiptBatchScheduled = false;

  constructor(private readonly options: MeshNodeOptions) {
    const context: MeshContext = {
      ...options,
      emitEvent: event => this.handleEvent(event),
    };
    this.messages = new MessageStore(context);
    this.links = new LinkManager(context, this.messages, {
      ...options,
      onPacket: () => this.scheduleReceiptBatch(),
    });
  }

  /** Starts to carry a revision that this node has just signed. */
  publishRecord(record: SosRecord, note: Uint8Array | null): void {
    const signedTime = this.options.clock.getMonotonicTime();
    this.messages.acceptRecord(
      { record, note, ttl: INITIAL_TTL, signedTime },
      null,
    );
  }

  /** Makes this node the origin again of its own SOS that a neighbor returned after a restart. */
  reclaimMessage(tag: string, note: Uint8Array | null): void {
    const message = this.messages.getMessage(tag);
    if (message && !isOwnMessage(message)) {
      this.messages.acceptRecord({ ...message, ttl: INITIAL_TTL }, null);
      if (note) {
        this.messages.acceptNote(message, note);
      }
      // Neighbors pass receipts only to a ttl that they have been told of.
      this.repeatOffer(tag);
    }
  }

  /** Offers the message on every link again, whatever each neighbor answered before. */
  repeatOffer(tag: string): void {
    const message = this.messages.getMessage(tag);
    if (message) {
      this.links.sessions.forEach(session => session.repeatOffer(message));
    }
  }

  private handleEvent(event: MeshEvent): void {
    if (event.kind === 'accepted') {
      this.links.dialPolicy.recordStoreChange();
      if (event.message.receipts.size === 0) {
        this.issueReceipt(event.message, false);
      }
    }
    if (event.kind === 'accepted' || event.kind === 'updated') {
      this.links.sessions.forEach(session => session.syncMessages());
    }
    if (event.kind === 'relayed' && !this.relayedMessages.has(event.message)) {
      this.relayedMessages.add(event.message);
      this.issueReceipt(event.message, true);
    }
    this.options.emitEvent(event);
  }

  private issueReceipt(message: CarriedMessage, hasRelayed: boolean): void {
    const { cryptography, getSigningKey } = this.options;
    const { tag, type } = message.record;
    if (!isOwnMessage(message) && type !== 'safe') {
      message.receiptKey ??= deriveReceiptKey(
        cryptography,
        getSigningKey(),
        tag,
      );
      addReceipt(
        message,
        signReceipt(cryptography, message.receiptKey, tag, hasRelayed),
      );
    }
  }

  private scheduleReceiptBatch(): void {
    if (!this.isReceiptBatchScheduled) {
      this.isReceiptBatchScheduled = true;
      this.options.scope.setTimer(() => {
        this.isReceiptBatchScheduled = false;
        this.messages
          .listMessages()
          .forEach(message => this.forwardReceipts(message));
      }, RECEIPT_BATCH_DELAY_MS);
    }
  }

  /** A higher ttl means fewer hops from the sender, so receipts follow it upward. */
  private forwardReceipts(message: CarriedMessage): void {
    const [upstreamSession] = this.links.sessions
      .filter(session => session.getPeerTtl(message) > message.ttl)
      .sort(
        (first, second) =>
          second.getPeerTtl(message) - first.getPeerTtl(message),
      );
    if (message.record.type !== 'safe') {
      upstreamSession?.forwardReceipts(message);
    }
  }
}
