import { Mutex } from 'async-mutex';
import type { CentralLink } from '../../device/radio';
import type { Scope } from '../app/Scope';
import type { Dependencies } from '../app/services';
import { createReassembler, splitIntoFragments } from '../mesh/wire/framing';
import { StickError } from './StickError';
import { decodeStickPacket, encodeStickPacket } from './wire/codec';
import {
  STICK_PROFILE,
  type PacketOfKind,
  type SequencedPacket,
  type StickPacket,
} from './wire/protocol';

const REQUEST_RETRY_MS = 1000;
// The stick's interpreter is slow, and a repeat that arrives early only adds to its work.
const RETRY_MS_PER_BYTE = 20;
const REQUEST_TIMEOUT_MS = 30_000;

interface PendingRequest extends SequencedPacket {
  resolve(response: StickPacket): void;
  reject(error: StickError): void;
}

/** Requests and responses over one link. Any timeout or failed write closes the link. */
export class StickChannel {
  isOpen = true;
  /** Status packets are dropped until this is set, which follows authentication. */
  onStatus: ((status: PacketOfKind<'status'>) => void) | null = null;
  private readonly closeListeners: (() => void)[] = [];
  private readonly requestMutex = new Mutex();
  private readonly writeMutex = new Mutex();
  private pendingRequest: PendingRequest | null = null;
  private sequence = 0;

  constructor(
    readonly link: CentralLink,
    private readonly scope: Scope,
  ) {
    const addFragment = createReassembler();
    link.startListening({
      onValue: value => {
        const bytes = addFragment(value);
        const decoded = bytes && decodeStickPacket(bytes);
        if (decoded) {
          this.handlePacket(decoded);
        }
      },
      onClose: () => this.close(),
    });
    this.addCloseListener(scope.addCleanup(() => this.close()));
  }

  /** Calls `listener` at once if the channel is closed already. */
  addCloseListener(listener: () => void): void {
    if (this.isOpen) {
      this.closeListeners.push(listener);
    } else {
      listener();
    }
  }

  /** Repeats `packet` until it is answered. `timeoutMs` includes the wait for earlier requests. */
  sendRequest(
    packet: StickPacket,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<StickPacket> {
    const cancelTimeout = this.scope.setTimer(() => this.close(), timeoutMs);
    return this.requestMutex
      .runExclusive(() => this.startRequest(packet))
      .finally(cancelTimeout);
  }

  close(): void {
    this.pendingRequest?.reject(
      new StickError(
        'unreachable',
        `The link closed before the response to ${this.pendingRequest.packet.kind}`,
      ),
    );
    this.pendingRequest = null;
    if (this.isOpen) {
      this.isOpen = false;
      this.link.disconnect();
      this.closeListeners.forEach(listener => listener());
    }
  }

  private startRequest(packet: StickPacket): Promise<StickPacket> {
    this.sequence = (this.sequence + 1) % 256;
    return new Promise((resolve, reject) => {
      this.pendingRequest = {
        sequence: this.sequence,
        packet,
        resolve,
        reject,
      };
      this.repeatRequest(this.pendingRequest);
    });
  }

  private async repeatRequest(request: PendingRequest): Promise<void> {
    if (request === this.pendingRequest) {
      const bytes = encodeStickPacket(request.packet, request.sequence);
      await this.writePacket(bytes);
      this.scope.setTimer(
        () => this.repeatRequest(request),
        REQUEST_RETRY_MS + bytes.length * RETRY_MS_PER_BYTE,
      );
    }
  }

  private async writePacket(bytes: Uint8Array): Promise<void> {
    const fragments = splitIntoFragments(bytes, this.link.maxValueLength);
    try {
      await this.writeMutex.runExclusive(async () => {
        for (const fragment of fragments) {
          // The radio addresses a write by device, so it could reach a newer connection.
          if (!this.isOpen) {
            throw new Error('Cannot write to a closed link');
          }
          await this.link.sendValue(fragment);
        }
      });
    } catch {
      this.close();
    }
  }

  private handlePacket({ packet, sequence }: SequencedPacket): void {
    if (packet.kind === 'status') {
      if (this.onStatus) {
        this.writePacket(encodeStickPacket({ kind: 'statusAck' }, sequence));
        this.onStatus(packet);
      }
    } else if (sequence === this.pendingRequest?.sequence) {
      this.pendingRequest.resolve(packet);
      this.pendingRequest = null;
    }
  }
}

export async function openChannel(
  { scope, bluetooth }: Dependencies<'scope' | 'bluetooth'>,
  deviceId: string,
  signal?: AbortSignal,
): Promise<StickChannel> {
  const link = await bluetooth
    .connectToDevice(deviceId, STICK_PROFILE, signal)
    .catch(error => {
      throw new StickError('unreachable', `Connection failed: ${error}`);
    });
  return new StickChannel(link, scope);
}
