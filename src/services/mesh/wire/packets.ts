import { appendBytes, appendUint, readUint } from './integers';
import { INITIAL_TTL, TAG_LENGTH, type Packet, type Summary } from './protocol';

/** A packet's first byte is its index in this list plus one. */
const PACKET_KINDS: Packet['kind'][] = [
  'hello',
  'offer',
  'ack',
  'record',
  'note',
  'receipts',
  'receiptsAck',
  'ping',
  'close',
];
const SUMMARY_LENGTH = TAG_LENGTH + 5;
const TTL_MASK = 0x0f;
const NEEDS_NOTE_FLAG = 0x80;
const EXPIRED_FLAG = 0x40;

function appendTag(output: number[], tag: string): void {
  for (let index = 0; index < tag.length; index += 2) {
    output.push(parseInt(tag.slice(index, index + 2), 16));
  }
}

function readTag(bytes: Uint8Array, offset: number): string {
  let tag = '';
  for (let index = 0; index < TAG_LENGTH; index += 1) {
    tag += bytes[offset + index]!.toString(16).padStart(2, '0');
  }
  return tag;
}

function appendSummary(output: number[], summary: Summary): void {
  appendTag(output, summary.tag);
  appendUint(output, summary.revision, 4);
  output.push(
    summary.ttl |
      (summary.needsNote ? NEEDS_NOTE_FLAG : 0) |
      (summary.isExpired ? EXPIRED_FLAG : 0),
  );
}

function readSummaries(body: Uint8Array): Summary[] {
  const summaries: Summary[] = [];
  for (let offset = 0; offset < body.length; offset += SUMMARY_LENGTH) {
    const flags = readUint(body, offset + TAG_LENGTH + 4, 1);
    summaries.push({
      tag: readTag(body, offset),
      revision: readUint(body, offset + TAG_LENGTH, 4),
      ttl: Math.min(INITIAL_TTL, flags & TTL_MASK),
      needsNote: (flags & NEEDS_NOTE_FLAG) !== 0,
      isExpired: (flags & EXPIRED_FLAG) !== 0,
    });
  }
  return summaries;
}

export function encodePacket(packet: Packet): Uint8Array {
  const output = [PACKET_KINDS.indexOf(packet.kind) + 1];
  switch (packet.kind) {
    case 'hello':
      output.push(packet.version, packet.isRelay ? 1 : 0);
      appendUint(output, packet.nodeId, 4);
      break;
    case 'offer':
    case 'ack':
      packet.summaries.forEach(summary => appendSummary(output, summary));
      break;
    case 'record':
      output.push(packet.ttl);
      appendUint(output, packet.ageSeconds, 2);
      appendBytes(output, packet.record);
      break;
    case 'note':
      appendTag(output, packet.tag);
      appendBytes(output, packet.note);
      break;
    case 'receipts':
      appendTag(output, packet.tag);
      output.push(packet.sequence);
      appendBytes(output, packet.receipts);
      break;
    case 'receiptsAck':
      output.push(packet.sequence);
      break;
  }
  return new Uint8Array(output);
}

/** Returns null for an unknown kind or a truncated body. */
export function decodePacket(bytes: Uint8Array): Packet | null {
  const kind = PACKET_KINDS[readUint(bytes, 0, 1) - 1];
  const body = bytes.subarray(1);
  switch (kind) {
    case 'hello':
      return body.length < 6
        ? null
        : {
            kind,
            version: readUint(body, 0, 1),
            isRelay: (readUint(body, 1, 1) & 1) !== 0,
            nodeId: readUint(body, 2, 4),
          };
    case 'offer':
    case 'ack':
      return body.length % SUMMARY_LENGTH !== 0
        ? null
        : { kind, summaries: readSummaries(body) };
    case 'record':
      return body.length < 3
        ? null
        : {
            kind,
            ttl: Math.min(INITIAL_TTL, readUint(body, 0, 1)),
            ageSeconds: readUint(body, 1, 2),
            record: body.subarray(3),
          };
    case 'note':
      return body.length < TAG_LENGTH
        ? null
        : { kind, tag: readTag(body, 0), note: body.subarray(TAG_LENGTH) };
    case 'receipts':
      return body.length < TAG_LENGTH + 1
        ? null
        : {
            kind,
            tag: readTag(body, 0),
            sequence: readUint(body, TAG_LENGTH, 1),
            receipts: body.subarray(TAG_LENGTH + 1),
          };
    case 'receiptsAck':
      return body.length < 1 ? null : { kind, sequence: readUint(body, 0, 1) };
    case 'ping':
    case 'close':
      return { kind };
    default:
      return null;
  }
}
