import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import type { ForegroundServiceOptions } from '../../device/foregroundService';
import { t } from '../../i18n';
import {
  formatOutgoingDetail,
  formatOutgoingTitle,
} from '../../i18n/formatSos';
import { needsDelivery } from '../../models/sos';
import type { Dependencies } from '../app/services';

type RelayDependencies = Dependencies<
  | 'device'
  | 'scope'
  | 'system'
  | 'settings'
  | 'permissions'
  | 'bluetooth'
  | 'mesh'
  | 'sos'
  | 'stick'
>;

function shouldRelayInBackground({
  settings,
  sos,
}: RelayDependencies): boolean {
  return (
    settings.store.getState().isBackgroundRelayEnabled ||
    needsDelivery(sos.store.getState().outgoing)
  );
}

/** The service also runs while Bluetooth is off, because it cannot start from the background. */
function getServiceOptions(
  dependencies: RelayDependencies,
): ForegroundServiceOptions | null {
  const { permissions, bluetooth, sos, stick } = dependencies;
  const { status } = bluetooth.store.getState();
  const { outgoing } = sos.store.getState();
  const shouldRelay = shouldRelayInBackground(dependencies);
  const hasStick = stick.store.getState().stick !== null;
  if ((status !== 'on' && status !== 'off') || (!shouldRelay && !hasStick)) {
    return null;
  }
  const usesLocation = permissions.isGranted('location');
  const purpose = status === 'on' && !shouldRelay ? 'stick' : status;
  return outgoing && needsDelivery(outgoing)
    ? {
        title: formatOutgoingTitle(outgoing),
        body: formatOutgoingDetail(outgoing),
        usesLocation,
        keepsCpuAwake: outgoing.phase === 'broadcasting',
      }
    : {
        title: t(`sos.service.${purpose}.title`),
        body: t(`sos.service.${purpose}.body`),
        usesLocation,
        keepsCpuAwake: false,
      };
}

/** Keeps the mesh and Android's foreground service running for as long as they are needed. */
export function runRelay(dependencies: RelayDependencies): void {
  const {
    device,
    scope,
    system,
    settings,
    permissions,
    bluetooth,
    mesh,
    sos,
    stick,
  } = dependencies;
  const mutex = new Mutex();
  let currentOptions: ForegroundServiceOptions | null = null;
  let hasFailed = false;

  const applyOptions = (options: ForegroundServiceOptions | null) => {
    currentOptions = options;
    hasFailed = false;
    mutex
      .runExclusive(() =>
        options
          ? device.foregroundService.startService(options)
          : device.foregroundService.stopService(),
      )
      .catch(error => {
        hasFailed = true;
        scope.reportError(error);
      });
  };

  const updateRelay = () => {
    const { isForeground } = system.store.getState();
    mesh.setRunning(
      bluetooth.isOn && (isForeground || shouldRelayInBackground(dependencies)),
    );
    const options = getServiceOptions(dependencies);
    const canApply = isForeground || (currentOptions !== null && !hasFailed);
    if (canApply && (hasFailed || !shallow(options, currentOptions))) {
      applyOptions(options);
    }
  };

  for (const { store } of [
    system,
    settings,
    permissions,
    bluetooth,
    sos,
    stick,
  ]) {
    scope.addCleanup(store.subscribe(updateRelay));
  }
  scope.addCleanup(() => currentOptions && applyOptions(null));
  updateRelay();
}
