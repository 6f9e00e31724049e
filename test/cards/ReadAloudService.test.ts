import { EventEmitter } from 'node:events';
import { createSpeechOutput } from '../../src/native/speechOutput';
import { startTestApp } from '../support/startTestApp';

const NETWORK_VOICE = {
  id: 'network',
  language: 'en-US',
  networkConnectionRequired: true,
};
const UNINSTALLED_VOICE = {
  id: 'uninstalled',
  language: 'en-US',
  notInstalled: true,
};
const FRENCH_VOICE = { id: 'french', language: 'fr-FR' };
const OFFLINE_VOICE = { id: 'offline', language: 'en-GB' };

/** Runs the service on the phone adapter, with a double of the library. */
async function startReadAloud(voices = [OFFLINE_VOICE]) {
  const events = new EventEmitter();
  const tts = {
    getInitStatus: async () => true,
    getDefaultVoiceIdentifier: async () => voices[0].id,
    voices: async () => voices,
    setIgnoreSilentSwitch: async () => true,
    setDefaultVoice: jest.fn(async () => true),
    speak: jest.fn(async () => 'utterance-id'),
    stop: jest.fn(async () => true),
    addEventListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  const app = await startTestApp({
    deviceOverrides: { speechOutput: createSpeechOutput(tts, 'android') },
  });
  return {
    app,
    tts,
    getUtterances: () => tts.speak.mock.calls.map(([text]) => text),
    async startPlayback(text) {
      const playback = app.core.readAloud.startPlayback(text);
      await app.clock.yieldThread();
      return playback;
    },
    emitEvents(...names) {
      names.forEach(name => events.emit(name));
      return app.clock.yieldThread();
    },
  };
}

test('selects an installed offline English voice', async () => {
  const speech = await startReadAloud([
    NETWORK_VOICE,
    UNINSTALLED_VOICE,
    FRENCH_VOICE,
    OFFLINE_VOICE,
  ]);
  await speech.startPlayback('Push.');

  expect(speech.tts.setDefaultVoice).toHaveBeenCalledWith('offline');
});

test('rejects when only a network voice exists', async () => {
  const { app } = await startReadAloud([NETWORK_VOICE]);

  await expect(
    app.core.readAloud.startPlayback('Push.').completion,
  ).rejects.toThrow('No offline English voice');
});

test('spells out ranges and lengths', async () => {
  const speech = await startReadAloud();
  await speech.startPlayback('Go 5–6 cm (2–2.4 in) deep.');

  expect(speech.getUtterances()).toEqual([
    'Go 5 to 6 centimetres (2 to 2.4 inches) deep.',
  ]);
});

test('speaks the next line when one finishes', async () => {
  const speech = await startReadAloud();
  await speech.startPlayback('One\nTwo\nThree');
  await speech.emitEvents('tts-start', 'tts-finish');

  expect(speech.getUtterances()).toEqual(['One', 'Two']);
});

test('a new playback replaces the previous one and ignores its cancel event', async () => {
  const speech = await startReadAloud();
  await speech.startPlayback('One\nTwo');
  await speech.emitEvents('tts-start');
  await speech.startPlayback('Three\nFour');
  await speech.emitEvents('tts-cancel');

  expect(speech.getUtterances()).toEqual(['One', 'Three']);
});

test('a wipe stops the speech', async () => {
  const speech = await startReadAloud();
  await speech.startPlayback('Push.');
  await speech.app.application.wipeAllData();

  expect(speech.tts.stop).toHaveBeenCalledTimes(1);
});
