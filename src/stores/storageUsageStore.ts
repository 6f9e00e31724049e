import { useCallback, useState } from 'react';
import type { StorageUsage } from '../models/storageUsage';
import { readStorageUsage } from '../services/settings/readStorageUsage';
import { useServices } from './appStore';

/** `usage` stays 'loading' until the first call of `refreshUsage` settles. */
export function useStorageUsage() {
  const services = useServices();
  const [usage, setUsage] = useState<StorageUsage | 'loading' | 'failed'>(
    'loading',
  );
  const refreshUsage = useCallback(() => {
    readStorageUsage(services).then(setUsage, error => {
      services.scope.reportError(error);
      setUsage('failed');
    });
  }, [services]);
  return { usage, refreshUsage };
}
