import {
  END_OF_SPEECH_TIMEOUT_MS,
  NO_SPEECH_TIMEOUT_MS,
} from '../../src/services/voice/VoiceService';
import { GRANTED_PERMISSIONS, startTestApp } from '../support/startTestApp';

async function startListening(phoneState) {
  const app = await startTestApp({ phoneState });
  const question = app.services.voice.listenForQuestion();
  await app.clock.advanceTime(0);
  return { app, question };
}

test('listening ends at the first pause in speech', async () => {
  const { app, question } = await startListening({ spokenText: 'my son' });
  await app.clock.advanceTime(END_OF_SPEECH_TIMEOUT_MS - 1);
  app.phone.setState({ spokenText: 'my son is' });
  await app.clock.advanceTime(END_OF_SPEECH_TIMEOUT_MS - 1);
  app.phone.setState({ spokenText: 'my son is choking' });
  await app.clock.advanceTime(END_OF_SPEECH_TIMEOUT_MS);

  expect(await question).toBe('my son is choking');
});

test.each([
  ['noSpeech', { spokenText: '' }],
  ['unavailable', { hasOfflineRecognition: false }],
  [
    'permissionDenied',
    { permissions: { ...GRANTED_PERMISSIONS, microphone: 'blocked' } },
  ],
])('reports %s and asks nothing', async (failure, phoneState) => {
  const { app, question } = await startListening(phoneState);
  await app.clock.advanceTime(NO_SPEECH_TIMEOUT_MS);

  expect(await question).toBeNull();
  expect(app.services.voice.store.getState().failure).toBe(failure);
});

test.each([
  ['canceling', app => app.services.voice.cancelListening()],
  ['the background', app => app.phone.setState({ isForeground: false })],
  ['a wipe', app => app.application.wipeAllData()],
])(
  '%s closes the microphone and discards the transcript',
  async (_name, interruptListening) => {
    const { app, question } = await startListening({ spokenText: 'burn' });
    await interruptListening(app);

    expect(await question).toBeNull();
    expect(app.phone.getState().isMicrophoneOpen).toBe(false);
  },
);
