import fc from 'fast-check';
import { inspect } from 'node:util';
import { scrubError } from '../../src/utils/scrubError';

const HERMES_FRAME = '    at render (address at index.android.bundle:1:4711)';

function createHermesError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n${HERMES_FRAME}`;
  return error;
}

test('keeps the name and frames whatever the message is', () => {
  const lines = fc.array(fc.string({ minLength: 1 }), { minLength: 1 });
  fc.assert(
    fc.property(lines, messageLines => {
      expect(scrubError(createHermesError(messageLines.join('\n'))).stack).toBe(
        `TypeError: Message removed\n${HERMES_FRAME}`,
      );
    }),
  );
});

test('drops a message line that has the form of a frame', () => {
  const error = createHermesError('Trapped\n    at basement (MainStreet:12:3)');

  expect(scrubError(error).stack).not.toContain('MainStreet');
});

test('drops the cause and custom properties', () => {
  const error = new Error('Failed', { cause: 'penicillin' });
  error.params = ['penicillin'];

  expect(inspect(scrubError(error))).not.toContain('penicillin');
});

test('drops a name that is not an identifier', () => {
  const error = Object.assign(new Error(), { name: '12 Main Street' });

  expect(scrubError(error).name).toBe('Error');
});

test('drops a thrown string', () => {
  expect(scrubError('12 Main Street').stack).toBe('Error: Message removed');
});
