import { useStore } from 'zustand';
import type { EmergencyCards } from '../models/card';
import { useCoreServices } from './appStore';

export function useCards(): EmergencyCards {
  return useCoreServices().device.bundledContent.cards;
}

/** Null while the beat is stopped. */
export function useBeatIndex(): number | null {
  return useStore(useCoreServices().metronome.store, state => state.beatIndex);
}

/** Epoch milliseconds, or null when no time is recorded. */
export function useTourniquetTime(): number | null {
  return useStore(useCoreServices().tourniquet.store, state => state.appliedAt);
}
