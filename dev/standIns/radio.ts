import type { LinkListener, Radio, RadioLink } from '../../src/device/radio';
import type { Unsubscribe } from '../../src/device/subscription';
import { subscribeToValue } from '../../src/utils/subscribeToValue';
import type { RadioMedium } from './RadioMedium';
import type { SimulatedPhone } from './simulatedPhone';

// The smallest that Bluetooth allows, so that every run exercises fragmentation.
const MAX_VALUE_LENGTH = 20;

export type RadioMediumAccess = Pick<RadioMedium, 'attachNode'>;

/** The medium can belong to another frame, whose arrays fail `instanceof` in this one. */
function copyValuesIntoRealm<Link extends RadioLink>(link: Link): Link {
  return {
    ...link,
    startListening: (listener: LinkListener) =>
      link.startListening({
        onValue: value => listener.onValue(Uint8Array.from(value)),
        onClose: () => listener.onClose(),
      }),
  };
}

export function createRadio(
  phone: SimulatedPhone,
  medium: RadioMediumAccess,
): Radio {
  const node = medium.attachNode({
    identityKey: phone.getState().bluetoothIdentityKey,
    maxValueLength: MAX_VALUE_LENGTH,
    getPosition: () => phone.getState().position,
  });
  let stopHosting: Unsubscribe | null = null;
  const assertPoweredOn = () => {
    if (!phone.getState().isBluetoothOn) {
      throw new Error('Bluetooth is off');
    }
  };
  return {
    subscribeToState: listener =>
      subscribeToValue(
        phone,
        state => state.isBluetoothOn,
        isBluetoothOn => {
          if (!isBluetoothOn) {
            node.powerOff();
          }
          listener(isBluetoothOn ? 'on' : 'off');
        },
      ),
    requestEnable: async () => phone.setState({ isBluetoothPromptOpen: true }),
    startScan(options) {
      if (phone.getState().isBluetoothOn) {
        return node.startScan(options);
      }
      queueMicrotask(() => options.onError(new Error('Bluetooth is off')));
      return () => {};
    },
    async connectToDevice(deviceId, { serviceUuid }, signal) {
      assertPoweredOn();
      if (signal) {
        await node.waitForDevice(deviceId, signal);
      }
      return copyValuesIntoRealm(node.connectToDevice(deviceId, serviceUuid));
    },
    async startPeripheral({ serviceUuid }, onLink) {
      assertPoweredOn();
      stopHosting = node.hostService(serviceUuid, link =>
        onLink(copyValuesIntoRealm(link)),
      );
    },
    stopPeripheral: () => stopHosting?.(),
  };
}
