import { useEffect, useState } from 'react';
import type { GuideSearchResult } from '../models/retrieval';
import { useServices } from './appStore';
import { usePackStore } from './packStore';

/**
 * Keeps the previous results while the next load; undefined before the first.
 * Searching the empty text on mount has the index ready before anyone types.
 */
export function useGuideSearch(text: string): GuideSearchResult[] | undefined {
  const { scope, retrieval } = useServices();
  const installedPacks = usePackStore(state => state.installedPacks);
  const [results, setResults] = useState<GuideSearchResult[]>();
  useEffect(() => {
    scope.runTask(async () => {
      const matches = await retrieval.searchGuides(text);
      setResults(text === '' ? undefined : matches);
    });
  }, [scope, retrieval, installedPacks, text]);
  return results;
}
