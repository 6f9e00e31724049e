import type Tts from '@iternio/react-native-tts';
import type { SpeechOutput } from '../device/speechOutput';
import type { System } from '../device/system';

export function createSpeechOutput(
  tts: typeof Tts,
  platform: System['platform'],
): SpeechOutput {
  function playUtterance(text: string, signal: AbortSignal): Promise<void> {
    const subscriptions: { remove(): void }[] = [];
    return new Promise<void>((resolve, reject) => {
      const stopUtterance = () => tts.stop().then(() => resolve(), reject);
      signal.addEventListener('abort', stopUtterance);
      subscriptions.push(
        { remove: () => signal.removeEventListener('abort', stopUtterance) },
        // An end event before the start belongs to the previous utterance.
        // Ids cannot tell them apart: on Android they are a hash of the text.
        tts.addEventListener('tts-start', () =>
          subscriptions.push(
            tts.addEventListener('tts-finish', () => resolve()),
            tts.addEventListener('tts-cancel', () => resolve()),
          ),
        ),
      );
      // The iOS module does not support this event.
      if (platform === 'android') {
        subscriptions.push(
          tts.addEventListener('tts-error', () =>
            reject(new Error('Speech synthesis failed')),
          ),
        );
      }
      tts.speak(text, {}).catch(reject);
    }).finally(() =>
      subscriptions.forEach(subscription => subscription.remove()),
    );
  }

  return {
    async listVoices(languageTag) {
      await tts.getInitStatus();
      // Rejects with "not_found" when the system has no default voice.
      const defaultId = await tts
        .getDefaultVoiceIdentifier(languageTag)
        .catch(() => null);
      const voices = await tts.voices();
      return voices.map(voice => ({
        id: voice.id,
        languageTag: voice.language,
        // iOS lists only on-device voices and omits both flags.
        isOffline: !voice.networkConnectionRequired && !voice.notInstalled,
        isDefault: voice.id === defaultId,
      }));
    },
    async speakText(text, voiceId, signal) {
      await tts.setIgnoreSilentSwitch('ignore');
      await tts.setDefaultVoice(voiceId);
      if (!signal.aborted) {
        await playUtterance(text, signal);
      }
    },
  };
}
