import type { CancelTimer } from '../../device/clock';
import type { RadioLink } from '../../device/radio';
import type { CarriedMessage, MeshContext } from './meshTypes';
import type { MessageStore } from './MessageStore';
import { MessageSync } from './MessageSync';
import { PacketChannel } from './PacketChannel';
import { ReceiptSync } from './ReceiptSync';
import {
  PROTOCOL_VERSION,
  type HelloPacket,
  type Packet,
} from './wire/protocol';

/** The last delay repeats. A peer that stays silent through all of them is disconnected. */
const RETRY_DELAYS_MS = [500, 500, 1000, 2000, 4000, 5000, 5000];
// A connection can outlive the peer's app, which only a failed write reveals.
const PING_INTERVAL_MS = 120_000;

interface SessionOptions {
  context: MeshContext;
  store: MessageStore;
  nodeId: number;
  /** May close the session to refuse the peer. */
  onHello(): void;
  onPacket(): void;
  onClose(): void;
}

/** One link's handshake, retries and liveness. */
export class PeerSession {
  peer: HelloPacket | null = null;
  private readonly channel: PacketChannel;
  private readonly receiptSync: ReceiptSync;
  private messageSync: MessageSync | null = null;
  private controlPacket: Packet | null = null;
  private retryCount = 0;
  private unansweredCount = 0;
  private cancelRetry: CancelTimer | null = null;
  private cancelPing: CancelTimer | null = null;

  constructor(
    readonly link: RadioLink,
    private readonly options: SessionOptions,
  ) {
    this.receiptSync = new ReceiptSync(options.context, options.store);
    this.channel = new PacketChannel(link, {
      takeNextPacket: () => this.takeNextPacket(),
      onIdle: () => this.scheduleRetry(),
      onPacket: packet => this.handlePacket(packet),
      onClose: () => {
        this.stopRetrying();
        this.cancelPing?.();
        options.onClose();
      },
    });
  }

  open(): void {
    this.channel.startListening();
    if (this.link.role === 'central') {
      this.queueHello();
      this.schedulePing();
    }
    this.channel.flushPackets();
  }

  close(): void {
    this.channel.close();
  }

  /** The peer has confirmed everything that this node has to offer it. */
  isSynced(): boolean {
    return this.messageSync?.isComplete() ?? false;
  }

  /** Call when the store has changed. */
  syncMessages(): void {
    this.retryCount = 0;
    this.channel.flushPackets();
  }

  repeatOffer(message: CarriedMessage): void {
    this.messageSync?.forgetPeerSummary(message);
    this.syncMessages();
  }

  /** 0 when the peer does not hold `message` or does not relay. */
  getPeerTtl(message: CarriedMessage): number {
    return this.messageSync && this.peer?.isRelay
      ? this.messageSync.getPeerTtl(message)
      : 0;
  }

  forwardReceipts(message: CarriedMessage): void {
    if (this.receiptSync.queueBatch(message, this.getPeerTtl(message))) {
      this.channel.flushPackets();
    }
  }

  private queueHello(): void {
    this.controlPacket = {
      kind: 'hello',
      version: PROTOCOL_VERSION,
      isRelay: true,
      nodeId: this.options.nodeId,
    };
  }

  private takeNextPacket(): Packet | null {
    const { controlPacket } = this;
    this.controlPacket = null;
    return (
      controlPacket ??
      this.messageSync?.takeNextPacket() ??
      this.receiptSync.takeNextPacket()
    );
  }

  private handlePacket(packet: Packet): void {
    if (packet.kind === 'hello') {
      this.handleHello(packet);
    } else if (this.messageSync) {
      this.dispatchPacket(packet, this.messageSync);
      this.options.onPacket();
    } else {
      return;
    }
    this.unansweredCount = 0;
    this.channel.flushPackets();
  }

  private dispatchPacket(packet: Packet, messageSync: MessageSync): void {
    switch (packet.kind) {
      case 'offer':
      case 'ack':
        return messageSync.handleSummaries(packet);
      case 'record':
        return messageSync.handleRecord(packet);
      case 'note':
        return messageSync.handleNote(packet);
      case 'receipts':
        return this.receiptSync.handleReceipts(packet);
      case 'receiptsAck':
        return this.receiptSync.handleAck(packet.sequence);
    }
  }

  /** A node with a later version must also speak this one, so `hello.version` needs no check. */
  private handleHello(hello: HelloPacket): void {
    const { context, store, onHello } = this.options;
    if (this.link.role === 'peripheral') {
      this.queueHello();
    }
    if (!this.peer) {
      this.peer = hello;
      this.messageSync = new MessageSync(context, store, hello);
      this.stopRetrying();
      onHello();
    }
  }

  private stopRetrying(): void {
    this.cancelRetry?.();
    this.cancelRetry = null;
    this.retryCount = 0;
  }

  private scheduleRetry(): void {
    if (this.isSynced() && this.receiptSync.isComplete()) {
      this.stopRetrying();
      return;
    }
    // A running timer is kept, so that other traffic cannot postpone a retry.
    this.cancelRetry ??= this.options.context.scope.setTimer(
      () => this.retryPackets(),
      RETRY_DELAYS_MS[Math.min(this.retryCount, RETRY_DELAYS_MS.length - 1)]!,
    );
  }

  private retryPackets(): void {
    this.cancelRetry = null;
    // A long packet is still on its way; `onIdle` schedules the next retry.
    if (this.channel.isSending) {
      return;
    }
    this.retryCount += 1;
    this.unansweredCount += 1;
    if (this.unansweredCount >= RETRY_DELAYS_MS.length) {
      this.close();
      return;
    }
    if (!this.peer && this.link.role === 'central') {
      this.queueHello();
    }
    this.messageSync?.resetInFlight();
    this.receiptSync.resetInFlight();
    this.channel.flushPackets();
  }

  private schedulePing(): void {
    this.cancelPing = this.options.context.scope.setTimer(() => {
      this.controlPacket ??= { kind: 'ping' };
      this.channel.flushPackets();
      this.schedulePing();
    }, PING_INTERVAL_MS);
  }
}
