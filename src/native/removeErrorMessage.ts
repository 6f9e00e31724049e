// A frame of Hermes bytecode, such as "    at render (address at index.android.bundle:1:4711)".
const STACK_FRAME_PATTERN = /^ {4}at \S+ \(address at \S+:\d+:\d+\)$/gm;

/** Returns an error with the stack frames of `thrownValue` and none of its text. */
export function removeErrorMessage(thrownValue: unknown): Error {
  const stack = thrownValue instanceof Error ? thrownValue.stack : undefined;
  const error = new Error('Unhandled JavaScript error');
  error.stack = [
    error.toString(),
    ...(stack?.match(STACK_FRAME_PATTERN) ?? []),
  ].join('\n');
  return error;
}
