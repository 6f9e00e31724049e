import { convertToString } from '../../../src/utils/bytes';

const MAX_PACKET_LENGTH = 31;
const SERVICE_UUIDS_FIELD_TYPE = 0x06;

/** Reads the 128-bit service UUIDs from a raw advertising packet or scan response. */
export function parseServiceUuids(packet: number[]): string[] {
  if (packet.length > MAX_PACKET_LENGTH) {
    throw new RangeError(
      `packet.length ${packet.length} exceeds ${MAX_PACKET_LENGTH}`,
    );
  }
  const uuids: string[] = [];
  for (let offset = 0; offset < packet.length; offset += packet[offset]! + 1) {
    const [type, ...content] = packet.slice(
      offset + 1,
      offset + 1 + packet[offset]!,
    );
    if (type === SERVICE_UUIDS_FIELD_TYPE) {
      const digits = convertToString(Uint8Array.from(content.reverse()), 'hex');
      uuids.push(digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'));
    }
  }
  return uuids;
}
