export interface SpeechVoice {
  id: string;
  /** BCP 47 tag. */
  languageTag: string;
  /** Installed, and synthesizes without sending the text to a server. */
  isOffline: boolean;
  isDefault: boolean;
}

/** Text to speech. */
export interface SpeechOutput {
  /** Lists every voice. `languageTag` selects which one is marked as the default. */
  listVoices(languageTag: string): Promise<SpeechVoice[]>;
  /** Resolves when the utterance ends. Aborting `signal` stops it and also resolves. */
  speakText(text: string, voiceId: string, signal: AbortSignal): Promise<void>;
}
