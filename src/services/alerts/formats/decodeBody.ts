import type { ZodType } from 'zod';
import { convertToString } from '../../../utils/bytes';
import { FeedError } from '../FeedError';
import type { ParseContext } from './alertBatch';

const CHUNK_BYTES = 8192;
const MAX_CONTINUATION_BYTES = 3;

function isContinuationByte(byte = 0): boolean {
  return (byte & 0xc0) === 0x80;
}

// Feeds are mostly ASCII, which Hermes converts natively; the JS decoder costs 200 ms per MB.
function decodeChunk(chunk: Uint8Array): string {
  const byteString: string = Reflect.apply(String.fromCharCode, null, chunk);
  return byteString.replace(/[\x80-\xff]+/g, (run, offset: number) =>
    convertToString(chunk.subarray(offset, offset + run.length)),
  );
}

/** Decodes UTF-8 in time slices, and removes a byte-order mark and surrounding whitespace. */
export async function decodeText(
  body: Uint8Array,
  context: ParseContext,
): Promise<string> {
  const parts: string[] = [];
  let start = 0;
  while (start < body.length) {
    let end = start + CHUNK_BYTES;
    const maxEnd = end + MAX_CONTINUATION_BYTES;
    while (end < maxEnd && isContinuationByte(body[end])) {
      end += 1;
    }
    parts.push(decodeChunk(body.subarray(start, end)));
    start = end;
    await context.yieldIfDue();
  }
  return parts.join('').trim();
}

export async function decodeJson<Value>(
  body: Uint8Array,
  schema: ZodType<Value>,
  context: ParseContext,
): Promise<Value> {
  const text = await decodeText(body, context);
  await context.yieldIfDue();
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new FeedError(
      'invalidFormat',
      `Expected a UTF-8 JSON alert list in the ${context.provider.code} format`,
    );
  }
}
