import type { Device } from '../device';
import { deleteKeys } from './keys';

/** Erases everything outside the main database file. Idempotent; one failure skips no other step. */
export async function eraseData(device: Device): Promise<void> {
  // A failure of these must not keep storage from opening.
  const systemSteps = [
    device.notifications.cancelAllNotifications(),
    device.crashReporter.setEnabled(false),
    device.system.clearCaches(),
  ].map(step => step.catch(device.diagnostics.logError));
  const storageSteps = [
    deleteKeys(device),
    device.databaseDriver.deleteDatabase(),
    device.fileSystem.deletePath(''),
  ];
  await Promise.allSettled([...systemSteps, ...storageSteps]);
  await Promise.all(storageSteps);
}
