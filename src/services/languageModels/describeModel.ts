import type { Download } from '../../models/download';
import type { LanguageModel } from '../../models/languageModel';
import type { ModelHandle } from './ModelHandle';

export function describeModel(
  { role, state, config: { name, sizeBytes } }: ModelHandle,
  download: Download | undefined,
): LanguageModel {
  const model = { role, name, sizeBytes, state, failure: null };
  if (state !== 'available') {
    return { ...model, storedBytes: sizeBytes };
  }
  if (!download) {
    return { ...model, storedBytes: 0 };
  }
  const { status, receivedBytes } = download;
  return {
    ...model,
    storedBytes: receivedBytes,
    state: status.name === 'running' ? 'downloading' : status.name,
    failure: status.name === 'failed' ? status.failure : null,
  };
}
