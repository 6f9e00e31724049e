import type { CarriedMessage, MeshContext } from './meshTypes';
import type { MessageStore } from './MessageStore';
import { decodeRecord, verifyRecord } from './sosRecord';
import { TokenBucket } from './TokenBucket';
import {
  MAX_AGE_MS,
  type HelloPacket,
  type NotePacket,
  type Packet,
  type RecordPacket,
  type Summary,
  type SummaryPacket,
} from './wire/protocol';

const MAX_SUMMARIES_PER_PACKET = 16;
const MAX_PENDING_ACK_COUNT = 64;
// Keys cost nothing, so each link has a budget that is charged before verification.
const NEW_MESSAGE_LIMIT = { capacity: 48, refillIntervalMs: 10_000 };
const REVISION_LIMIT = { capacity: 48, refillIntervalMs: 500 };

type Step = 'offer' | 'record' | 'note';

interface Transfer {
  peerSummary: Summary | null;
  /** Sent and not yet answered. */
  inFlight: { step: Step; revision: number } | null;
}

/** Brings one neighbor and this node to the same revision, note and ttl of every SOS. */
export class MessageSync {
  private readonly transfers = new WeakMap<CarriedMessage, Transfer>();
  private readonly pendingAckTags = new Set<string>();
  private readonly newMessageBudget: TokenBucket;
  private readonly revisionBudget: TokenBucket;

  constructor(
    private readonly context: MeshContext,
    private readonly store: MessageStore,
    private readonly peer: HelloPacket,
  ) {
    this.newMessageBudget = new TokenBucket(context.clock, NEW_MESSAGE_LIMIT);
    this.revisionBudget = new TokenBucket(context.clock, REVISION_LIMIT);
  }

  getPeerTtl(message: CarriedMessage): number {
    return this.transfers.get(message)?.peerSummary?.ttl ?? 0;
  }

  forgetPeerSummary(message: CarriedMessage): void {
    this.transfers.delete(message);
  }

  isComplete(): boolean {
    return this.store
      .listMessages()
      .every(message => !this.getRequiredStep(message));
  }

  /** Makes every unanswered packet eligible for sending again. */
  resetInFlight(): void {
    this.store
      .listMessages()
      .forEach(message => (this.getTransfer(message).inFlight = null));
  }

  takeNextPacket(): Packet | null {
    return this.takeAck() ?? this.takeContent() ?? this.takeOffer();
  }

  handleSummaries({ kind, summaries }: SummaryPacket): void {
    for (const summary of summaries) {
      const message = this.store.getMessage(summary.tag);
      // Offers that cross acknowledge each other.
      const isAnswered =
        message && this.getTransfer(message).inFlight?.step === 'offer';
      if (kind === 'offer' && !isAnswered) {
        this.queueAck(summary.tag);
      }
      if (message) {
        this.applyPeerSummary(message, summary);
      }
    }
  }

  handleRecord(packet: RecordPacket): void {
    const { clock, cryptography, emitEvent } = this.context;
    const record = decodeRecord(cryptography, packet.record);
    const ageMs = packet.ageSeconds * 1000;
    if (!record || ageMs >= MAX_AGE_MS) {
      return;
    }
    const { tag, revision } = record;
    const budget = this.store.getMessage(tag)
      ? this.revisionBudget
      : this.newMessageBudget;
    if (revision > this.store.getSummary(tag).revision && budget.takeToken()) {
      const envelope = {
        record,
        note: null,
        ttl: Math.max(0, packet.ttl - 1),
        signedTime: clock.getMonotonicTime() - ageMs,
      };
      if (verifyRecord(cryptography, record)) {
        this.store.acceptRecord(envelope, this.peer.nodeId);
      } else {
        emitEvent({ kind: 'unverified', message: envelope });
      }
    }
    const message = this.store.getMessage(tag);
    if (message) {
      // The peer is assumed to lack the note until it sends one.
      this.applyPeerSummary(message, {
        ...this.store.getSummary(tag),
        revision,
        ttl: packet.ttl,
      });
    }
    this.queueAck(tag);
  }

  handleNote({ tag, note }: NotePacket): void {
    const message = this.store.getMessage(tag);
    if (message) {
      const { peerSummary } = this.getTransfer(message);
      if (peerSummary) {
        peerSummary.needsNote = false;
      }
      this.store.acceptNote(message, note);
    }
    this.queueAck(tag);
  }

