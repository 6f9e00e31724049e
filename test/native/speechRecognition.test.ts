import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createSpeechRecognition } from '../../src/native/speechRecognition';
import { addCleanup } from '../support/cleanups';

const PACKAGE_PATH = 'node_modules/@react-native-voice/voice';
const PATCH_PATH = 'patches/@react-native-voice+voice+3.2.4.patch';
const PATCHED_MODULE = { isOnDeviceRecognitionAvailable: async () => true };

/** Replays `events`, each [handler name, payload], once recognition starts. */
async function recognizeSpeech(nativeModule, platform, events = []) {
  const voice = {
    start: jest.fn(async () => {
      for (const [name, event] of events) {
        await new Promise(setImmediate);
        voice[name]?.(event);
      }
    }),
    destroy: jest.fn(),
  };
  const transcripts = [];
  const outcome = await createSpeechRecognition(
    voice,
    nativeModule,
    platform,
  ).recognizeSpeech({
    languageTag: 'en-US',
    signal: new AbortController().signal,
    onTranscript: transcript => transcripts.push(transcript),
  });
  return { voice, outcome, transcript: transcripts.at(-1) };
}

test.each([
  ['is missing', null],
  ['is unpatched', {}],
  [
    'has no on-device support',
    { isOnDeviceRecognitionAvailable: async () => false },
  ],
])(
  'recognition never starts when the native module %s',
  async (_name, nativeModule) => {
    const { voice, outcome } = await recognizeSpeech(nativeModule, 'ios');

    expect(outcome).toBe('unavailable');
    expect(voice.start).not.toHaveBeenCalled();
  },
);

test('Android waits for the result that follows onSpeechEnd', async () => {
  const { transcript } = await recognizeSpeech(PATCHED_MODULE, 'android', [
    ['onSpeechPartialResults', { value: ['he is'] }],
    ['onSpeechEnd', {}],
    ['onSpeechResults', { value: ['he is not breathing'] }],
  ]);

  expect(transcript).toBe('he is not breathing');
});

test.each([
  ['7/No match', 'ended'],
  ['13/Language unavailable', 'unavailable'],
  ['Audio session failed', 'failed'],
])(
  'error "%s" releases the recognizer as %s',
  async (message, expectedOutcome) => {
    const { voice, outcome } = await recognizeSpeech(
      PATCHED_MODULE,
      'android',
      [['onSpeechError', { error: { message } }]],
    );

    expect(outcome).toBe(expectedOutcome);
    expect(voice.destroy).toHaveBeenCalled();
  },
);

test('the patch leaves only on-device recognition in both native modules', () => {
  const directory = mkdtempSync(join(tmpdir(), 'holdfast-voice-'));
  addCleanup(() => rmSync(directory, { recursive: true }));
  for (const path of ['package.json', PACKAGE_PATH, PATCH_PATH]) {
    cpSync(path, join(directory, path), { recursive: true });
  }
  execFileSync(
    resolve('node_modules/.bin/patch-package'),
    ['--error-on-fail'],
    { cwd: directory },
  );
  const readSource = path =>
    readFileSync(join(directory, PACKAGE_PATH, path), 'utf8');

  expect(
    readSource(
      'android/src/main/java/com/wenkesj/voice/VoiceModule.java',
    ).match(/create\w*SpeechRecognizer/g),
  ).toEqual(['createOnDeviceSpeechRecognizer']);
  expect(readSource('ios/Voice/Voice.m')).toContain(
    'requiresOnDeviceRecognition = YES',
  );
});
