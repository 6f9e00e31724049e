import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Guide } from '../models/guide';
import type { KnowledgePack } from '../models/pack';
import { findGuide } from '../services/packs/findGuide';
import type { PackLibraryState } from '../services/packs/PackService';
import { subscribeToValue } from '../utils/subscribeToValue';
import { useAppStore, useCoreServices, useServices } from './appStore';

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

/**
 * The installed guide, or else the copy inside the app, which needs no storage.
 * Undefined while loading; null when neither exists.
 */
export function useGuide(guideId: string): Guide | null | undefined {
  const core = useCoreServices();
  const packs = useAppStore(state => state.services?.packs);
  const [guide, setGuide] = useState<Guide | null>();
  useEffect(() => {
    const loadGuide = () =>
      core.scope.runTask(async () =>
        setGuide(await findGuide({ ...core, packs }, guideId)),
      );
    if (!packs) {
      loadGuide();
      return undefined;
    }
    return subscribeToValue(
      packs.store,
      state => state.installedPacks,
      loadGuide,
    );
  }, [core, packs, guideId]);
  return guide;
}
