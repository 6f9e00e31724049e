import { useStore } from 'zustand';
import type { LanguageModelState } from '../services/languageModels/LanguageModelService';
import { useServices } from './appStore';

export function useLanguageModelStore<Value>(
  selector: (state: LanguageModelState) => Value,
): Value {
  return useStore(useServices().languageModels.store, selector);
}
