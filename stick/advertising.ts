import { MESH_PROFILE } from '../src/services/mesh/wire/protocol';
import { encodeText } from '../src/services/stick/wire/codec';
import { STICK_PROFILE } from '../src/services/stick/wire/protocol';
import { getActiveSos, stored } from './state';

const FIELD_TYPES = { flags: 0x01, serviceUuids: 0x06, name: 0x09 };
const GENERAL_DISCOVERABLE_LE_ONLY = 0x06;
const INTERVALS_MS = { unpaired: 375, idle: 1000, pressed: 100, offering: 200 };

type AdvertisingMode = keyof typeof INTERVALS_MS;

let appliedMode: AdvertisingMode | null = null;

function encodeField(type: number, content: number[]): number[] {
  return [content.length + 1, type].concat(content);
}

/** Bluetooth sends a UUID with its last byte first. */
function encodeServiceField(uuid: string): number[] {
  const digits = uuid.split('-').join('');
  const bytes: number[] = [];
  for (let index = digits.length - 2; index >= 0; index -= 2) {
    bytes.push(parseInt(digits.slice(index, index + 2), 16));
  }
  return encodeField(FIELD_TYPES.serviceUuids, bytes);
}

export function getDeviceName(): string {
  return `Bangle.js ${NRF.getAddress().split(':').join('').slice(-4)}`;
}

function getAdvertisingMode(): AdvertisingMode {
  if (!stored.key) {
    return 'unpaired';
  }
  if (getActiveSos()) {
    return 'offering';
  }
  return stored.press ? 'pressed' : 'idle';
}

export function updateAdvertising(): void {
  const mode = getAdvertisingMode();
  if (mode === appliedMode) {
    return;
  }
  appliedMode = mode;
  // Without `pair: false`, Espruino lets any device replace an existing bond.
  NRF.setSecurity({
    display: true,
    mitm: true,
    lesc: true,
    bond: true,
    pair: mode === 'unpaired',
  });
  NRF.setAdvertising(
    encodeField(FIELD_TYPES.flags, [GENERAL_DISCOVERABLE_LE_ONLY]).concat(
      encodeServiceField(STICK_PROFILE.serviceUuid),
    ),
    { interval: INTERVALS_MS[mode] },
  );
  // Two 128-bit UUIDs exceed the 31 bytes of one packet.
  NRF.setScanResponse(
    mode === 'offering'
      ? encodeServiceField(MESH_PROFILE.serviceUuid)
      : encodeField(FIELD_TYPES.name, encodeText(getDeviceName())),
  );
}
