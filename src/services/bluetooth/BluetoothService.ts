import { createStore } from 'zustand/vanilla';
import type {
  Advertisement,
  CentralLink,
  GattProfile,
  RadioState,
} from '../../device/radio';
import type { Unsubscribe } from '../../device/subscription';
import type { PermissionStatus } from '../../models/permission';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import { Scanner } from './Scanner';
import { getScanSchedule, type ScanPriority } from './scanSchedule';

export type BluetoothStatus = RadioState | 'unknown' | 'notAllowed';

export interface ScanRequest {
  priority: ScanPriority;
  onAdvertisement(advertisement: Advertisement): void;
}

/** Shares the radio's state, its single scan and its connections among the services. */
export class BluetoothService {
  readonly store = createStore<{ status: BluetoothStatus }>(() => ({
    status: 'unknown',
  }));
  private readonly scanner: Scanner;
  private readonly scanRequests = new Map<string, ScanRequest>();
  private readonly connectedDeviceIds = new Set<string>();
  private unsubscribeFromRadio: Unsubscribe | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'system' | 'settings' | 'permissions'
    >,
  ) {
    const { scope, system, settings, permissions } = dependencies;
    this.scanner = new Scanner(dependencies, advertisement =>
      this.dispatchAdvertisement(advertisement),
    );
    for (const store of [this.store, system.store, settings.store]) {
      scope.addCleanup(store.subscribe(() => this.updateScan()));
    }
    scope.addCleanup(
      subscribeToValue(
        permissions.store,
        state => state.bluetooth,
        status => this.handlePermission(status),
      ),
    );
    scope.addCleanup(() => this.unsubscribeFromRadio?.());
  }

  get isOn(): boolean {
    return this.store.getState().status === 'on';
  }

  /** Prompts for whichever is missing: the permission, or Bluetooth itself. */
  async requestEnable(): Promise<void> {
    const { device, permissions } = this.dependencies;
    if (this.store.getState().status === 'notAllowed') {
      await permissions.requestPermission('bluetooth');
    }
    if (this.store.getState().status === 'off') {
      await device.radio.requestEnable();
    }
  }

  /** Adds `serviceUuid` to the scan whenever Bluetooth is on; null removes it. */
  setScanRequest(serviceUuid: string, request: ScanRequest | null): void {
    if (request) {
      this.scanRequests.set(serviceUuid, request);
    } else {
      this.scanRequests.delete(serviceUuid);
    }
    this.updateScan();
  }

  /** Rejects while `deviceId` has a link, which a second connection would drop on Android. */
  async connectToDevice(
    deviceId: string,
    profile: GattProfile,
    signal?: AbortSignal,
  ): Promise<CentralLink> {
    if (!this.isOn || this.connectedDeviceIds.has(deviceId)) {
      throw new Error(
        `Cannot connect to ${deviceId}: Bluetooth is off or the device has a link`,
      );
    }
    let isReleased = false;
    const releaseDevice = () => {
      if (!isReleased) {
        isReleased = true;
        this.connectedDeviceIds.delete(deviceId);
      }
    };
    this.connectedDeviceIds.add(deviceId);
    try {
      const link = await this.dependencies.device.radio.connectToDevice(
        deviceId,
        profile,
        signal,
      );
      return observeClose(link, releaseDevice);
    } catch (error) {
      releaseDevice();
      throw error;
    }
  }

  private handlePermission(permission: PermissionStatus | undefined): void {
    this.unsubscribeFromRadio?.();
    this.unsubscribeFromRadio = null;
    if (permission === 'granted') {
      this.unsubscribeFromRadio =
        this.dependencies.device.radio.subscribeToState(status =>
          this.store.setState({ status }),
        );
    } else if (permission) {
      this.store.setState({ status: 'notAllowed' });
    }
  }

  private dispatchAdvertisement(advertisement: Advertisement): void {
    advertisement.serviceUuids.forEach(uuid =>
      this.scanRequests.get(uuid)?.onAdvertisement(advertisement),
    );
  }

  private updateScan(): void {
    const { device, system, settings } = this.dependencies;
    if (!this.isOn || this.scanRequests.size === 0) {
      this.scanner.setPlan(null);
      return;
    }
    this.scanner.setPlan({
      serviceUuids: [...this.scanRequests.keys()].sort(),
      ...getScanSchedule({
        priorities: Array.from(
          this.scanRequests.values(),
          request => request.priority,
        ),
        platform: device.system.platform,
        isForeground: system.store.getState().isForeground,
        isLowBatteryMode: settings.store.getState().isLowBatteryMode,
      }),
    });
  }
}

/** Calls `onClose` when either side ends the link. */
function observeClose(link: CentralLink, onClose: () => void): CentralLink {
  return {
    ...link,
    disconnect() {
      onClose();
      link.disconnect();
    },
    startListening: listener =>
      link.startListening({
        onValue: value => listener.onValue(value),
        onClose() {
          onClose();
          listener.onClose();
        },
      }),
  };
}
