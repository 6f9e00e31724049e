import { useStore } from 'zustand';
import { useCoreServices } from './appStore';

export function useIsOnline(): boolean {
  return useStore(useCoreServices().network.store, state => state.isOnline);
}
