import type { LinkListener, PeripheralLink, Radio } from '../device/radio';
import { convertToBytes, convertToString } from '../utils/bytes';
import { clampValueLength } from './bleValueLength';
import type { Spec } from './specs/NativeBlePeripheral';

/** Presents each subscribed central as one link. */
export function createBlePeripheral(
  nativeModule: Spec,
): Pick<Radio, 'requestEnable' | 'startPeripheral' | 'stopPeripheral'> {
  const listeners = new Map<string, LinkListener>();
  let handleLink: ((link: PeripheralLink) => void) | null = null;

  const closeLink = (centralId: string) => {
    const listener = listeners.get(centralId);
    listeners.delete(centralId);
    listener?.onClose();
  };

  nativeModule.onSubscribe(({ centralId, maxValueLength }) => {
    closeLink(centralId);
    handleLink?.({
      role: 'peripheral',
      deviceId: centralId,
      maxValueLength: clampValueLength(maxValueLength),
      startListening: listener => listeners.set(centralId, listener),
      sendValue: value =>
        nativeModule.notifyCentral(centralId, convertToString(value, 'base64')),
    });
  });
  nativeModule.onUnsubscribe(({ centralId }) => closeLink(centralId));
  nativeModule.onWrite(({ centralId, valueBase64 }) =>
    listeners.get(centralId)?.onValue(convertToBytes(valueBase64, 'base64')),
  );

  return {
    requestEnable: () => nativeModule.requestEnable(),
    startPeripheral({ serviceUuid, writeUuid, notifyUuid }, onLink) {
      handleLink = onLink;
      return nativeModule.startServer(serviceUuid, writeUuid, notifyUuid);
    },
    stopPeripheral() {
      handleLink = null;
      nativeModule.stopServer();
      [...listeners.keys()].forEach(closeLink);
    },
  };
}
