import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { CancelTimer } from '../../device/clock';
import {
  incomingSosSchema,
  isIncomingSosActive,
  type IncomingSos,
} from '../../models/sos';
import type { Storage } from '../../storage/openStorage';
import { PersistedDocument } from '../../storage/PersistedDocument';
import { getWallClockOffset, getWallClockShift } from '../../utils/wallClock';
import type { Dependencies } from '../app/services';
import type { Envelope, MeshEvent } from '../mesh/meshTypes';
import { isOwnMessage, MAX_MESSAGE_COUNT } from '../mesh/MessageStore';
import { MAX_AGE_MS } from '../mesh/wire/protocol';
import { describeIncoming, shiftTimes } from './describeIncoming';
import { SosAlarm } from './SosAlarm';

export const MAX_UNVERIFIED_COUNT = 5;
const MAX_LIST_LENGTH = MAX_MESSAGE_COUNT + MAX_UNVERIFIED_COUNT;
const RETENTION_MS = 24 * 3600_000;
const CLOCK_CHECK_INTERVAL_MS = 60_000;

export interface IncomingSosState {
  /** Active before ended, verified before unverified, and then newest first. */
  messages: IncomingSos[];
}

function compareMessages(first: IncomingSos, second: IncomingSos): number {
  return (
    Number(isIncomingSosActive(second)) - Number(isIncomingSosActive(first)) ||
    Number(second.isVerified) - Number(first.isVerified) ||
    second.sentAt - first.sentAt
  );
}

/** Damage to the key or nonce changes the id, but leaves the signature intact. */
function isSameSos(first: IncomingSos, second: IncomingSos): boolean {
  return first.id === second.id || first.signature === second.signature;
}

