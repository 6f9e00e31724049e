import {
  BleManager,
  ScanMode,
  State,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';
import type {
  CentralLink,
  GattProfile,
  Radio,
  RadioState,
} from '../device/radio';
import { convertToBytes, convertToString } from '../utils/bytes';
import { clampValueLength } from './bleValueLength';

const CONNECT_TIMEOUT_MS = 10_000;
const REQUESTED_MTU = 515;
const ATT_HEADER_LENGTH = 3;
const RADIO_STATES: Record<State, RadioState | null> = {
  [State.Unknown]: null,
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'off',
  [State.Unsupported]: 'unsupported',
};

let manager: BleManager | undefined;

function disconnectDevice(device: Device): void {
  // Rejects when the device has disconnected already.
  Promise.allSettled([device.cancelConnection()]);
}

/** Lazy, because constructing the manager prompts for the permission on iOS. */
function getManager(): BleManager {
  manager ??= new BleManager({
    restoreStateIdentifier: 'holdfast-central',
    // The protocol state of a restored connection ended with the previous process.
    restoreStateFunction: state =>
      state?.connectedPeripherals.forEach(disconnectDevice),
  });
  return manager;
}

function connectWhenInRange(
  deviceId: string,
  signal: AbortSignal,
): Promise<Device> {
  // On iOS, this call rejects even when it cancels a pending connection.
  const cancelConnection = () =>
    Promise.allSettled([getManager().cancelDeviceConnection(deviceId)]);
  signal.addEventListener('abort', cancelConnection);
  return getManager()
    .connectToDevice(deviceId, { requestMTU: REQUESTED_MTU, autoConnect: true })
    .finally(() => signal.removeEventListener('abort', cancelConnection));
}

function createLink(device: Device, profile: GattProfile): CentralLink {
  const subscriptions: Subscription[] = [];
  let isOpen = true;
  const disconnect = () => {
    if (isOpen) {
      isOpen = false;
      subscriptions.forEach(subscription => subscription.remove());
      disconnectDevice(device);
    }
  };
  return {
    role: 'central',
    deviceId: device.id,
    maxValueLength: clampValueLength(device.mtu - ATT_HEADER_LENGTH),
    disconnect,
    startListening(listener) {
      const handleClose = () => {
        if (isOpen) {
          disconnect();
          listener.onClose();
        }
      };
      subscriptions.push(
        device.onDisconnected(handleClose),
        device.monitorCharacteristicForService(
          profile.serviceUuid,
          profile.notifyUuid,
          (error, characteristic) => {
            if (error) {
              handleClose();
            } else if (characteristic?.value) {
              listener.onValue(convertToBytes(characteristic.value, 'base64'));
            }
          },
        ),
      );
    },
    async sendValue(value) {
      await device.writeCharacteristicWithResponseForService(
        profile.serviceUuid,
        profile.writeUuid,
        convertToString(value, 'base64'),
      );
    },
    readRssi: async () => (await device.readRSSI()).rssi,
  };
}

export const bleCentral: Pick<
  Radio,
  'subscribeToState' | 'startScan' | 'connectToDevice'
> = {
  subscribeToState(listener) {
    const subscription = getManager().onStateChange(state => {
      const radioState = RADIO_STATES[state];
      if (radioState) {
        listener(radioState);
      }
    }, true);
    return () => subscription.remove();
  },
  startScan({ serviceUuids, isLowLatency, onAdvertisement, onError }) {
    const scanMode = isLowLatency ? ScanMode.LowLatency : ScanMode.Balanced;
    getManager()
      .startDeviceScan(
        serviceUuids,
        { allowDuplicates: true, scanMode },
        (error, device) => {
          if (!device) {
            onError(error);
            return;
          }
          onAdvertisement({
            deviceId: device.id,
            name: device.localName ?? device.name,
            rssi: device.rssi,
            // An iPhone in the background advertises in the overflow area only.
            serviceUuids: [
              ...(device.serviceUUIDs ?? []),
              ...(device.overflowServiceUUIDs ?? []),
            ].map(uuid => uuid.toLowerCase()),
          });
        },
      )
      .catch(onError);
    return () => Promise.allSettled([getManager().stopDeviceScan()]);
  },
  async connectToDevice(deviceId, profile, signal) {
    const device = signal
      ? await connectWhenInRange(deviceId, signal)
      : await getManager().connectToDevice(deviceId, {
          requestMTU: REQUESTED_MTU,
          timeout: CONNECT_TIMEOUT_MS,
        });
    try {
      // iOS negotiates the MTU after connecting, so only this result has the final value.
      const discoveredDevice =
        await device.discoverAllServicesAndCharacteristics();
      await device.characteristicsForService(profile.serviceUuid);
      return createLink(discoveredDevice, profile);
    } catch (error) {
      disconnectDevice(device);
      throw error;
    }
  },
};
