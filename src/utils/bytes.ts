import { Buffer } from 'buffer';

type Encoding = 'utf8' | 'hex' | 'base64';

// Hermes has no TextDecoder, so conversions go through the buffer package.
export function convertToString(
  bytes: Uint8Array,
  encoding: Encoding = 'utf8',
): string {
  return Buffer.from(
    bytes.buffer as ArrayBuffer,
    bytes.byteOffset,
    bytes.length,
  ).toString(encoding);
}

export function convertToBytes(
  text: string,
  encoding: Encoding = 'utf8',
): Uint8Array {
  return new Uint8Array(Buffer.from(text, encoding));
}

export function concatBytes(...parts: Uint8Array[]): Uint8Array {
  return new Uint8Array(Buffer.concat(parts));
}
