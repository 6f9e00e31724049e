import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { cryptography } from '../../dev/standIns/cryptography';
import { signReceipt } from '../../src/services/mesh/receipt';
import {
  decodeRecord,
  signRecord,
  verifyRecord,
} from '../../src/services/mesh/sosRecord';
import { splitIntoFragments } from '../../src/services/mesh/wire/framing';
import { encodePacket } from '../../src/services/mesh/wire/packets';
import { CANCEL_REVISION } from '../../src/services/mesh/wire/protocol';
import {
  concatBytes,
  convertToBytes,
  convertToString,
} from '../../src/utils/bytes';

const PRIVATE_KEY = Uint8Array.from({ length: 32 }, (_, index) => index);
const DRAFT = {
  type: 'trapped',
  revision: 1,
  nonce: convertToBytes('0102030405060708', 'hex'),
  sentAtSeconds: 1_800_000_000,
  signedAtSeconds: 1_800_000_000,
  location: { lat: 39.2885, lon: -76.579, accuracyMeters: 8, ageSeconds: 30 },
  note: convertToBytes('Basement'),
};
const RECORD = signRecord(cryptography, PRIVATE_KEY, DRAFT);

test('a position survives encoding to within 1e-7 degrees', () => {
  const drawDegrees = limit =>
    fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(drawDegrees(90), drawDegrees(180), (lat, lon) => {
      const { location } = signRecord(cryptography, PRIVATE_KEY, {
        ...DRAFT,
        location: { ...DRAFT.location, lat, lon },
      });
      return (
        Math.abs(location.lat - lat) < 1e-7 &&
        Math.abs(location.lon - lon) < 1e-7
      );
    }),
    { numRuns: 40 },
  );
});

test('no flipped bit leaves a record verified', () => {
  fc.assert(
    fc.property(fc.nat(RECORD.bytes.length - 1), fc.nat(7), (index, bit) => {
      const record = decodeRecord(
        cryptography,
        RECORD.bytes.with(index, RECORD.bytes[index] ^ (1 << bit)),
      );
      return record === null || !verifyRecord(cryptography, record);
    }),
    { numRuns: 60 },
  );
});

test('a truncated record is malformed', () => {
  fc.assert(
    fc.property(
      fc.nat(RECORD.bytes.length - 1),
      length =>
        decodeRecord(cryptography, RECORD.bytes.subarray(0, length)) === null,
    ),
  );
});

describe('the test vectors in docs/mesh-protocol.md', () => {
  const page = readFileSync('docs/mesh-protocol.md', 'utf8');
  const encodeValues = packet =>
    concatBytes(...splitIntoFragments(encodePacket(packet), 20));
  const cancelDraft = {
    ...DRAFT,
    type: 'safe',
    revision: CANCEL_REVISION,
    signedAtSeconds: 1_800_000_060,
    location: null,
    note: null,
  };

  test.each([
    ['record', RECORD.bytes],
    ['cancel', signRecord(cryptography, PRIVATE_KEY, cancelDraft).bytes],
    [
      'receipt',
      signReceipt(cryptography, new Uint8Array(32).fill(0xaa), RECORD.tag, true)
        .bytes,
    ],
    [
      'hello',
      encodeValues({
        kind: 'hello',
        version: 1,
        isRelay: true,
        nodeId: 0x11223344,
      }),
    ],
    [
      'offer',
      encodeValues({
        kind: 'offer',
        summaries: [{ tag: RECORD.tag, revision: 1, ttl: 6 }],
      }),
    ],
    ['note', encodeValues({ kind: 'note', tag: RECORD.tag, note: DRAFT.note })],
  ])('%s matches the code', (name, bytes) => {
    const documentedHex = page
      .match(new RegExp(`^${name}:([\\s0-9a-f]+)$`, 'm'))?.[1]
      .replace(/\s/g, '');

    expect(documentedHex).toBe(convertToString(bytes, 'hex'));
  });
});
