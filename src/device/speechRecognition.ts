export interface RecognitionRequest {
  /** BCP 47 tag. */
  languageTag: string;
  /** Aborting closes the microphone and resolves to `ended`. */
  signal: AbortSignal;
  /** Receives the whole transcript so far. */
  onTranscript(transcript: string): void;
}

/** `unavailable`: the phone cannot recognize `languageTag` without a server. */
export type RecognitionOutcome = 'ended' | 'unavailable' | 'failed';

/** Speech to text, strictly on the device. */
export interface SpeechRecognition {
  /** Resolves once the microphone is closed. */
  recognizeSpeech(request: RecognitionRequest): Promise<RecognitionOutcome>;
}
