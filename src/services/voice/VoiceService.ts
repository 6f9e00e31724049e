import { createStore } from 'zustand/vanilla';
import { MAX_QUESTION_LENGTH } from '../../models/chat';
import type { Dependencies } from '../app/services';

export const NO_SPEECH_TIMEOUT_MS = 10_000;
export const END_OF_SPEECH_TIMEOUT_MS = 2500;
// The guides' search terms are in English and Spanish.
const SUPPORTED_TAG_PATTERN = /^e[ns](-|$)/;
const DEFAULT_LANGUAGE_TAG = 'en-US';

export type VoiceFailure =
  'permissionDenied' | 'unavailable' | 'noSpeech' | 'failed';

export interface VoiceState {
  isListening: boolean;
  transcript: string;
  failure: VoiceFailure | null;
}

const IDLE_STATE: VoiceState = {
  isListening: false,
  transcript: '',
  failure: null,
};

export class VoiceService {
  readonly store = createStore<VoiceState>(() => IDLE_STATE);
  private controller: AbortController | null = null;
  private isCanceled = false;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'system' | 'permissions' | 'readAloud'
    >,
  ) {
    const { scope, system } = dependencies;
    scope.addCleanup(() => this.cancelListening());
    scope.addCleanup(
      system.store.subscribe(({ isForeground }) => {
        // Android's permission prompt also backgrounds the app, before listening starts.
        if (!isForeground && this.store.getState().isListening) {
          this.cancelListening();
        }
      }),
    );
  }

  /** Resolves to the spoken question, or to null if canceled or failed. Failures appear in the store. */
  async listenForQuestion(): Promise<string | null> {
    if (this.controller) {
      return null;
    }
    this.controller = new AbortController();
    this.isCanceled = false;
    const failure = await this.recordTranscript(this.controller.signal).catch(
      () => 'failed' as const,
    );
    const { transcript } = this.store.getState();
    this.controller = null;
    this.store.setState({
      ...IDLE_STATE,
      failure: this.isCanceled ? null : failure,
    });
    return this.isCanceled || failure ? null : transcript;
  }

  /** Closes the microphone and keeps the transcript. */
  finishListening(): void {
    this.controller?.abort();
  }

  /** Closes the microphone, discards the transcript and clears any failure. */
  cancelListening(): void {
    this.isCanceled = true;
    this.controller?.abort();
    this.store.setState(IDLE_STATE);
  }

  private async recordTranscript(
    signal: AbortSignal,
  ): Promise<VoiceFailure | null> {
    const { device, scope, permissions, readAloud } = this.dependencies;
    if ((await permissions.requestPermission('microphone')) !== 'granted') {
      return 'permissionDenied';
    }
    if (signal.aborted) {
      return 'noSpeech';
    }
    readAloud.stopPlayback();
    device.system.triggerHaptic('light');
    this.store.setState({ ...IDLE_STATE, isListening: true });
    const finishListening = () => this.finishListening();
    let cancelTimer = scope.setTimer(finishListening, NO_SPEECH_TIMEOUT_MS);
    const onTranscript = (text: string) => {
      const transcript = text.trim().slice(0, MAX_QUESTION_LENGTH);
      if (
        !signal.aborted &&
        transcript &&
        transcript !== this.store.getState().transcript
      ) {
        this.store.setState({ transcript });
        cancelTimer();
        cancelTimer = scope.setTimer(finishListening, END_OF_SPEECH_TIMEOUT_MS);
      }
    };
    const languageTag =
      device.system
        .getLanguageTags()
        .find(tag => SUPPORTED_TAG_PATTERN.test(tag)) ?? DEFAULT_LANGUAGE_TAG;
    const outcome = await device.speechRecognition
      .recognizeSpeech({ languageTag, signal, onTranscript })
      .finally(() => cancelTimer());
    if (outcome !== 'ended') {
      return outcome;
    }
    return this.store.getState().transcript ? null : 'noSpeech';
  }
}
