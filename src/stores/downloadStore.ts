import { useStore } from 'zustand';
import type { DownloadState } from '../services/downloads/DownloadService';
import { useServices } from './appStore';

export function useDownloadStore<Value>(
  selector: (state: DownloadState) => Value,
): Value {
  return useStore(useServices().downloads.store, selector);
}
