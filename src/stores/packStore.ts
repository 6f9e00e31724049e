import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Guide } from '../models/guide';
import type { KnowledgePack } from '../models/pack';
import type { PackLibraryState } from '../services/packs/PackService';
import { useServices } from './appStore';

export function usePackStore<Value>(
  selector: (state: PackLibraryState) => Value,
): Value {
  return useStore(useServices().packs.store, selector);
}

export function usePack(packId: string): KnowledgePack | undefined {
  return usePackStore(state => state.packs.find(pack => pack.id === packId));
}

export function usePackOfGuide(guideId: string): KnowledgePack | undefined {
  return usePackStore(state =>
    state.packs.find(pack => pack.guides.some(guide => guide.id === guideId)),
  );
}

/** Undefined while loading; null when the guide is not installed. */
export function useGuide(guideId: string): Guide | null | undefined {
  const { packs, scope } = useServices();
  const installedPacks = usePackStore(state => state.installedPacks);
  const [guide, setGuide] = useState<Guide | null>();
  useEffect(() => {
    scope.runTask(async () => setGuide(await packs.getGuide(guideId)));
  }, [packs, scope, guideId, installedPacks]);
  return guide;
}
