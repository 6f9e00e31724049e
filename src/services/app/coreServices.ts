import type { Device } from '../../device';
import type { Storage } from '../../storage/openStorage';
import { BluetoothService } from '../bluetooth/BluetoothService';
import { MetronomeService } from '../cards/MetronomeService';
import { TourniquetService } from '../cards/TourniquetService';
import { CrashReportService } from '../crashReports/CrashReportService';
import { LocationService } from '../location/LocationService';
import { MeshService } from '../mesh/MeshService';
import { NetworkService } from '../network/NetworkService';
import { PermissionService } from '../permissions/PermissionService';
import { ProfileService } from '../profile/ProfileService';
import { SettingsService } from '../settings/SettingsService';
import { IncomingSosService } from '../sos/IncomingSosService';
import { runRelay } from '../sos/runRelay';
import { SosService } from '../sos/SosService';
import { watchLocationDuringSos } from '../sos/watchLocationDuringSos';
import { ReadAloudService } from '../speech/ReadAloudService';
import { StickService } from '../stick/StickService';
import { SystemService } from '../system/SystemService';
import { runAfterFirstRunOrSos } from './runAfterFirstRunOrSos';
import type { Scope } from './Scope';

/** Stage one: services that work before, and without, storage. */
export interface CoreServices {
  device: Device;
  scope: Scope;
  system: SystemService;
  settings: SettingsService;
  crashReports: CrashReportService;
  network: NetworkService;
  permissions: PermissionService;
  location: LocationService;
  bluetooth: BluetoothService;
  mesh: MeshService;
  sos: SosService;
  incomingSos: IncomingSosService;
  profile: ProfileService;
  stick: StickService;
  metronome: MetronomeService;
  tourniquet: TourniquetService;
  readAloud: ReadAloudService;
}

export function createCoreServices(
  device: Device,
  scope: Scope,
  { isAfterWipe }: { isAfterWipe: boolean },
): CoreServices {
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
  const base = {
    device,
    scope,
    system,
    settings,
    network,
    permissions,
    location,
  };
  const bluetooth = new BluetoothService(base);
  const mesh = new MeshService({ ...base, bluetooth });
  const sos = new SosService({ ...base, bluetooth, mesh });
  const incomingSos = new IncomingSosService({ ...base, mesh, sos });
  const profile = new ProfileService();
  const stick = new StickService({ ...base, bluetooth, mesh, sos, profile });
  const startRelay = () => runRelay({ ...base, bluetooth, mesh, sos, stick });
  if (isAfterWipe) {
    // Permissions outlive a wipe, so neighbors would otherwise return the erased SOS at once.
    runAfterFirstRunOrSos({ ...base, sos }, startRelay);
  } else {
    startRelay();
  }
  watchLocationDuringSos({ ...base, sos });
  return {
    ...base,
    bluetooth,
    mesh,
    sos,
    incomingSos,
    crashReports: new CrashReportService(base),
    profile,
    stick,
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
  core.crashReports.subscribeToConsent();
  // In this order, so that no restored message raises an alarm as a new one.
  await core.sos.attachStorage(storage);
  await core.incomingSos.attachStorage(storage);
  await core.mesh.attachStorage(storage);
  await core.tourniquet.attachStorage(storage);
  await core.profile.attachStorage(storage);
  await core.stick.attachStorage(storage);
}
