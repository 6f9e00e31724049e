import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import { formatStickPages } from '../../i18n/formatStickPages';
import { isOutgoingSosActive } from '../../models/sos';
import type { Dependencies } from '../app/services';
import { isOwnMessage } from '../mesh/MessageStore';
import type { StickChannel } from './StickChannel';
import { StickError } from './StickError';
import { SOS_PHASES, type StickPacket } from './wire/protocol';

/** Mirrors the profile and the owner's SOS to the stick for as long as `channel` is open. */
export class StickSync {
  // Separate, so that an SOS does not wait for the pages of a long profile.
  private readonly sosMutex = new Mutex();
  private readonly profileMutex = new Mutex();
  private sentNote: number[] = [];
  private sentSos: object | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'mesh' | 'sos' | 'profile'
    >,
    private readonly channel: StickChannel,
    private acknowledgedPressId: number,
    private readonly onProfileStored: () => void,
  ) {
    const { sos, profile } = dependencies;
    channel.addCloseListener(sos.store.subscribe(() => this.pushSos()));
    channel.addCloseListener(profile.store.subscribe(() => this.pushProfile()));
    this.pushSos();
    this.pushProfile();
  }

  acknowledgePress(pressId: number): void {
    this.acknowledgedPressId = pressId;
    this.pushSos();
  }

  /** Resolves to whether the stick has stored every page. */
  pushProfile(): Promise<boolean> {
    return this.runTransfer(this.profileMutex, () => this.sendProfile());
  }

  private pushSos(): void {
    this.runTransfer(this.sosMutex, () => this.sendSos());
  }

  /** A failure closes the channel, because the next connection sends everything again. */
  private async runTransfer(
    mutex: Mutex,
    transfer: () => Promise<void>,
  ): Promise<boolean> {
    try {
      await mutex.runExclusive(transfer);
      return true;
    } catch (error) {
      this.channel.close();
      if (!(error instanceof StickError)) {
        this.dependencies.scope.reportError(error);
      }
      return false;
    }
  }

  private async sendUpdate(packet: StickPacket): Promise<void> {
    const response = await this.channel.sendRequest(packet);
    if (response.kind !== 'accepted') {
      throw new StickError(
        'declined',
        `The response to ${packet.kind} was ${response.kind}`,
      );
    }
  }

  private async sendProfile(): Promise<void> {
    const { store } = this.dependencies.profile;
    const profile = store.getState();
    const pages = formatStickPages(profile);
    for (const [index, page] of pages.entries()) {
      await this.sendUpdate({
        kind: 'page',
        index,
        count: pages.length,
        ...page,
      });
    }
    if (profile === store.getState()) {
      this.onProfileStored();
    }
  }

  private async sendSos(): Promise<void> {
    const { device, mesh, sos } = this.dependencies;
    const { outgoing } = sos.store.getState();
    const message = isOutgoingSosActive(outgoing)
      ? mesh.node.messages
          .listMessages()
          .find(
            carried =>
              isOwnMessage(carried) && carried.record.id === outgoing?.id,
          )
      : undefined;
    const inactivePhase =
      outgoing?.phase === 'expired' ? SOS_PHASES.expired : SOS_PHASES.none;
    const update = {
      acknowledgedPressId: this.acknowledgedPressId,
      phase: message ? SOS_PHASES.active : inactivePhase,
      peerCount: message && outgoing ? outgoing.peerCount : 0,
      record: Array.from(message?.record.bytes ?? []),
    };
    const note = Array.from(message?.note ?? []);
    const ageMs = message
      ? device.clock.getMonotonicTime() - message.signedTime
      : 0;

    if (!isEqual(note, this.sentNote)) {
      await this.sendUpdate({ kind: 'note', note });
      this.sentNote = note;
    }
    if (!isEqual(update, this.sentSos)) {
      await this.sendUpdate({
        kind: 'sos',
        ...update,
        ageSeconds: Math.ceil(ageMs / 1000),
      });
      this.sentSos = update;
    }
  }
}
