import { useStore } from 'zustand';
import type { Settings } from '../models/settings';
import { useCoreServices } from './appStore';
import { showToastOnFailure } from './toastStore';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useStore(useCoreServices().settings.store, state => state[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useCoreServices();
  return changes => showToastOnFailure(settings.updateSettings(changes));
}
