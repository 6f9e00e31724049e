import { useStore } from 'zustand';
import type { AssistantState } from '../services/assistant/AssistantService';
import { useServices } from './appStore';

export function useAssistantStore<Value>(
  selector: (state: AssistantState) => Value,
): Value {
  return useStore(useServices().assistant.store, selector);
}
