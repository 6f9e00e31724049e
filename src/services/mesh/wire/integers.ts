// The files in this directory also run on Espruino: they import nothing from outside it.

/** Big-endian. Uses arithmetic, because bitwise operators are limited to signed 32 bits. */
export function readUint(
  bytes: Uint8Array,
  offset: number,
  byteCount: number,
): number {
  let value = 0;
  for (let index = 0; index < byteCount; index += 1) {
    value = value * 256 + bytes[offset + index]!;
  }
  return value;
}

export function appendUint(
  output: number[],
  value: number,
  byteCount: number,
): void {
  for (let index = byteCount - 1; index >= 0; index -= 1) {
    output.push(Math.floor(value / Math.pow(256, index)) % 256);
  }
}

export function appendBytes(output: number[], bytes: ArrayLike<number>): void {
  for (let index = 0; index < bytes.length; index += 1) {
    output.push(bytes[index]!);
  }
}
