import type { CentralLink, RadioLink } from '../../device/radio';
import { DialPolicy, MAX_LINK_COUNT, type DialOutcome } from './DialPolicy';
import type { MeshContext } from './meshTypes';
import type { MessageStore } from './MessageStore';
import { PeerSession } from './PeerSession';
import { setBoundedEntry } from './setBoundedEntry';
import { readUint } from './wire/integers';

const MIN_REPLACEMENT_INTERVAL_MS = 10_000;
const MAX_KNOWN_DEVICE_COUNT = 64;

export interface LinkManagerOptions {
  connectToDevice(deviceId: string): Promise<CentralLink>;
  onPeerCountChange(peerCount: number): void;
  onPacket(): void;
}

function getOutcome(closedSession: PeerSession): DialOutcome {
  if (!closedSession.peer) {
    return 'refused';
  }
  if (!closedSession.peer.isRelay) {
    return 'offerOnly';
  }
  return closedSession.isSynced() ? 'synced' : 'interrupted';
}

/** Opens, deduplicates and replaces the links to neighbors. */
export class LinkManager {
  /** Oldest first. */
  sessions: PeerSession[] = [];
  readonly dialPolicy: DialPolicy;
  private readonly dialingDeviceIds = new Set<string>();
  private readonly nodeIdsByDevice = new Map<string, number>();
  private nodeId = 0;
  private replacementTime = -Infinity;
  private isRunning = false;

  constructor(
    private readonly context: MeshContext,
    private readonly store: MessageStore,
    private readonly options: LinkManagerOptions,
  ) {
    this.dialPolicy = new DialPolicy(context.clock, store);
  }

  setRunning(isRunning: boolean): void {
    this.isRunning = isRunning;
    if (!isRunning) {
      this.sessions.forEach(session => session.close());
    }
  }

  handleAdvertisement(deviceId: string): void {
    const linkCount = this.sessions.length + this.dialingDeviceIds.size;
    if (
      this.isRunning &&
      this.dialPolicy.shouldDial(deviceId, linkCount) &&
      !this.isLinked(deviceId)
    ) {
      this.dialPolicy.recordDial(linkCount);
      if (linkCount >= MAX_LINK_COUNT) {
        this.closeOldestSession();
      }
      this.context.scope.runTask(() => this.dialDevice(deviceId));
    }
  }

  addLink(link: RadioLink): void {
    if (this.sessions.length === 0) {
      // The id only has to match across concurrent links, so renewing it limits tracking.
      this.nodeId = readUint(this.context.cryptography.getRandomBytes(4), 0, 4);
    }
    const session = new PeerSession(link, {
      context: this.context,
      store: this.store,
      nodeId: this.nodeId,
      onHello: () => this.handleHello(session),
      onPacket: this.options.onPacket,
      onClose: () => this.handleClose(session),
    });
    this.sessions = [...this.sessions, session];
    session.open();
  }

  private isLinked(deviceId: string): boolean {
    const nodeId = this.nodeIdsByDevice.get(deviceId);
    return (
      this.dialingDeviceIds.has(deviceId) ||
      this.sessions.some(
        ({ link, peer }) =>
          link.deviceId === deviceId ||
          (peer !== null && peer.nodeId === nodeId),
      )
    );
  }

  private async dialDevice(deviceId: string): Promise<void> {
    this.dialingDeviceIds.add(deviceId);
    // Failed connections are routine.
    const link = await this.options.connectToDevice(deviceId).catch(() => null);
    this.dialingDeviceIds.delete(deviceId);
    if (!link) {
      this.dialPolicy.recordOutcome(deviceId, 'failed');
    } else if (this.isRunning) {
      this.addLink(link);
    } else {
      link.disconnect();
    }
  }

  private handleHello(session: PeerSession): void {
    const { nodeId } = session.peer!;
    setBoundedEntry(
      this.nodeIdsByDevice,
      session.link.deviceId,
      nodeId,
      MAX_KNOWN_DEVICE_COUNT,
    );
    const olderSession = this.sessions.find(
      other => other !== session && other.peer?.nodeId === nodeId,
    );
    if (olderSession) {
      this.closeDuplicate(olderSession, session);
    } else if (this.sessions.length > MAX_LINK_COUNT) {
      const elapsedMs =
        this.context.clock.getMonotonicTime() - this.replacementTime;
      if (
        elapsedMs >= MIN_REPLACEMENT_INTERVAL_MS ||
        session.link.role === 'central'
      ) {
        this.closeOldestSession();
      } else {
        session.close();
        this.dialPolicy.recordOutcome(session.link.deviceId, 'refused');
      }
    }
    this.reportPeerCount();
  }

  /** Of two opposite links, both ends keep the one whose central has the lower node id. */
  private closeDuplicate(
    olderSession: PeerSession,
    newerSession: PeerSession,
  ): void {
    const dialedSessions = [olderSession, newerSession].filter(
      ({ link }) => link.role === 'central',
    );
    if (
      dialedSessions.length === 2 ||
      this.nodeId > newerSession.peer!.nodeId
    ) {
      dialedSessions[0]?.close();
    }
  }

  private closeOldestSession(): void {
    this.replacementTime = this.context.clock.getMonotonicTime();
    this.sessions[0]?.close();
  }

  private handleClose(session: PeerSession): void {
    this.sessions = this.sessions.filter(other => other !== session);
    this.dialPolicy.recordOutcome(session.link.deviceId, getOutcome(session));
    this.reportPeerCount();
  }

  private reportPeerCount(): void {
    const nodeIds = this.sessions.flatMap(({ peer }) =>
      peer?.isRelay ? [peer.nodeId] : [],
    );
    this.options.onPeerCountChange(new Set(nodeIds).size);
  }
}
