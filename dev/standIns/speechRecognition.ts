import type { SpeechRecognition } from '../../src/device/speechRecognition';
import { subscribeToValue } from '../../src/utils/subscribeToValue';
import type { SimulatedPhone } from './simulatedPhone';

/** Transcribes the phone's `spokenText`. Like iOS, it never ends a recognition itself. */
export function createSpeechRecognition(
  phone: SimulatedPhone,
): SpeechRecognition {
  return {
    async recognizeSpeech({ signal, onTranscript }) {
      if (!phone.getState().hasOfflineRecognition) {
        return 'unavailable';
      }
      phone.setState({ isMicrophoneOpen: true });
      const unsubscribe = subscribeToValue(
        phone,
        state => state.spokenText,
        onTranscript,
      );
      if (!signal.aborted) {
        await new Promise(resolve => signal.addEventListener('abort', resolve));
      }
      unsubscribe();
      phone.setState({ isMicrophoneOpen: false });
      return 'ended';
    },
  };
}
