import { intersection } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  DEFAULT_SOS_DETAILS,
  getNoteLength,
  MAX_NOTE_LENGTH,
  normalizeNote,
  sosDetailsSchema,
  type OutgoingSos,
  type SosDetails,
} from '../../models/sos';
import type { Storage } from '../../storage/openStorage';
import { PersistedDocument } from '../../storage/PersistedDocument';
import { convertToBytes, convertToString } from '../../utils/bytes';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import type { MeshEvent } from '../mesh/meshTypes';
import { NONCE_LENGTH } from '../mesh/sosRecord';
import { CANCEL_REVISION } from '../mesh/wire/protocol';
import { Broadcast } from './Broadcast';
import {
  broadcastStateSchema,
  INITIAL_PROGRESS,
  type BroadcastState,
} from './broadcastState';
import { describeBroadcast } from './describeBroadcast';
import { HoldCountdown } from './HoldCountdown';

const storedSosSchema = z.object({
  details: sosDetailsSchema,
  broadcasts: z.array(broadcastStateSchema),
});

type StoredSos = z.infer<typeof storedSosSchema>;

export interface SosState {
  /** Of the current SOS, or else of the next one. */
  details: SosDetails;
  outgoing: OutgoingSos | null;
  /** Null unless the button is held. */
  holdSecondsLeft: number | null;
}

