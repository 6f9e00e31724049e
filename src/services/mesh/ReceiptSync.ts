import { MAX_RECEIPT_COUNT } from '../../models/sos';
import type { CarriedMessage, HeldReceipt, MeshContext } from './meshTypes';
import type { MessageStore } from './MessageStore';
import {
  decodeReceipts,
  encodeReceipts,
  verifyReceipt,
  type Receipt,
} from './receipt';
import { TokenBucket } from './TokenBucket';
import type { Packet, ReceiptsPacket } from './wire/protocol';

const MAX_BATCH_SIZE = 6;
const BATCH_LIMIT = { capacity: 20, refillIntervalMs: 500 };

interface Batch {
  tag: string;
  receipts: HeldReceipt[];
  peerTtl: number;
  isInFlight: boolean;
}

function isNewReceipt({ receipts }: CarriedMessage, receipt: Receipt): boolean {
  const heldReceipt = receipts.get(receipt.signerId);
  return heldReceipt
    ? receipt.hasRelayed && !heldReceipt.hasRelayed
    : receipts.size < MAX_RECEIPT_COUNT;
}

/** `receipt` must be verified. */
export function addReceipt(message: CarriedMessage, receipt: Receipt): void {
  if (isNewReceipt(message, receipt)) {
    message.receipts.set(receipt.signerId, { ...receipt, forwardedTtl: 0 });
  }
}

/** Exchanges acknowledged batches of receipts with one neighbor, one batch at a time. */
export class ReceiptSync {
  private readonly budget: TokenBucket;
  private batch: Batch | null = null;
  private sequence = 0;
  private pendingAckSequence: number | null = null;

  constructor(
    private readonly context: MeshContext,
    private readonly store: MessageStore,
  ) {
    this.budget = new TokenBucket(context.clock, BATCH_LIMIT);
  }

  isComplete(): boolean {
    return this.batch === null;
  }

  /** Queues receipts that no node with `peerTtl` or more holds yet. Returns whether it did. */
  queueBatch(message: CarriedMessage, peerTtl: number): boolean {
    const receipts = [...message.receipts.values()]
      .filter(receipt => receipt.forwardedTtl < peerTtl)
      .slice(0, MAX_BATCH_SIZE);
    if (this.batch || receipts.length === 0) {
      return false;
    }
    this.sequence = (this.sequence + 1) % 256;
    this.batch = {
      tag: message.record.tag,
      receipts,
      peerTtl,
      isInFlight: false,
    };
    return true;
  }

  resetInFlight(): void {
    if (this.batch) {
      this.batch.isInFlight = false;
    }
  }

  takeNextPacket(): Packet | null {
    const { batch, sequence, pendingAckSequence } = this;
    if (pendingAckSequence !== null) {
      this.pendingAckSequence = null;
      return { kind: 'receiptsAck', sequence: pendingAckSequence };
    }
    if (!batch || batch.isInFlight) {
      return null;
    }
    batch.isInFlight = true;
    return {
      kind: 'receipts',
      tag: batch.tag,
      sequence,
      receipts: encodeReceipts(batch.receipts),
    };
  }

  handleReceipts({ tag, sequence, receipts }: ReceiptsPacket): void {
    if (!this.budget.takeToken()) {
      return;
    }
    this.pendingAckSequence = sequence;
    const message = this.store.getMessage(tag);
    if (!message) {
      return;
    }
    const validReceipts = decodeReceipts(receipts).filter(
      receipt =>
        isNewReceipt(message, receipt) &&
        verifyReceipt(this.context.cryptography, tag, receipt),
    );
    if (validReceipts.length > 0) {
      validReceipts.forEach(receipt => addReceipt(message, receipt));
      this.context.emitEvent({ kind: 'confirmed', message });
    }
  }

  handleAck(sequence: number): void {
    const { batch } = this;
    if (batch && sequence === this.sequence) {
      batch.receipts.forEach(
        receipt =>
          (receipt.forwardedTtl = Math.max(
            receipt.forwardedTtl,
            batch.peerTtl,
          )),
      );
      this.batch = null;
    }
  }
}
