import type { Cryptography } from '../../device/cryptography';
import {
  concatBytes,
  convertToBytes,
  convertToString,
} from '../../utils/bytes';
import { PUBLIC_KEY_LENGTH, SIGNATURE_LENGTH } from './sosRecord';

const RECEIPT_LENGTH = PUBLIC_KEY_LENGTH + 1 + SIGNATURE_LENGTH;
const SIGNATURE_CONTEXT = convertToBytes('holdfast-receipt');

/** One phone's signed statement that it holds an SOS. */
export interface Receipt {
  signerId: string;
  /** Another phone has acknowledged a copy from the signer. */
  hasRelayed: boolean;
  bytes: Uint8Array;
}

function createSignedMessage(tag: string, hasRelayed: boolean): Uint8Array {
  return concatBytes(
    SIGNATURE_CONTEXT,
    convertToBytes(tag, 'hex'),
    Uint8Array.of(Number(hasRelayed)),
  );
}

/** A separate key for each SOS, so that receipts cannot be used to track a phone. */
export function deriveReceiptKey(
  cryptography: Cryptography,
  signingKey: Uint8Array,
  tag: string,
): Uint8Array {
  return cryptography.computeHmacSha256(
    signingKey,
    concatBytes(SIGNATURE_CONTEXT, convertToBytes(tag, 'hex')),
  );
}

export function signReceipt(
  cryptography: Cryptography,
  receiptKey: Uint8Array,
  tag: string,
  hasRelayed: boolean,
): Receipt {
  const publicKey = cryptography.derivePublicKey(receiptKey);
  const signature = cryptography.signMessage(
    receiptKey,
    createSignedMessage(tag, hasRelayed),
  );
  return {
    signerId: convertToString(publicKey, 'hex'),
    hasRelayed,
    bytes: concatBytes(publicKey, Uint8Array.of(Number(hasRelayed)), signature),
  };
}

/** Parses concatenated receipts without checking their signatures. */
export function decodeReceipts(batch: Uint8Array): Receipt[] {
  return Array.from(
    { length: Math.floor(batch.length / RECEIPT_LENGTH) },
    (_, index) => {
      const bytes = batch.slice(
        index * RECEIPT_LENGTH,
        (index + 1) * RECEIPT_LENGTH,
      );
      return {
        signerId: convertToString(bytes.subarray(0, PUBLIC_KEY_LENGTH), 'hex'),
        hasRelayed: bytes[PUBLIC_KEY_LENGTH] === 1,
        bytes,
      };
    },
  );
}

export function encodeReceipts(receipts: Iterable<Receipt>): Uint8Array {
  return concatBytes(...Array.from(receipts, receipt => receipt.bytes));
}

export function verifyReceipt(
  cryptography: Cryptography,
  tag: string,
  receipt: Receipt,
): boolean {
  return cryptography.verifySignature(
    receipt.bytes.subarray(0, PUBLIC_KEY_LENGTH),
    createSignedMessage(tag, receipt.hasRelayed),
    receipt.bytes.subarray(-SIGNATURE_LENGTH),
  );
}