/** The user's own SOS. Works without storage, and no write can delay or stop it. */
export class SosService {
  readonly store = createStore<SosState>(() => ({
    details: DEFAULT_SOS_DETAILS,
    outgoing: null,
    holdSecondsLeft: null,
  }));
  private readonly document: PersistedDocument<StoredSos>;
  private readonly hold: HoldCountdown;
  /** Oldest first. Two are active only when one began before storage revealed the other. */
  private broadcasts: Broadcast[] = [];
  private signingKey: Uint8Array | null = null;
  private hasSaveFailed = false;
  /** The user's last request was a cancel, which also applies to an SOS that storage reveals. */
  private isUserSafe = false;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'system' | 'location' | 'bluetooth' | 'mesh'
    >,
  ) {
    const { scope, system, location, bluetooth, mesh } = dependencies;
    this.hold = new HoldCountdown(dependencies, {
      onChange: holdSecondsLeft => this.store.setState({ holdSecondsLeft }),
      onComplete: () => this.sendSos(),
    });
    this.document = new PersistedDocument({
      key: 'outgoingSos',
      schema: storedSosSchema,
      getValue: () => ({
        details: this.store.getState().details,
        broadcasts: this.broadcasts.map(({ state }) => state),
      }),
      onError: error => scope.reportError(error),
      onWriteFinished: isSaved => {
        this.hasSaveFailed = !isSaved;
        this.updateOutgoing();
      },
    });
    mesh.addListener(event => this.handleMeshEvent(event));
    scope.addCleanup(
      subscribeToValue(
        bluetooth.store,
        state => state.status === 'on',
        () => {
          this.broadcasts.forEach(broadcast => broadcast.resumeSending());
          this.updateOutgoing();
        },
      ),
    );
    scope.addCleanup(
      subscribeToValue(
        location.store,
        state => state.fix,
        () => this.broadcasts.forEach(broadcast => broadcast.handleFixChange()),
      ),
    );
    scope.addCleanup(
      subscribeToValue(
        system.store,
        state => state.isForeground,
        () => this.handleForegroundChange(),
      ),
    );
  }

  async attachStorage(storage: Storage): Promise<void> {
    await this.document.attachStorage(storage, stored =>
      this.restoreState(stored, storage.signingKey),
    );
    this.signingKey = storage.signingKey;
    this.updateOutgoing();
  }

  isOwnSos(id: string): boolean {
    return this.broadcasts.some(({ identity }) => identity.id === id);
  }

  /** Sends after HOLD_SECONDS, unless `endHold` comes first. */
  beginHold(): void {
    this.hold.startCountdown();
  }

  endHold(): void {
    this.hold.stopCountdown();
  }

  /** Starts an SOS, or renews the current one. `pressedAt` can be earlier for a stick's press. */
  sendSos(pressedAt = this.dependencies.device.clock.getTime()): void {
    const { device, scope, system, bluetooth } = this.dependencies;
    const broadcast =
      this.listActiveBroadcasts().at(-1) ?? this.addBroadcast(pressedAt);
    this.isUserSafe = false;
    broadcast.renewBroadcast({
      ...this.store.getState().details,
      ...(broadcast.hasStopped() && {
        sentAt: pressedAt,
        fix: null,
        receipts: {},
      }),
    });
    device.system.triggerHaptic('heavy');
    system.setPendingDestination({ kind: 'sosStatus' });
    scope.runTask(() => bluetooth.requestEnable());
  }

  /** Throws a RangeError, and changes nothing, when the note is too long. */
  setDetails({ type, note }: SosDetails): void {
    if (getNoteLength(note) > MAX_NOTE_LENGTH) {
      throw new RangeError(
        `note has ${getNoteLength(note)} code points, the limit is ${MAX_NOTE_LENGTH}`,
      );
    }
    const details = { type, note: normalizeNote(note) };
    this.store.setState({ details });
    this.listActiveBroadcasts()
      .filter(broadcast => !broadcast.hasStopped())
      .forEach(broadcast => broadcast.renewBroadcast(details));
    this.document.saveValue();
  }

  setKeepSending(shouldKeepSending: boolean): void {
    const { outgoing } = this.store.getState();
    if (shouldKeepSending && outgoing?.phase === 'expired') {
      this.sendSos();
    }
    this.listActiveBroadcasts().forEach(broadcast =>
      broadcast.setKeepSending(shouldKeepSending),
    );
  }

  /** Sends "I'm safe". An SOS that never left the phone is discarded instead. */
  cancelSos(): void {
    this.isUserSafe = true;
    this.store.setState({ details: DEFAULT_SOS_DETAILS });
    this.cancelBroadcasts();
  }

  private cancelBroadcasts(): void {
    this.broadcasts = this.broadcasts.filter(({ state }) => state.revision > 0);
    this.listActiveBroadcasts().forEach(broadcast =>
      broadcast.cancelBroadcast(),
    );
    this.handleChange();
  }

  private handleForegroundChange(): void {
    // An app that has left the screen may never see the release.
    this.endHold();
    // The user may have freed space, and an unsaved cancel would resume its SOS after a restart.
    if (this.hasSaveFailed) {
      this.document.saveValue();
    }
  }

  private listActiveBroadcasts(): Broadcast[] {
    return this.broadcasts.filter(({ state }) => !state.isCancelled);
  }

  private addBroadcast(sentAt: number): Broadcast {
    const { cryptography } = this.dependencies.device;
    const privateKey = this.signingKey ?? cryptography.getRandomBytes(32);
    const state: BroadcastState = {
      ...INITIAL_PROGRESS,
      ...this.store.getState().details,
      nonce: convertToString(cryptography.getRandomBytes(NONCE_LENGTH), 'hex'),
      temporaryKey: this.signingKey ? null : convertToString(privateKey, 'hex'),
      sentAt,
    };
    const broadcast = new Broadcast(this.dependencies, state, privateKey, () =>
      this.handleChange(),
    );
    this.broadcasts.push(broadcast);
    return broadcast;
  }

  private restoreState(stored: StoredSos, signingKey: Uint8Array): void {
    if (
      this.store.getState().details === DEFAULT_SOS_DETAILS &&
      this.broadcasts.length === 0
    ) {
      this.store.setState({ details: stored.details });
    }
    const restoredBroadcasts = stored.broadcasts
      .filter(({ nonce }) =>
        this.broadcasts.every(({ state }) => state.nonce !== nonce),
      )
      .map(state => {
        const privateKey = state.temporaryKey
          ? convertToBytes(state.temporaryKey, 'hex')
          : signingKey;
        return new Broadcast(this.dependencies, state, privateKey, () =>
          this.handleChange(),
        );
      })
      .filter(
        broadcast =>
          broadcast.state.revision !== CANCEL_REVISION ||
          !broadcast.isRevisionExpired(),
      );
    this.broadcasts = [...restoredBroadcasts, ...this.broadcasts];
    if (this.isUserSafe) {
      this.cancelBroadcasts();
    }
    intersection(restoredBroadcasts, this.broadcasts).forEach(broadcast =>
      broadcast.resumeAfterRestart(),
    );
    // The status shows only the newest SOS, so its switch must hold for all of them.
    if (
      this.listActiveBroadcasts().some(({ state }) => state.shouldKeepSending)
    ) {
      this.listActiveBroadcasts().at(-1)!.setKeepSending(true);
    }
  }

  private handleMeshEvent(event: MeshEvent): void {
    const broadcast = this.broadcasts.find(
      ({ identity }) => identity.id === event.message.record.id,
    );
    if (!broadcast || event.kind === 'unverified') {
      return;
    }
    if (event.kind === 'expired' && event.message.record.type === 'safe') {
      this.broadcasts = this.broadcasts.filter(other => other !== broadcast);
      this.handleChange();
    } else {
      broadcast.handleMessage(event.message);
    }
  }

  private handleChange(): void {
    this.document.saveValue();
    this.updateOutgoing();
  }

  private updateOutgoing(): void {
    const broadcast = this.broadcasts.at(-1);
    this.store.setState({
      outgoing: broadcast
        ? describeBroadcast(broadcast.identity, broadcast.state, {
            isBluetoothOn: this.dependencies.bluetooth.isOn,
            hasStopped: broadcast.hasStopped(),
            isUnsaved: this.signingKey === null || this.hasSaveFailed,
          })
        : null,
    });
  }
}