  private getTransfer(message: CarriedMessage): Transfer {
    let transfer = this.transfers.get(message);
    if (!transfer) {
      transfer = { peerSummary: null, inFlight: null };
      this.transfers.set(message, transfer);
    }
    return transfer;
  }

  private queueAck(tag: string): void {
    if (this.pendingAckTags.size < MAX_PENDING_ACK_COUNT) {
      this.pendingAckTags.add(tag);
    }
  }

  private applyPeerSummary(message: CarriedMessage, summary: Summary): void {
    const transfer = this.getTransfer(message);
    const answeredStep = transfer.inFlight?.step;
    const isCurrent =
      summary.revision === message.record.revision && !summary.isExpired;
    transfer.peerSummary = summary;
    // A refused record or note stays in flight, so that only the retry timer repeats it.
    if (answeredStep === 'offer' || (answeredStep === 'record' && isCurrent)) {
      transfer.inFlight = null;
    }
    if (!isCurrent) {
      return;
    }
    this.store.raiseTtl(message, summary.ttl - 1);
    if (answeredStep === 'record') {
      this.context.emitEvent({ kind: 'relayed', message });
    }
    if (this.peer.isRelay && !message.isAcknowledged) {
      message.isAcknowledged = true;
      this.context.emitEvent({ kind: 'confirmed', message });
    }
  }

  private getRequiredStep(message: CarriedMessage): Step | null {
    const { record, ttl, note } = message;
    const { peerSummary } = this.getTransfer(message);
    if (!this.peer.isRelay) {
      return null;
    }
    if (!peerSummary) {
      return ttl > 0 || record.type === 'safe' ? 'offer' : null;
    }
    if (peerSummary.revision < record.revision) {
      // A stale copy is corrected regardless of ttl.
      return ttl > 0 || peerSummary.revision > 0 ? 'record' : null;
    }
    if (peerSummary.revision > record.revision || peerSummary.isExpired) {
      return null;
    }
    if (peerSummary.needsNote && note) {
      return 'note';
    }
    return peerSummary.ttl < ttl - 1 ? 'offer' : null;
  }

  /** Marks `step` as in flight. Returns false when it is in flight already. */
  private startStep(message: CarriedMessage, step: Step): boolean {
    const transfer = this.getTransfer(message);
    const { revision } = message.record;
    if (
      transfer.inFlight?.step === step &&
      transfer.inFlight.revision === revision
    ) {
      return false;
    }
    transfer.inFlight = { step, revision };
    return true;
  }

  private listMessagesAtStep(step: Step): CarriedMessage[] {
    return this.store
      .listMessages()
      .filter(message => this.getRequiredStep(message) === step);
  }

  private takeAck(): Packet | null {
    const tags = [...this.pendingAckTags].slice(0, MAX_SUMMARIES_PER_PACKET);
    tags.forEach(tag => this.pendingAckTags.delete(tag));
    return tags.length > 0
      ? { kind: 'ack', summaries: tags.map(tag => this.store.getSummary(tag)) }
      : null;
  }

  private takeOffer(): Packet | null {
    const summaries: Summary[] = [];
    for (const message of this.listMessagesAtStep('offer')) {
      if (
        summaries.length < MAX_SUMMARIES_PER_PACKET &&
        this.startStep(message, 'offer')
      ) {
        summaries.push(this.store.getSummary(message.record.tag));
      }
    }
    return summaries.length > 0 ? { kind: 'offer', summaries } : null;
  }

  /** One record at a time, so the peer's budget always goes to the highest priority. */
  private takeContent(): Packet | null {
    const [recordMessage] = this.listMessagesAtStep('record');
    if (recordMessage && this.startStep(recordMessage, 'record')) {
      const ageMs = Math.min(
        MAX_AGE_MS,
        this.context.clock.getMonotonicTime() - recordMessage.signedTime,
      );
      return {
        kind: 'record',
        ttl: recordMessage.ttl,
        ageSeconds: Math.ceil(ageMs / 1000),
        record: recordMessage.record.bytes,
      };
    }
    const [noteMessage] = this.listMessagesAtStep('note');
    if (noteMessage?.note && this.startStep(noteMessage, 'note')) {
      return {
        kind: 'note',
        tag: noteMessage.record.tag,
        note: noteMessage.note,
      };
    }
    return null;
  }
}
