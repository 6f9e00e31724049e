import { compact, sumBy } from 'es-toolkit';
import { listMissingModels } from '../../models/languageModel';
import { hasProfileContent } from '../../models/profile';
import {
  findPendingStatus,
  type ReadinessCheck,
  type ReadinessCheckId,
} from '../../models/readiness';
import type { Dependencies } from '../app/services';
import { checkMap } from './checkMap';

/** The services whose stores the checks read. */
export const CHECKED_SERVICES = [
  'settings',
  'network',
  'permissions',
  'location',
  'bluetooth',
  'profile',
  'packs',
  'languageModels',
  'regions',
  'resources',
] as const;

export type ReadinessDependencies = Dependencies<
  'device' | 'scope' | (typeof CHECKED_SERVICES)[number]
>;

/** `states` lists the state of each file that is not installed. */
function getDownloadStatus(states: string[]): ReadinessCheck['status'] {
  if (states.length === 0) {
    return 'ready';
  }
  return (
    findPendingStatus(states) ??
    (states.includes('failed') ? 'failed' : 'missing')
  );
}

function checkGuides({ packs }: ReadinessDependencies): ReadinessCheck {
  const library = packs.store.getState();
  const missingPacks = library.packs.filter(pack => pack.installedAt === null);
  return {
    id: 'guides',
    status: library.isInstallingAll
      ? 'downloading'
      : getDownloadStatus(missingPacks.map(pack => pack.state)),
    totalBytes: sumBy(library.packs, pack => pack.sizeBytes),
    remainingBytes: sumBy(
      missingPacks,
      pack => pack.sizeBytes * (1 - pack.progress),
    ),
  };
}

/** Null when the build configures no model that this phone can load. */
function checkModels({
  languageModels,
}: ReadinessDependencies): ReadinessCheck | null {
  const models = languageModels.store
    .getState()
    .models.filter(model => model.state !== 'loadFailed');
  if (models.length === 0) {
    return null;
  }
  return {
    id: 'models',
    status: getDownloadStatus(
      listMissingModels(models).map(model => model.state),
    ),
    totalBytes: sumBy(models, model => model.sizeBytes),
    remainingBytes: sumBy(models, model => model.sizeBytes - model.storedBytes),
  };
}

function createCheck(id: ReadinessCheckId, isReady: boolean): ReadinessCheck {
  const status = isReady ? 'ready' : 'missing';
  return { id, status, totalBytes: 0, remainingBytes: 0 };
}

/** Empty until the stored state has loaded. Omits what this build or phone cannot offer. */
export function listChecks(
  dependencies: ReadinessDependencies,
): ReadinessCheck[] {
  const { permissions, bluetooth, profile, packs, languageModels, regions } =
    dependencies;
  const isLoaded = [packs, languageModels, regions].every(
    ({ store }) => store.getState().isLoaded,
  );
  if (!isLoaded) {
    return [];
  }
  const bluetoothStatus = bluetooth.store.getState().status;
  const hasBluetooth = !['unknown', 'unsupported'].includes(bluetoothStatus);
  const { notifications } = permissions.store.getState();
  return compact([
    checkGuides(dependencies),
    checkMap(dependencies),
    checkModels(dependencies),
    hasBluetooth && createCheck('bluetooth', bluetooth.isOn),
    notifications && createCheck('notifications', notifications === 'granted'),
    createCheck('profile', hasProfileContent(profile.store.getState())),
  ]);
}
