import type Voice from '@react-native-voice/voice';
import type { SpeechErrorEvent } from '@react-native-voice/voice';
import type {
  RecognitionOutcome,
  RecognitionRequest,
  SpeechRecognition,
} from '../device/speechRecognition';
import type { System } from '../device/system';

/** The method exists only when the on-device patch was compiled into the app. */
interface NativeVoiceModule {
  isOnDeviceRecognitionAvailable?(languageTag: string): Promise<boolean>;
}

const OUTCOMES_BY_ERROR_CODE: Record<number, RecognitionOutcome> = {
  6: 'ended', // Android ERROR_SPEECH_TIMEOUT
  7: 'ended', // Android ERROR_NO_MATCH
  12: 'unavailable', // Android ERROR_LANGUAGE_NOT_SUPPORTED
  13: 'unavailable', // Android ERROR_LANGUAGE_UNAVAILABLE
  102: 'unavailable', // iOS: language assets are not installed
  201: 'unavailable', // iOS: dictation is disabled
  1110: 'ended', // iOS: no speech detected
};

/** Both platforms format the message as "<code>/<description>". */
function classifyError({ error }: SpeechErrorEvent): RecognitionOutcome {
  return OUTCOMES_BY_ERROR_CODE[parseInt(error?.message ?? '', 10)] ?? 'failed';
}

export function createSpeechRecognition(
  voice: typeof Voice,
  nativeModule: NativeVoiceModule | null | undefined,
  platform: System['platform'],
): SpeechRecognition {
  function runRecognizer({
    languageTag,
    signal,
    onTranscript,
  }: RecognitionRequest) {
    return new Promise<RecognitionOutcome>(resolve => {
      const reportTranscript = ({ value }: { value?: string[] }) =>
        onTranscript(value?.[0] ?? '');
      if (platform === 'android') {
        // onSpeechEnd precedes the final result on Android, so the result ends recognition.
        voice.onSpeechPartialResults = reportTranscript;
        voice.onSpeechResults = event => {
          reportTranscript(event);
          resolve('ended');
        };
      } else {
        voice.onSpeechResults = reportTranscript;
        voice.onSpeechEnd = () => resolve('ended');
      }
      voice.onSpeechError = event => resolve(classifyError(event));
      signal.addEventListener('abort', () => resolve('ended'));
      voice
        .start(languageTag, { REQUEST_PERMISSIONS_AUTO: false })
        .catch(() => resolve('failed'));
    });
  }

  return {
    async recognizeSpeech(request) {
      const isOnDevice = await nativeModule?.isOnDeviceRecognitionAvailable?.(
        request.languageTag,
      );
      if (!isOnDevice) {
        return 'unavailable';
      }
      if (request.signal.aborted) {
        return 'ended';
      }
      const outcome = await runRecognizer(request);
      await voice.destroy();
      return outcome;
    },
  };
}
