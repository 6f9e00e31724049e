import type { CancelTimer } from '../../device/clock';
import { MAX_RECEIPT_COUNT } from '../../models/sos';
import { convertToBytes, convertToString } from '../../utils/bytes';
import type { Dependencies } from '../app/services';
import type { CarriedMessage } from '../mesh/meshTypes';
import {
  deriveIdentity,
  signRecord,
  type SosIdentity,
} from '../mesh/sosRecord';
import { CANCEL_REVISION, MAX_AGE_MS } from '../mesh/wire/protocol';
import {
  BROADCAST_DURATION_MS,
  createRecordDraft,
  isSignificantFix,
  needsFreshFix,
  REPEAT_INTERVAL_MS,
  selectFixToSend,
  type BroadcastState,
} from './broadcastState';

/** One outgoing SOS: its revisions, repeats and cancel. */
export class Broadcast {
  readonly identity: SosIdentity;
  private cancelRepeat: CancelTimer | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'location' | 'bluetooth' | 'mesh'
    >,
    public state: BroadcastState,
    private readonly privateKey: Uint8Array,
    private readonly onChange: () => void,
  ) {
    const { cryptography } = dependencies.device;
    this.identity = deriveIdentity(
      cryptography,
      cryptography.derivePublicKey(privateKey),
      convertToBytes(state.nonce, 'hex'),
    );
  }

  /** The repeats have ended and the last revision has expired. */
  hasStopped(): boolean {
    return this.state.remainingBroadcastMs === 0 && !this.getCarriedMessage();
  }

  /** The newest revision is too old for any phone to carry. */
  isRevisionExpired(): boolean {
    const { revision, signedAt } = this.state;
    return (
      revision > 0 &&
      this.dependencies.device.clock.getTime() - signedAt >= MAX_AGE_MS
    );
  }

  /** An SOS that expired while the app was closed restarts only with "Keep sending". */
  resumeAfterRestart(): void {
    const message = this.getCarriedMessage();
    if (message) {
      this.handleMessage(message);
    }
    if (this.isRevisionExpired() && !this.state.shouldKeepSending) {
      this.updateState({ remainingBroadcastMs: 0 });
    }
    this.resumeSending();
  }

  /** Sends or pauses to match the Bluetooth state. Call it whenever that changes. */
  resumeSending(): void {
    const { isCancelled, remainingBroadcastMs } = this.state;
    const { bluetooth } = this.dependencies;
    this.cancelRepeat?.();
    if (isCancelled) {
      if (bluetooth.isOn && this.getCarriedMessage()?.record.type !== 'safe') {
        this.publishRevision();
      }
    } else if (remainingBroadcastMs > 0) {
      if (bluetooth.isOn) {
        this.publishRevision();
        this.scheduleRepeat();
      }
      this.requestFix();
    }
    this.handleFixChange();
  }

  /** Starts a new 10 minutes with a new revision. */
  renewBroadcast(changes: Partial<BroadcastState> = {}): void {
    this.updateState({
      ...changes,
      remainingBroadcastMs: BROADCAST_DURATION_MS,
    });
    this.resumeSending();
  }

  setKeepSending(shouldKeepSending: boolean): void {
    this.updateState({ shouldKeepSending });
    if (shouldKeepSending && this.state.remainingBroadcastMs === 0) {
      this.renewBroadcast();
    }
  }

  cancelBroadcast(): void {
    this.updateState({ isCancelled: true, remainingBroadcastMs: 0 });
    this.resumeSending();
  }

  handleFixChange(): void {
    const fix = this.selectFix();
    // After the repeats end, only a first position is worth another revision.
    const acceptsFix =
      this.state.remainingBroadcastMs > 0 ||
      (!this.state.fix && this.getCarriedMessage());
    if (
      fix &&
      acceptsFix &&
      !this.state.isCancelled &&
      isSignificantFix(fix, this.state.fix)
    ) {
      if (this.dependencies.bluetooth.isOn) {
        this.publishRevision();
      } else if (this.state.remainingBroadcastMs > 0) {
        this.updateState({ fix });
      }
    }
  }

  handleMessage(message: CarriedMessage): void {
    this.dependencies.mesh.node.reclaimMessage(
      this.identity.tag,
      createRecordDraft(this.state).note,
    );
    if (message.record.type !== 'safe') {
      this.updateState({ receipts: this.mergeReceipts(message) });
      return;
    }
    // Also reached when neighbors return a cancel that was sent but never saved.
    this.cancelRepeat?.();
    this.updateState({
      isCancelled: true,
      revision: CANCEL_REVISION,
      remainingBroadcastMs: 0,
      isCancelAcknowledged:
        this.state.isCancelAcknowledged || message.isAcknowledged,
    });
  }

  private getCarriedMessage(): CarriedMessage | undefined {
    return this.dependencies.mesh.node.messages.getMessage(this.identity.tag);
  }

  private mergeReceipts(message: CarriedMessage): BroadcastState['receipts'] {
    // This phone signs a receipt for its own SOS if it hears it before storage opens.
    const ownSignerId =
      message.receiptKey &&
      convertToString(
        this.dependencies.device.cryptography.derivePublicKey(
          message.receiptKey,
        ),
        'hex',
      );
    const receipts = { ...this.state.receipts };
    for (const { signerId, hasRelayed } of message.receipts.values()) {
      const hasCapacity =
        signerId in receipts ||
        Object.keys(receipts).length < MAX_RECEIPT_COUNT;
      if (hasCapacity && signerId !== ownSignerId) {
        receipts[signerId] ||= hasRelayed;
      }
    }
    return receipts;
  }

  private updateState(changes: Partial<BroadcastState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange();
  }

  private selectFix(): BroadcastState['fix'] {
    const { device, location } = this.dependencies;
    return selectFixToSend(
      location.store.getState().fix,
      this.state.fix,
      device.clock.getTime(),
    );
  }

  private requestFix(): void {
    const { scope, location } = this.dependencies;
    scope.runTask(() => location.requestFix());
  }

  /** Follows elapsed seconds, so a revision that was sent but never saved is not reused. */
  private getNextRevision(now: number): number {
    const carriedRevision = this.getCarriedMessage()?.record.revision ?? 0;
    const elapsedSeconds = Math.floor((now - this.state.sentAt) / 1000);
    return Math.max(this.state.revision, carriedRevision, elapsedSeconds) + 1;
  }

  private publishRevision(): void {
    const { device, mesh } = this.dependencies;
    const now = device.clock.getTime();
    this.updateState({
      revision: this.state.isCancelled
        ? CANCEL_REVISION
        : this.getNextRevision(now),
      signedAt: now,
      // No phone holds an expired SOS, so its receipts no longer count.
      receipts: this.isRevisionExpired() ? {} : this.state.receipts,
      fix: this.selectFix(),
    });
    const draft = createRecordDraft(this.state);
    mesh.node.publishRecord(
      signRecord(device.cryptography, this.privateKey, draft),
      draft.note,
    );
  }

  private scheduleRepeat(): void {
    const { device, scope } = this.dependencies;
    const startTime = device.clock.getMonotonicTime();
    // The timer fires late in a suspended app, so the elapsed time is measured.
    this.cancelRepeat = scope.setTimer(
      () => this.repeatBroadcast(device.clock.getMonotonicTime() - startTime),
      REPEAT_INTERVAL_MS,
    );
  }

  private repeatBroadcast(elapsedMs: number): void {
    const { device, mesh } = this.dependencies;
    const remainingBroadcastMs = Math.max(
      0,
      this.state.remainingBroadcastMs - elapsedMs,
    );
    if (remainingBroadcastMs === 0 && this.state.shouldKeepSending) {
      this.renewBroadcast();
      return;
    }
    this.updateState({ remainingBroadcastMs });
    if (remainingBroadcastMs > 0) {
      mesh.node.repeatOffer(this.identity.tag);
      this.scheduleRepeat();
      if (needsFreshFix(this.state, device.clock.getTime())) {
        this.requestFix();
      }
    }
  }
}
