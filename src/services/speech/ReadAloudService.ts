import type { SpeechVoice } from '../../device/speechOutput';
import { t } from '../../i18n';
import type { Dependencies } from '../app/services';

const ENGLISH_TAG_PATTERN = /^eng?(-|$)/;
const DEFAULT_LANGUAGE_TAG = 'en-GB';

export interface Playback {
  /** Resolves when the text ends or is stopped. Rejects if it cannot be spoken offline. */
  completion: Promise<void>;
  stopPlayback(): void;
}

/** Network voices are excluded: they fail without signal and send the text to a server. */
function selectVoice(
  voices: SpeechVoice[],
  languageTag: string,
): SpeechVoice | undefined {
  const candidates = voices.filter(
    voice => voice.isOffline && ENGLISH_TAG_PATTERN.test(voice.languageTag),
  );
  return (
    candidates.find(voice => voice.isDefault) ??
    candidates.find(voice => voice.languageTag === languageTag) ??
    candidates[0]
  );
}

/** Spells out ranges and lengths, so that "2–2.4 in" does not depend on the engine's guess. */
function expandQuantities(text: string): string {
  return text
    .replace(/(\d)–(?=\d)/g, `$1 ${t('readAloud.rangeSeparator')} `)
    .replace(/(\d+(?:\.\d+)?) cm\b/g, (_match, value) =>
      t('readAloud.centimeters', { count: Number(value) }),
    )
    .replace(/(\d+(?:\.\d+)?) in(?=\))/g, (_match, value) =>
      t('readAloud.inches', { count: Number(value) }),
    );
}

export class ReadAloudService {
  private controller: AbortController | null = null;

  constructor(private readonly dependencies: Dependencies<'device' | 'scope'>) {
    dependencies.scope.addCleanup(() => this.stopPlayback());
  }

  /** Interrupts any playback in progress. */
  startPlayback(text: string): Playback {
    this.stopPlayback();
    const controller = new AbortController();
    this.controller = controller;
    return {
      completion: this.speakLines(text, controller.signal),
      stopPlayback: () => controller.abort(),
    };
  }

  stopPlayback(): void {
    this.controller?.abort();
  }

  private async speakLines(text: string, signal: AbortSignal): Promise<void> {
    const { speechOutput, system } = this.dependencies.device;
    const languageTag =
      system.getLanguageTags().find(tag => ENGLISH_TAG_PATTERN.test(tag)) ??
      DEFAULT_LANGUAGE_TAG;
    const voice = selectVoice(
      await speechOutput.listVoices(languageTag),
      languageTag,
    );
    if (!voice) {
      throw new Error('No offline English voice is installed');
    }
    // One utterance per line: Android rejects one of more than 4,000 characters.
    for (const line of expandQuantities(text).split('\n').filter(Boolean)) {
      if (signal.aborted) {
        return;
      }
      await speechOutput.speakText(line, voice.id, signal);
    }
  }
}
