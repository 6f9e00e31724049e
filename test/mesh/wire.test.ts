import fc from 'fast-check';
import {
  createReassembler,
  MAX_PACKET_LENGTH,
  splitIntoFragments,
} from '../../src/services/mesh/wire/framing';
import {
  decodePacket,
  encodePacket,
} from '../../src/services/mesh/wire/packets';
import { convertToString } from '../../src/utils/bytes';

const packetBytes = fc.uint8Array({
  minLength: 1,
  maxLength: MAX_PACKET_LENGTH,
  size: 'max',
});
const valueLength = fc.integer({ min: 20, max: 512 });
const uint32 = fc.nat(0xffffffff);
const tag = fc
  .uint8Array({ minLength: 8, maxLength: 8 })
  .map(bytes => convertToString(bytes, 'hex'));
const summary = fc.record({
  tag,
  revision: uint32,
  ttl: fc.nat(6),
  needsNote: fc.boolean(),
  isExpired: fc.boolean(),
});
const anyPacket = fc.oneof(
  fc.record({
    kind: fc.constant('hello'),
    version: fc.nat(255),
    isRelay: fc.boolean(),
    nodeId: uint32,
  }),
  fc.record({
    kind: fc.constantFrom('offer', 'ack'),
    summaries: fc.array(summary),
  }),
  fc.record({
    kind: fc.constant('record'),
    ttl: fc.nat(6),
    ageSeconds: fc.nat(0xffff),
    record: fc.uint8Array(),
  }),
  fc.record({ kind: fc.constant('note'), tag, note: fc.uint8Array() }),
  fc.record({
    kind: fc.constant('receipts'),
    tag,
    sequence: fc.nat(255),
    receipts: fc.uint8Array(),
  }),
  fc.record({ kind: fc.constant('receiptsAck'), sequence: fc.nat(255) }),
  fc.record({ kind: fc.constantFrom('ping', 'close') }),
);

function reassemblePackets(fragments) {
  return fragments.map(createReassembler()).filter(Boolean);
}

describe('framing', () => {
  test('reassembles any packet at any value length', () => {
    fc.assert(
      fc.property(packetBytes, valueLength, (packet, length) => {
        expect(reassemblePackets(splitIntoFragments(packet, length))).toEqual([
          packet,
        ]);
      }),
    );
  });

  test('never exceeds the value length', () => {
    fc.assert(
      fc.property(packetBytes, valueLength, (packet, length) =>
        splitIntoFragments(packet, length).every(
          fragment => fragment.length <= length,
        ),
      ),
    );
  });

  test('discards a packet with a lost fragment and accepts its retry', () => {
    fc.assert(
      fc.property(packetBytes, fc.nat(), (packet, index) => {
        const fragments = splitIntoFragments(packet, 20);
        const incompleteFragments = fragments.toSpliced(
          index % fragments.length,
          1,
        );
        expect(
          reassemblePackets([...incompleteFragments, ...fragments]),
        ).toEqual([packet]);
      }),
    );
  });

  test('discards a packet with a flipped bit', () => {
    fc.assert(
      fc.property(
        packetBytes,
        fc.nat(),
        fc.nat(),
        fc.nat(7),
        (packet, fragmentIndex, byteIndex, bit) => {
          const fragments = splitIntoFragments(packet, 20);
          const fragment = fragments[fragmentIndex % fragments.length];
          fragment[byteIndex % fragment.length] ^= 1 << bit;
          expect(reassemblePackets(fragments)).toEqual([]);
        },
      ),
    );
  });

  test('recovers after arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.array(fc.uint8Array()), packetBytes, (noise, packet) => {
        expect(
          reassemblePackets([...noise, ...splitIntoFragments(packet, 20)]).at(
            -1,
          ),
        ).toEqual(packet);
      }),
    );
  });

  test('discards a packet above the length limit', () => {
    expect(
      reassemblePackets(
        splitIntoFragments(new Uint8Array(MAX_PACKET_LENGTH + 1), 20),
      ),
    ).toEqual([]);
  });
});

describe('packets', () => {
  test('decode to what was encoded', () => {
    fc.assert(
      fc.property(anyPacket, packet => {
        expect(decodePacket(encodePacket(packet))).toEqual(packet);
      }),
    );
  });

  test('arbitrary bytes decode to null or to a valid packet', () => {
    fc.assert(
      fc.property(
        fc.nat(10),
        fc.uint8Array({ maxLength: 30, size: 'max' }),
        (kindCode, body) => {
          const packet = decodePacket(Uint8Array.of(kindCode, ...body));
          expect(packet && decodePacket(encodePacket(packet))).toEqual(packet);
        },
      ),
      { numRuns: 1000 },
    );
  });

  test('an inflated ttl is clamped', () => {
    const bytes = encodePacket({
      kind: 'record',
      ttl: 200,
      ageSeconds: 0,
      record: new Uint8Array(),
    });

    expect(decodePacket(bytes).ttl).toBe(6);
  });
});
