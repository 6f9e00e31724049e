import type { Clock } from '../../src/device/clock';
import type { SpeechOutput } from '../../src/device/speechOutput';
import { recordActivity, type SimulatedPhone } from './simulatedPhone';

const MS_PER_CHARACTER = 30;

/** Silent: records each utterance and takes time in proportion to its length. */
export function createSpeechOutput(
  phone: SimulatedPhone,
  clock: Clock,
): SpeechOutput {
  return {
    listVoices: async languageTag => [
      {
        id: 'simulated',
        languageTag,
        isOffline: phone.getState().hasOfflineVoice,
        isDefault: true,
      },
    ],
    speakText: (text, _voiceId, signal) =>
      new Promise(resolve => {
        recordActivity(phone, 'Spoke', text);
        const cancelTimer = clock.setTimer(
          endUtterance,
          text.length * MS_PER_CHARACTER,
        );
        signal.addEventListener('abort', endUtterance);

        function endUtterance() {
          cancelTimer();
          signal.removeEventListener('abort', endUtterance);
          resolve();
        }
      }),
  };
}
