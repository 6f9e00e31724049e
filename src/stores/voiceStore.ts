import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { VoiceState } from '../services/voice/VoiceService';
import { useServices } from './appStore';
import { showToastOnFailure } from './toastStore';

export function useVoiceStore<Value>(
  selector: (state: VoiceState) => Value,
): Value {
  return useStore(useServices().voice.store, selector);
}

/** Returns a function that listens for a question and then asks it. */
export function useAskByVoice(): () => Promise<void> {
  const { voice, assistant } = useServices();
  return useCallback(async () => {
    const question = await voice.listenForQuestion();
    if (question) {
      await showToastOnFailure(assistant.askQuestion(question));
    }
  }, [voice, assistant]);
}
