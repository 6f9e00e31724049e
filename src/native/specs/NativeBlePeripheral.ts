import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type SubscribeEvent = {
  /** `BluetoothDevice.address` on Android, `CBCentral.identifier.UUIDString` on iOS. */
  centralId: string;
  /** Android: the last `onMtuChanged` value minus 3, or 20. iOS: `maximumUpdateValueLength`. */
  maxValueLength: number;
};

export type UnsubscribeEvent = {
  centralId: string;
};

export type WriteEvent = {
  centralId: string;
  /** Standard Base64 with padding and no line breaks. */
  valueBase64: string;
};

/**
 * The Bluetooth peripheral role, which react-native-ble-plx lacks.
 * Constructing the module must not create a Bluetooth manager, because that prompts on iOS.
 * JavaScript subscribes to every event before it calls `startServer`; emit none before that call.
 */
export interface Spec extends TurboModule {
  /**
   * Hosts one primary service and advertises it as connectable, with `serviceUuid` and nothing
   * else (no device name). `writeUuid` allows write with response; `notifyUuid` allows notify and
   * has the 0x2902 descriptor on Android. Neither requires encryption or bonding.
   *
   * Replaces a running server. JavaScript calls it again whenever Bluetooth turns back on.
   * On iOS it creates the `CBPeripheralManager` with a restoration identifier, waits for
   * `poweredOn`, reuses a restored service and emits `onSubscribe` for each restored subscriber.
   *
   * Resolves once advertising has started. Rejects when Bluetooth is off or not permitted, the
   * hardware cannot advertise, or `stopServer` or another `startServer` interrupts it.
   */
  startServer(
    serviceUuid: string,
    writeUuid: string,
    notifyUuid: string,
  ): Promise<void>;

  /**
   * Stops advertising, removes the service, forgets all subscribers without emitting events and
   * rejects every pending promise. Does nothing when no server runs. Never throws.
   */
  stopServer(): void;

  /**
   * Sends one notification to one subscriber. JavaScript keeps at most one call pending per
   * central, but calls for different centrals overlap, so queue them natively.
   *
   * Resolves when the stack has accepted the value: on `onNotificationSent` on Android, and when
   * `updateValue` returns YES on iOS (retried on `peripheralManagerIsReadyToUpdateSubscribers`).
   * Rejects when `centralId` is not subscribed, unsubscribes first, or the stack reports an error.
   */
  notifyCentral(centralId: string, valueBase64: string): Promise<void>;

  /**
   * Shows the system's prompt to turn Bluetooth on: `ACTION_REQUEST_ENABLE` from the current
   * Activity on Android, and a temporary manager with the show-power-alert option on iOS.
   * Resolves without waiting for the answer, and also when there is no Activity to show it from.
   */
  requestEnable(): Promise<void>;

  /** A central enabled notifications on `notifyUuid`. */
  readonly onSubscribe: CodegenTypes.EventEmitter<SubscribeEvent>;

  /** A subscriber disabled notifications or disconnected, or Bluetooth turned off. */
  readonly onUnsubscribe: CodegenTypes.EventEmitter<UnsubscribeEvent>;

  /**
   * A central wrote to `writeUuid`; emitted in arrival order. The native side has already
   * responded with success (on iOS once per batch). It refuses prepared writes and non-zero
   * offsets, and emits nothing for them.
   */
  readonly onWrite: CodegenTypes.EventEmitter<WriteEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BlePeripheral');
