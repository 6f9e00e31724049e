import type { Unsubscribe } from './subscription';

export type RadioState = 'on' | 'off' | 'unsupported';

/** A GATT service used as a two-way channel. UUIDs are lowercase and 128-bit. */
export interface GattProfile {
  serviceUuid: string;
  /** The central writes to this characteristic, with response. */
  writeUuid: string;
  /** The peripheral notifies on this characteristic. */
  notifyUuid: string;
}

export interface Advertisement {
  deviceId: string;
  name: string | null;
  rssi: number | null;
  serviceUuids: string[];
}

export interface ScanOptions {
  serviceUuids: string[];
  /** Trades power for the shortest discovery time. */
  isLowLatency: boolean;
  /** Called repeatedly while a device stays in range. */
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has stopped, or never started. */
  onError(error: unknown): void;
}

export interface LinkListener {
  onValue(value: Uint8Array): void;
  /** Called once, unless this side called `disconnect`. */
  onClose(): void;
}

interface BaseLink {
  /** A central's id can differ from the id in its own advertisements. */
  deviceId: string;
  /** From 20 to 512 bytes. */
  maxValueLength: number;
  /** Call once, in the same task that received the link. */
  startListening(listener: LinkListener): void;
  /** One write or notification. Await it before sending the next. */
  sendValue(value: Uint8Array): Promise<void>;
}

export interface CentralLink extends BaseLink {
  role: 'central';
  readRssi(): Promise<number | null>;
  disconnect(): void;
}

/** Has no `disconnect`, because iOS does not let a peripheral end a connection. */
export interface PeripheralLink extends BaseLink {
  role: 'peripheral';
}

export type RadioLink = CentralLink | PeripheralLink;

/** Bluetooth Low Energy. Any call can prompt on iOS, so call none before the permission is granted. */
export interface Radio {
  /** Calls `listener` once the state is known and then on every change. */
  subscribeToState(listener: (state: RadioState) => void): Unsubscribe;
  /** Shows the system's prompt to turn Bluetooth on, without waiting for the answer. */
  requestEnable(): Promise<void>;
  /** Only one scan can run at a time. */
  startScan(options: ScanOptions): Unsubscribe;
  /**
   * Rejects on timeout, or when the device lacks the service. One link per `deviceId`.
   * `signal` replaces the timeout: the system waits for the device, even while the app is suspended.
   */
  connectToDevice(
    deviceId: string,
    profile: GattProfile,
    signal?: AbortSignal,
  ): Promise<CentralLink>;
  /** Hosts and advertises one service. Call it again after Bluetooth has been off. */
  startPeripheral(
    profile: GattProfile,
    onLink: (link: PeripheralLink) => void,
  ): Promise<void>;
  stopPeripheral(): void;
}
