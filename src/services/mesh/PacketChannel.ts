import type { RadioLink } from '../../device/radio';
import { createReassembler, splitIntoFragments } from './wire/framing';
import { decodePacket, encodePacket } from './wire/packets';
import type { Packet } from './wire/protocol';

interface ChannelDelegate {
  /** Called whenever the link is free, so nothing queues up behind a slow peer. */
  takeNextPacket(): Packet | null;
  onIdle(): void;
  onPacket(packet: Packet): void;
  onClose(): void;
}

/** Sends and receives whole packets over one radio link. */
export class PacketChannel {
  private isOpen = true;
  isSending = false;
  private shouldSendClose = false;

  constructor(
    private readonly link: RadioLink,
    private readonly delegate: ChannelDelegate,
  ) {}

  startListening(): void {
    const addFragment = createReassembler();
    this.link.startListening({
      onValue: value => {
        const bytes = addFragment(value);
        const packet = bytes && decodePacket(bytes);
        if (packet) {
          this.handlePacket(packet);
        }
      },
      onClose: () => this.markClosed(),
    });
  }

  flushPackets(): void {
    if (!this.isSending) {
      this.isSending = true;
      // Deferred, so that the caller finishes its state changes first.
      Promise.resolve()
        .then(() => this.sendPackets())
        .catch(() => this.handleSendFailure());
    }
  }

  close(): void {
    this.markClosed();
    if (this.link.role === 'central') {
      this.link.disconnect();
    } else {
      this.shouldSendClose = true;
      this.flushPackets();
    }
  }

  private handlePacket(packet: Packet): void {
    if (this.isOpen && packet.kind !== 'close') {
      this.delegate.onPacket(packet);
    } else {
      // On a closed peripheral link, this repeats a `close` packet that the central missed.
      this.close();
    }
  }

  private handleSendFailure(): void {
    this.isSending = false;
    if (this.isOpen) {
      this.close();
    }
  }

  private markClosed(): void {
    if (this.isOpen) {
      this.isOpen = false;
      this.delegate.onClose();
    }
  }

  private takeNextPacket(): Packet | null {
    if (this.shouldSendClose) {
      this.shouldSendClose = false;
      return { kind: 'close' };
    }
    return this.isOpen ? this.delegate.takeNextPacket() : null;
  }

  private async sendPackets(): Promise<void> {
    for (
      let packet = this.takeNextPacket();
      packet;
      packet = this.takeNextPacket()
    ) {
      for (const fragment of splitIntoFragments(
        encodePacket(packet),
        this.link.maxValueLength,
      )) {
        await this.link.sendValue(fragment);
      }
    }
    this.isSending = false;
    if (this.isOpen) {
      this.delegate.onIdle();
    }
  }
}
