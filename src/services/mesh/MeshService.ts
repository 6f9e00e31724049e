import { createStore } from 'zustand/vanilla';
import type { CancelTimer } from '../../device/clock';
import type { Storage } from '../../storage/openStorage';
import { PersistedDocument } from '../../storage/PersistedDocument';
import type { Dependencies } from '../app/services';
import type { ScanPriority } from '../bluetooth/scanSchedule';
import { MeshNode } from './MeshNode';
import type { MeshEvent } from './meshTypes';
import { isOwnMessage } from './MessageStore';
import {
  restoreMessages,
  serializeMessages,
  storedMessagesSchema,
  type StoredMessages,
} from './storedMessages';
import { MESH_PROFILE } from './wire/protocol';

const ADVERTISING_RETRY_MS = 30_000;

export interface MeshState {
  /** Phones with an open link to this one. */
  peerCount: number;
  /** Others cannot find this phone; it can still find them. */
  hasAdvertisingFailed: boolean;
}

/** Runs the relay on this phone's radio and keeps what it carries across restarts. */
export class MeshService {
  readonly store = createStore<MeshState>(() => ({
    peerCount: 0,
    hasAdvertisingFailed: false,
  }));
  readonly node: MeshNode;
  private readonly listeners: ((event: MeshEvent) => void)[] = [];
  private readonly document: PersistedDocument<StoredMessages>;
  private signingKey: Uint8Array | null = null;
  private isRunning = false;
  private cancelAdvertisingRetry: CancelTimer | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'bluetooth'
    >,
  ) {
    const { device, scope, bluetooth } = dependencies;
    const { clock, cryptography } = device;
    this.node = new MeshNode({
      clock,
      cryptography,
      scope,
      getSigningKey: () =>
        (this.signingKey ??= cryptography.getRandomBytes(32)),
      connectToDevice: deviceId =>
        bluetooth.connectToDevice(deviceId, MESH_PROFILE),
      onPeerCountChange: peerCount => this.store.setState({ peerCount }),
      emitEvent: event => this.handleEvent(event),
    });
    this.document = new PersistedDocument({
      key: 'meshMessages',
      schema: storedMessagesSchema,
      getValue: () => serializeMessages(device, this.node.messages),
      onError: error => scope.reportError(error),
    });
    scope.addCleanup(() => this.setRunning(false));
  }

  attachStorage(storage: Storage): Promise<void> {
    this.signingKey = storage.signingKey;
    return this.document.attachStorage(storage, storedMessages =>
      restoreMessages(
        this.dependencies.device,
        this.node.messages,
        storedMessages,
      ),
    );
  }

  addListener(listener: (event: MeshEvent) => void): void {
    this.listeners.push(listener);
  }

  /** Bluetooth must be on when `isRunning` is true. */
  setRunning(isRunning: boolean): void {
    if (isRunning === this.isRunning) {
      return;
    }
    this.isRunning = isRunning;
    this.node.links.setRunning(isRunning);
    this.updateScanRequest();
    if (isRunning) {
      this.startAdvertising();
    } else {
      this.cancelAdvertisingRetry?.();
      this.dependencies.device.radio.stopPeripheral();
      this.store.setState({ hasAdvertisingFailed: false });
    }
  }

  private async startAdvertising(): Promise<void> {
    const { device, scope } = this.dependencies;
    try {
      await device.radio.startPeripheral(MESH_PROFILE, link =>
        this.node.links.addLink(link),
      );
      this.cancelAdvertisingRetry?.();
      this.store.setState({ hasAdvertisingFailed: false });
    } catch {
      if (this.isRunning) {
        this.store.setState({ hasAdvertisingFailed: true });
        this.cancelAdvertisingRetry?.();
        this.cancelAdvertisingRetry = scope.setTimer(
          () => this.startAdvertising(),
          ADVERTISING_RETRY_MS,
        );
      }
    }
  }

  private handleEvent(event: MeshEvent): void {
    if (event.kind !== 'unverified' && event.kind !== 'relayed') {
      this.updateScanRequest();
      if (event.kind !== 'confirmed') {
        this.document.saveValue();
      }
    }
    this.listeners.forEach(listener => listener(event));
  }

  private getScanPriority(): ScanPriority {
    const messages = this.node.messages
      .listMessages()
      .filter(
        ({ record, ttl, isAcknowledged }) =>
          ttl > 0 && !(record.type === 'safe' && isAcknowledged),
      );
    if (
      messages.some(
        message => isOwnMessage(message) && message.record.type !== 'safe',
      )
    ) {
      return 'urgent';
    }
    return messages.length > 0 ? 'continuous' : 'idle';
  }

  private updateScanRequest(): void {
    this.dependencies.bluetooth.setScanRequest(
      MESH_PROFILE.serviceUuid,
      this.isRunning
        ? {
            priority: this.getScanPriority(),
            onAdvertisement: ({ deviceId }) =>
              this.node.links.handleAdvertisement(deviceId),
          }
        : null,
    );
  }
}
