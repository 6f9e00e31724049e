import { sum, sumBy } from 'es-toolkit';
import type { StorageUsage } from '../../models/storageUsage';
import { readDatabaseUsage } from '../../storage/queries/usage';
import type { Dependencies } from '../app/services';

export async function readStorageUsage({
  storage,
  regions,
  languageModels,
}: Dependencies<
  'storage' | 'regions' | 'languageModels'
>): Promise<StorageUsage> {
  await languageModels.initialLoad;
  const { models } = languageModels.store.getState();
  const { totalBytes, contentBytes } = await readDatabaseUsage(
    storage.database.orm,
  );
  return {
    usedBytes: {
      guides: contentBytes.guides,
      maps: await regions.readUsedBytes(),
      models: sumBy(models, model => model.storedBytes),
      chat: contentBytes.chat,
      alerts: contentBytes.alerts,
      // A write between the queries can make the content exceed the total.
      other: Math.max(0, totalBytes - sum(Object.values(contentBytes))),
    },
    freeBytes: await storage.plaintextFiles.getFreeBytes(),
  };
}
