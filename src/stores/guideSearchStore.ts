import { useEffect, useState } from 'react';
import type { GuideSearchResult } from '../models/retrieval';
import { useServices } from './appStore';
import { usePackStore } from './packStore';

/** Has the index ready before anyone types. */
export function usePreloadSearch(): void {
  const { scope, retrieval } = useServices();
  useEffect(
    () => scope.runTask(() => retrieval.preloadSearch()),
    [scope, retrieval],
  );
}

/** Keeps the previous results while the next load; undefined before the first. */
export function useGuideSearch(text: string): GuideSearchResult[] | undefined {
  const { scope, retrieval } = useServices();
  const installedPacks = usePackStore(state => state.installedPacks);
  const [results, setResults] = useState<GuideSearchResult[]>();
  usePreloadSearch();
  useEffect(() => {
    // Searching the empty text would rebuild the index after each pack of "Install all".
    if (text === '') {
      setResults(undefined);
      return undefined;
    }
    let isCurrent = true;
    scope.runTask(async () => {
      const matches = await retrieval.searchGuides(text);
      if (isCurrent) {
        setResults(matches);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [scope, retrieval, installedPacks, text]);
  return results;
}
