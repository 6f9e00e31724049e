import type { Cryptography } from '../../device/cryptography';
import type { Coordinates } from '../../models/location';
import { SOS_TYPES, type SosType } from '../../models/sos';
import {
  concatBytes,
  convertToBytes,
  convertToString,
} from '../../utils/bytes';
import { appendBytes, appendUint, readUint } from './wire/integers';
import { CANCEL_REVISION, PROTOCOL_VERSION, TAG_LENGTH } from './wire/protocol';

export const PUBLIC_KEY_LENGTH = 32;
export const SIGNATURE_LENGTH = 64;
export const NONCE_LENGTH = 8;
const HEADER_LENGTH = 55;
const LOCATION_LENGTH = 12;
const NOTE_HASH_LENGTH = 16;
const HAS_LOCATION_FLAG = 1;
const HAS_NOTE_FLAG = 2;
const UNITS_PER_DEGREE = 1e7;
const MAX_UINT16 = 0xffff;
const RECORD_TYPES = [...SOS_TYPES, 'safe'] as const;
const SIGNATURE_CONTEXT = convertToBytes('holdfast-sos');

interface RecordLocation extends Coordinates {
  accuracyMeters: number;
  /** The age of the fix at `signedAtSeconds`. */
  ageSeconds: number;
}

/** Times are epoch seconds on the sender's clock. */
interface RecordFields {
  type: SosType | 'safe';
  revision: number;
  sentAtSeconds: number;
  signedAtSeconds: number;
  location: RecordLocation | null;
}

export interface RecordDraft extends RecordFields {
  nonce: Uint8Array;
  note: Uint8Array | null;
}

export interface SosIdentity {
  id: string;
  tag: string;
  senderId: string;
}

/** One signed revision of an SOS. The note travels apart and is bound by `noteHash`. */
export interface SosRecord extends RecordFields, SosIdentity {
  noteHash: string | null;
  signature: Uint8Array;
  bytes: Uint8Array;
}

/** The id depends on the key, so no other key can revise or cancel the SOS. */
export function deriveIdentity(
  cryptography: Cryptography,
  publicKey: Uint8Array,
  nonce: Uint8Array,
): SosIdentity {
  const hash = convertToString(
    cryptography.computeSha256(concatBytes(publicKey, nonce)),
    'hex',
  );
  return {
    // A version 8 UUID: the two literal digits are its version and variant.
    id: `${hash.slice(0, 8)}-${hash.slice(8, 12)}-8${hash.slice(13, 16)}-8${hash.slice(17, 20)}-${hash.slice(20, 32)}`,
    tag: hash.slice(0, TAG_LENGTH * 2),
    senderId: convertToString(publicKey, 'hex'),
  };
}

export function hashNote(cryptography: Cryptography, note: Uint8Array): string {
  return convertToString(
    cryptography.computeSha256(note).subarray(0, NOTE_HASH_LENGTH),
    'hex',
  );
}

function appendLocation(output: number[], location: RecordLocation): void {
  const clampToUint16 = (value: number) =>
    Math.max(0, Math.min(MAX_UINT16, Math.round(value)));
  appendUint(output, Math.round((location.lat + 90) * UNITS_PER_DEGREE), 4);
  appendUint(output, Math.round((location.lon + 180) * UNITS_PER_DEGREE), 4);
  appendUint(output, clampToUint16(location.accuracyMeters), 2);
  appendUint(output, clampToUint16(location.ageSeconds), 2);
}

/** Coordinates that are not on Earth read as no location. */
function readLocation(bytes: Uint8Array): RecordLocation | null {
  const lat =
    (readUint(bytes, 0, 4) - 90 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
  const lon =
    (readUint(bytes, 4, 4) - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
  return lat > 90 || lon > 180
    ? null
    : {
        lat,
        lon,
        accuracyMeters: readUint(bytes, 8, 2),
        ageSeconds: readUint(bytes, 10, 2),
      };
}

/** Parses without checking the signature. Returns null for a malformed record. */
export function decodeRecord(
  cryptography: Cryptography,
  bytes: Uint8Array,
): SosRecord | null {
  const [version, typeIndex = 0, flags = 0] = bytes;
  const type = RECORD_TYPES[typeIndex];
  const revision = readUint(bytes, 3, 4);
  const noteOffset =
    HEADER_LENGTH + (flags & HAS_LOCATION_FLAG ? LOCATION_LENGTH : 0);
  const signatureOffset =
    noteOffset + (flags & HAS_NOTE_FLAG ? NOTE_HASH_LENGTH : 0);
  if (
    version !== PROTOCOL_VERSION ||
    bytes.length !== signatureOffset + SIGNATURE_LENGTH ||
    !type ||
    revision === 0 ||
    (type === 'safe') !== (revision === CANCEL_REVISION)
  ) {
    return null;
  }
  return {
    ...deriveIdentity(
      cryptography,
      bytes.subarray(7, 39),
      bytes.subarray(39, 47),
    ),
    type,
    revision,
    sentAtSeconds: readUint(bytes, 47, 4),
    signedAtSeconds: readUint(bytes, 51, 4),
    location:
      flags & HAS_LOCATION_FLAG
        ? readLocation(bytes.subarray(HEADER_LENGTH))
        : null,
    noteHash:
      flags & HAS_NOTE_FLAG
        ? convertToString(bytes.subarray(noteOffset, signatureOffset), 'hex')
        : null,
    signature: bytes.subarray(signatureOffset),
    bytes,
  };
}

export function signRecord(
  cryptography: Cryptography,
  privateKey: Uint8Array,
  draft: RecordDraft,
): SosRecord {
  const output = [
    PROTOCOL_VERSION,
    RECORD_TYPES.indexOf(draft.type),
    (draft.location ? HAS_LOCATION_FLAG : 0) | (draft.note ? HAS_NOTE_FLAG : 0),
  ];
  appendUint(output, draft.revision, 4);
  appendBytes(output, cryptography.derivePublicKey(privateKey));
  appendBytes(output, draft.nonce);
  appendUint(output, draft.sentAtSeconds, 4);
  appendUint(output, draft.signedAtSeconds, 4);
  if (draft.location) {
    appendLocation(output, draft.location);
  }
  if (draft.note) {
    appendBytes(
      output,
      convertToBytes(hashNote(cryptography, draft.note), 'hex'),
    );
  }
  const body = new Uint8Array(output);
  const signature = cryptography.signMessage(
    privateKey,
    concatBytes(SIGNATURE_CONTEXT, body),
  );
  const record = decodeRecord(cryptography, concatBytes(body, signature));
  if (!record) {
    throw new RangeError(
      `Invalid draft: type ${draft.type}, revision ${draft.revision}, nonce.length ${draft.nonce.length}`,
    );
  }
  return record;
}

export function verifyRecord(
  cryptography: Cryptography,
  record: SosRecord,
): boolean {
  return cryptography.verifySignature(
    convertToBytes(record.senderId, 'hex'),
    concatBytes(SIGNATURE_CONTEXT, record.bytes.subarray(0, -SIGNATURE_LENGTH)),
    record.signature,
  );
}
