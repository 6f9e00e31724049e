const ERROR_NAME_PATTERN = /^[A-Za-z]{1,60}$/;
// Matches Hermes, "    at render (address at index.bundle:1:4711)", and V8.
const STACK_FRAME_PATTERN =
  /^ {4}at (?:async |new )?(?:[\w$.<>?]+ \()?(?:address at )?\S+:\d+:\d+\)?$/gm;

/**
 * Returns an error with only the name and stack frames of `thrownValue`.
 * Messages and causes are dropped because Drizzle, zod and JSON.parse quote their input.
 */
export function scrubError(thrownValue: unknown): Error {
  const scrubbedError = new Error('Message removed');
  let frames: string[] = [];
  if (thrownValue instanceof Error) {
    const { name, message, stack = '' } = thrownValue;
    if (ERROR_NAME_PATTERN.test(name)) {
      scrubbedError.name = name;
    }
    // The stack begins with the message, whose lines can look like frames.
    frames = stack.replace(message, '').match(STACK_FRAME_PATTERN) ?? [];
  }
  scrubbedError.stack = [scrubbedError.toString(), ...frames].join('\n');
  return scrubbedError;
}
