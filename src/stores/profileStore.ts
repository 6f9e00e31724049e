import { useStore } from 'zustand';
import type { Profile } from '../models/profile';
import { useCoreServices } from './appStore';

export function useProfile(): Profile {
  return useStore(useCoreServices().profile.store);
}
