import { createStore } from 'zustand/vanilla';
import type { CancelTimer } from '../../device/clock';
import type { Advertisement } from '../../device/radio';
import type { Unsubscribe } from '../../device/subscription';
import type { Dependencies } from '../app/services';
import { STICK_PROFILE } from './wire/protocol';

const CANDIDATE_TIMEOUT_MS = 10_000;

/** The stick's share of the Bluetooth scan: for the pairing list, and for reconnecting. */
export class StickScanner {
  /** In order of discovery, so that rows do not move under a finger. */
  readonly store = createStore<{ candidates: Advertisement[] }>(() => ({
    candidates: [],
  }));
  private readonly candidates = new Map<
    string,
    { advertisement: Advertisement; cancelExpiry: CancelTimer }
  >();
  private isDiscovering = false;
  private isReconnecting = false;

  constructor(
    private readonly dependencies: Dependencies<'scope' | 'bluetooth'>,
    private readonly onDeviceSeen: (deviceId: string) => void,
  ) {}

  /** Lists nearby sticks in `store` until the result is called. */
  startDiscovery(): Unsubscribe {
    this.isDiscovering = true;
    this.updateScanRequest();
    return () => {
      this.isDiscovering = false;
      this.updateScanRequest();
    };
  }

  setReconnecting(isReconnecting: boolean): void {
    this.isReconnecting = isReconnecting;
    this.updateScanRequest();
  }

  private updateScanRequest(): void {
    this.dependencies.bluetooth.setScanRequest(
      STICK_PROFILE.serviceUuid,
      this.isDiscovering || this.isReconnecting
        ? {
            priority: this.isDiscovering ? 'continuous' : 'idle',
            onAdvertisement: advertisement =>
              this.handleAdvertisement(advertisement),
          }
        : null,
    );
  }

  private handleAdvertisement(advertisement: Advertisement): void {
    const { deviceId } = advertisement;
    this.onDeviceSeen(deviceId);
    if (!this.isDiscovering) {
      return;
    }
    this.candidates.get(deviceId)?.cancelExpiry();
    const cancelExpiry = this.dependencies.scope.setTimer(() => {
      this.candidates.delete(deviceId);
      this.publishCandidates();
    }, CANDIDATE_TIMEOUT_MS);
    this.candidates.set(deviceId, { advertisement, cancelExpiry });
    this.publishCandidates();
  }

  private publishCandidates(): void {
    this.store.setState({
      candidates: Array.from(
        this.candidates.values(),
        ({ advertisement }) => advertisement,
      ),
    });
  }
}
