import { appendBytes, appendUint, readUint } from '../../mesh/wire/integers';
import {
  PACKET_LAYOUTS,
  type FieldValues,
  type PacketKind,
  type SequencedPacket,
  type StickPacket,
} from './protocol';

type FieldType = keyof FieldValues;
type FieldValue = FieldValues[FieldType];

const STICK_PACKET_KINDS = Object.keys(PACKET_LAYOUTS) as PacketKind[];
const HEADER_LENGTH = 2;
/** For `bytes` and `text`, the integer is the length of the content that follows. */
const INTEGER_LENGTHS = { uint8: 1, uint32: 4, bytes: 2, text: 2 };

export function encodeText(text: string): number[] {
  const bytes: number[] = [];
  for (let index = 0; index < text.length; index += 1) {
    bytes.push(text.charCodeAt(index));
  }
  return bytes;
}

function decodeText(bytes: number[]): string {
  return bytes.map(byte => String.fromCharCode(byte)).join('');
}

export function encodeStickPacket(
  packet: StickPacket,
  sequence: number,
): Uint8Array {
  const layout: Record<string, FieldType> = PACKET_LAYOUTS[packet.kind];
  const fields: Record<string, FieldValue> = packet;
  const output = [STICK_PACKET_KINDS.indexOf(packet.kind) + 1, sequence];
  for (const name of Object.keys(layout)) {
    const integerLength = INTEGER_LENGTHS[layout[name]!];
    const value = fields[name]!;
    if (typeof value === 'number') {
      appendUint(output, value, integerLength);
    } else {
      appendUint(output, value.length, integerLength);
      appendBytes(
        output,
        typeof value === 'string' ? encodeText(value) : value,
      );
    }
  }
  return new Uint8Array(output);
}

/** Returns null for an unknown kind or a truncated body. Ignores trailing bytes. */
export function decodeStickPacket(bytes: Uint8Array): SequencedPacket | null {
  const kind =
    bytes.length >= HEADER_LENGTH && STICK_PACKET_KINDS[bytes[0]! - 1];
  if (!kind) {
    return null;
  }
  const layout: Record<string, FieldType> = PACKET_LAYOUTS[kind];
  const fields: Record<string, FieldValue> = { kind };
  let offset = HEADER_LENGTH;
  for (const name of Object.keys(layout)) {
    const type = layout[name]!;
    const contentOffset = offset + INTEGER_LENGTHS[type];
    if (contentOffset > bytes.length) {
      return null;
    }
    const integer = readUint(bytes, offset, INTEGER_LENGTHS[type]);
    if (type === 'uint8' || type === 'uint32') {
      fields[name] = integer;
      offset = contentOffset;
    } else {
      offset = contentOffset + integer;
      if (offset > bytes.length) {
        return null;
      }
      const content: number[] = [];
      appendBytes(content, bytes.subarray(contentOffset, offset));
      fields[name] = type === 'text' ? decodeText(content) : content;
    }
  }
  return { sequence: bytes[1]!, packet: fields as StickPacket };
}
