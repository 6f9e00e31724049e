import { appendBytes, appendUint } from './integers';

export const MAX_PACKET_LENGTH = 600;
const CHECKSUM_LENGTH = 2;
const LAST_FRAGMENT_FLAG = 0x80;
const FRAGMENT_INDEX_MASK = 0x7f;

/** CRC-16/CCITT-FALSE. It is zero over a packet followed by its own checksum. */
function computeChecksum(bytes: ArrayLike<number>): number {
  let checksum = 0xffff;
  for (let index = 0; index < bytes.length; index += 1) {
    checksum ^= bytes[index]! << 8;
    for (let bit = 0; bit < 8; bit += 1) {
      checksum = ((checksum << 1) ^ (checksum & 0x8000 ? 0x1021 : 0)) & 0xffff;
    }
  }
  return checksum;
}

/** Appends the checksum and returns values of at most `maxValueLength` (20 or more) bytes. */
export function splitIntoFragments(
  packet: Uint8Array,
  maxValueLength: number,
): Uint8Array[] {
  const frame: number[] = [];
  appendBytes(frame, packet);
  appendUint(frame, computeChecksum(packet), CHECKSUM_LENGTH);
  const fragments: Uint8Array[] = [];
  for (let start = 0; start < frame.length; start += maxValueLength - 1) {
    const end = start + maxValueLength - 1;
    const header =
      fragments.length | (end >= frame.length ? LAST_FRAGMENT_FLAG : 0);
    fragments.push(new Uint8Array([header].concat(frame.slice(start, end))));
  }
  return fragments;
}

/**
 * Returns a function that takes one link's fragments in order and returns each complete packet.
 * It discards a packet with a missing fragment, a wrong checksum or an excessive length.
 */
export function createReassembler(): (
  fragment: Uint8Array,
) => Uint8Array | null {
  let frame: number[] = [];
  let expectedIndex = 0;
  return function addFragment(fragment) {
    if (fragment.length < 2) {
      return null;
    }
    const header = fragment[0]!;
    const index = header & FRAGMENT_INDEX_MASK;
    if (index === 0) {
      frame = [];
      expectedIndex = 0;
    }
    const packetLength = frame.length + fragment.length - 1 - CHECKSUM_LENGTH;
    if (index !== expectedIndex || packetLength > MAX_PACKET_LENGTH) {
      expectedIndex = 0;
      return null;
    }
    appendBytes(frame, fragment.subarray(1));
    if (!(header & LAST_FRAGMENT_FLAG)) {
      expectedIndex += 1;
      return null;
    }
    expectedIndex = 0;
    return packetLength > 0 && computeChecksum(frame) === 0
      ? new Uint8Array(frame.slice(0, packetLength))
      : null;
  };
}
