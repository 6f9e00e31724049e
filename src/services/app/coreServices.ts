import type { Device } from '../../device';
import type { Storage } from '../../storage/openStorage';
import { MetronomeService } from '../cards/MetronomeService';
import { TourniquetService } from '../cards/TourniquetService';
import { LocationService } from '../location/LocationService';
import { NetworkService } from '../network/NetworkService';
import { PermissionService } from '../permissions/PermissionService';
import { SettingsService } from '../settings/SettingsService';
import { ReadAloudService } from '../speech/ReadAloudService';
import { SystemService } from '../system/SystemService';
import type { Scope } from './Scope';

/** Stage one: services that work before, and without, storage. */
export interface CoreServices {
  device: Device;
  scope: Scope;
  system: SystemService;
  settings: SettingsService;
  network: NetworkService;
  permissions: PermissionService;
  location: LocationService;
  metronome: MetronomeService;
  tourniquet: TourniquetService;
  readAloud: ReadAloudService;
}

export function createCoreServices(device: Device, scope: Scope): CoreServices {
  const system = new SystemService({ device, scope });
  const settings = new SettingsService({ device, scope });
  const network = new NetworkService({ device, scope });
  const permissions = new PermissionService({ device, scope, system });
  const location = new LocationService({
    device,
    scope,
    system,
    settings,
    permissions,
  });
  return {
    device,
    scope,
    system,
    settings,
    network,
    permissions,
    location,
    metronome: new MetronomeService({ device, scope }),
    tourniquet: new TourniquetService({ device, scope }),
    readAloud: new ReadAloudService({ device, scope }),
  };
}

export async function attachStorage(
  core: CoreServices,
  storage: Storage,
): Promise<void> {
  await core.settings.attachStorage(storage);
  await core.tourniquet.attachStorage(storage);
}
