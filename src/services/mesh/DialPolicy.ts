import type { Clock } from '../../device/clock';
import { isOwnMessage, type MessageStore } from './MessageStore';
import { setBoundedEntry } from './setBoundedEntry';

/** Android allows 7 links by default, and the stick needs one. */
export const MAX_LINK_COUNT = 6;
/** An idle node stops dialing here, which leaves free slots for a node with an SOS. */
const TARGET_LINK_COUNT = 4;
const MIN_ROTATION_INTERVAL_MS = 1000;
const MAX_ROTATION_INTERVAL_MS = { own: 15_000, relayed: 120_000 };
const MAX_HISTORY_SIZE = 256;
const REDIAL_DELAYS_MS = {
  failed: 1000,
  synced: 3000,
  interrupted: 3000,
  refused: 10_000,
  offerOnly: 60_000,
};

export type DialOutcome = keyof typeof REDIAL_DELAYS_MS;

interface DeviceHistory {
  outcome: DialOutcome;
  time: number;
}

/**
 * Decides which advertisers to connect to. Above the target link count a node dials only to pass
 * an SOS to a device that it has not synced with, at intervals that double until the SOS changes.
 */
export class DialPolicy {
  private readonly history = new Map<string, DeviceHistory>();
  private changeTime = -Infinity;
  private rotationTime = -Infinity;
  private rotationIntervalMs = MIN_ROTATION_INTERVAL_MS;

  constructor(
    private readonly clock: Clock,
    private readonly store: MessageStore,
  ) {}

  shouldDial(deviceId: string, linkCount: number): boolean {
    const now = this.clock.getMonotonicTime();
    const history = this.history.get(deviceId);
    if (history && now - history.time < REDIAL_DELAYS_MS[history.outcome]) {
      return false;
    }
    if (linkCount < TARGET_LINK_COUNT) {
      return true;
    }
    const isUpToDate =
      history?.outcome === 'synced' && history.time > this.changeTime;
    return (
      !isUpToDate &&
      now - this.rotationTime >= this.rotationIntervalMs &&
      this.store.listMessages().some(message => message.ttl > 0)
    );
  }

  recordDial(linkCount: number): void {
    if (linkCount >= TARGET_LINK_COUNT) {
      const origin = this.store.listMessages().some(isOwnMessage)
        ? 'own'
        : 'relayed';
      this.rotationTime = this.clock.getMonotonicTime();
      this.rotationIntervalMs = Math.min(
        this.rotationIntervalMs * 2,
        MAX_ROTATION_INTERVAL_MS[origin],
      );
    }
  }

  recordOutcome(deviceId: string, outcome: DialOutcome): void {
    setBoundedEntry(
      this.history,
      deviceId,
      { outcome, time: this.clock.getMonotonicTime() },
      MAX_HISTORY_SIZE,
    );
  }

  recordStoreChange(): void {
    this.changeTime = this.clock.getMonotonicTime();
    this.rotationIntervalMs = MIN_ROTATION_INTERVAL_MS;
  }
}
