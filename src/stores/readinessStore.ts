import { useStore } from 'zustand';
import type { ReadinessState } from '../services/readiness/ReadinessService';
import { useServices } from './appStore';

export function useReadinessStore<Value>(
  selector: (state: ReadinessState) => Value,
): Value {
  return useStore(useServices().readiness.store, selector);
}