/** Other people's SOS messages, kept for a day. */
export class IncomingSosService {
  readonly store = createStore<IncomingSosState>(() => ({ messages: [] }));
  private readonly document: PersistedDocument<IncomingSos[]>;
  private readonly alarm: SosAlarm;
  private cancelExpiry: CancelTimer | null = null;
  /** The wall clock's offset to which the times in `store` refer. */
  private clockOffset: number;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'system' | 'settings' | 'location' | 'mesh' | 'sos'
    >,
  ) {
    this.clockOffset = getWallClockOffset(dependencies.device.clock);
    this.alarm = new SosAlarm(dependencies, () => this.messages);
    this.document = new PersistedDocument({
      key: 'incomingSos',
      schema: z.array(incomingSosSchema),
      getValue: () => this.messages,
      onError: error => dependencies.scope.reportError(error),
    });
    dependencies.mesh.addListener(event => this.handleMeshEvent(event));
  }

  /** Setting the wall clock changes no message's age. */
  private get messages(): IncomingSos[] {
    const { messages } = this.store.getState();
    const { clock } = this.dependencies.device;
    const shiftMs = getWallClockShift(clock, this.clockOffset);
    return shiftMs === 0
      ? messages
      : messages.map(sos => shiftTimes(sos, shiftMs));
  }

  /** Call after `SosService.attachStorage`, which reveals the messages that are the user's own. */
  async attachStorage(storage: Storage): Promise<void> {
    await this.document.attachStorage(storage, storedMessages =>
      this.restoreMessages(storedMessages),
    );
    this.setMessages(
      this.messages.filter(({ id }) => !this.dependencies.sos.isOwnSos(id)),
    );
  }

  /** Removes it from the banner; it stays in the list and is still relayed. */
  dismissSos(id: string): void {
    this.updateMessage(id, { isDismissed: true });
  }

  silenceAlarm(): void {
    this.alarm.cancelNotification();
  }

  private restoreMessages(storedMessages: IncomingSos[]): void {
    const newerMessages = storedMessages.filter(
      stored =>
        stored.isVerified &&
        stored.revision > (this.findVerified(stored.id)?.revision ?? 0),
    );
    const otherMessages = this.messages.filter(
      sos => !newerMessages.some(stored => isSameSos(stored, sos)),
    );
    this.setMessages([...otherMessages, ...newerMessages]);
    // Erases the stored messages that are past retention.
    this.document.saveValue();
    // A cancel that arrived before storage opened was skipped as that of an unknown SOS.
    this.dependencies.mesh.node.messages
      .listMessages()
      .filter(({ record }) => record.type === 'safe')
      .forEach(cancel => this.addVerified(cancel));
  }

  private findVerified(id: string): IncomingSos | undefined {
    return this.messages.find(sos => sos.id === id && sos.isVerified);
  }

  private handleMeshEvent(event: MeshEvent): void {
    const { id } = event.message.record;
    if (this.dependencies.sos.isOwnSos(id)) {
      return;
    }
    if (event.kind === 'unverified') {
      this.addUnverified(event.message);
    } else if (event.kind === 'evicted') {
      this.setMessages(this.messages.filter(sos => sos.id !== id));
    } else if (
      event.kind === 'relayed' &&
      this.findVerified(id)?.status === 'sending'
    ) {
      this.updateMessage(id, { status: 'relayed' });
    } else if (
      (event.kind === 'accepted' || event.kind === 'updated') &&
      !isOwnMessage(event.message)
    ) {
      this.addVerified(event.message);
    }
  }

  private addVerified(envelope: Envelope): void {
    const previous = this.findVerified(envelope.record.id);
    const sos = describeIncoming(this.dependencies.device, envelope, previous);
    const isOutdated = sos.revision < (previous?.revision ?? 0);
    const isCancelOfUnknownSos =
      sos.status === 'cancelled' &&
      !this.messages.some(({ id }) => id === sos.id);
    if (isOutdated || isCancelOfUnknownSos) {
      return;
    }
    this.setMessages([
      sos,
      ...this.messages.filter(other => !isSameSos(other, sos)),
    ]);
    if (
      isIncomingSosActive(sos) &&
      (!previous || (previous.isExpired && sos.revision > previous.revision))
    ) {
      this.alarm.raiseAlarm(sos.id);
    }
  }

  private addUnverified(envelope: Envelope): void {
    const sos = {
      ...describeIncoming(this.dependencies.device, envelope),
      isVerified: false,
    };
    const unverifiedCount = this.messages.filter(
      other => !other.isVerified && !other.isExpired,
    ).length;
    if (
      sos.status !== 'cancelled' &&
      unverifiedCount < MAX_UNVERIFIED_COUNT &&
      !this.messages.some(other => isSameSos(other, sos))
    ) {
      this.setMessages([sos, ...this.messages]);
      this.alarm.raiseAlarm(sos.id);
    }
  }

  private updateMessage(id: string, changes: Partial<IncomingSos>): void {
    this.setMessages(
      this.messages.map(sos => (sos.id === id ? { ...sos, ...changes } : sos)),
    );
  }

  /** Also applies expiry and retention, and schedules their next check. */
  private setMessages(candidates: IncomingSos[]): void {
    const { device, scope } = this.dependencies;
    const now = device.clock.getTime();
    const messages = candidates
      .filter(sos => now - sos.updatedAt < RETENTION_MS)
      .map(sos =>
        !sos.isExpired && now - sos.updatedAt >= MAX_AGE_MS
          ? { ...sos, isExpired: true }
          : sos,
      )
      .sort(compareMessages)
      .slice(0, MAX_LIST_LENGTH);
    this.clockOffset = getWallClockOffset(device.clock);
    if (!shallow(messages, this.store.getState().messages)) {
      this.store.setState({ messages });
      this.document.saveValue();
    }
    this.alarm.removeEndedMessages();
    this.cancelExpiry?.();
    if (messages.length > 0) {
      const deadlines = messages.map(
        sos => sos.updatedAt + (sos.isExpired ? RETENTION_MS : MAX_AGE_MS),
      );
      this.cancelExpiry = scope.setTimer(
        () => this.setMessages(this.messages),
        Math.min(...deadlines, now + CLOCK_CHECK_INTERVAL_MS) - now,
      );
    }
  }
}
