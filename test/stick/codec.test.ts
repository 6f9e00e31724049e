import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import {
  decodeStickPacket,
  encodeStickPacket,
} from '../../src/services/stick/wire/codec';
import { PACKET_LAYOUTS } from '../../src/services/stick/wire/protocol';
import { convertToString } from '../../src/utils/bytes';

const byteArbitrary = fc.nat(255);
const FIELD_ARBITRARIES = {
  uint8: byteArbitrary,
  uint32: fc.nat(0xffffffff),
  bytes: fc.array(byteArbitrary),
  text: fc.array(byteArbitrary).map(codes => String.fromCharCode(...codes)),
};
const packetArbitrary = fc.oneof(
  ...Object.entries(PACKET_LAYOUTS).map(([kind, layout]) =>
    fc.record({
      kind: fc.constant(kind),
      ...mapValues(layout, type => FIELD_ARBITRARIES[type]),
    }),
  ),
);

test('every packet survives a round trip', () => {
  fc.assert(
    fc.property(packetArbitrary, byteArbitrary, (packet, sequence) => {
      expect(decodeStickPacket(encodeStickPacket(packet, sequence))).toEqual({
        packet,
        sequence,
      });
    }),
  );
});

test('every truncated packet is refused', () => {
  fc.assert(
    fc.property(packetArbitrary, fc.nat(), (packet, length) => {
      const bytes = encodeStickPacket(packet, 1);
      expect(
        decodeStickPacket(bytes.subarray(0, length % bytes.length)),
      ).toBeNull();
    }),
  );
});

test('an unknown kind is refused', () => {
  expect(decodeStickPacket(Uint8Array.of(200, 1))).toBeNull();
});

test('a status is encoded as documented', () => {
  const status = {
    kind: 'status',
    batteryPercent: 86,
    pressId: 0x01020304,
    pressedAtSeconds: 1_800_000_000,
    askCount: 2,
  };

  expect(convertToString(encodeStickPacket(status, 0), 'hex')).toBe(
    '0b0056010203046b49d20002',
  );
});
