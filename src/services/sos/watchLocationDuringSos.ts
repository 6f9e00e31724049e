import type { Unsubscribe } from '../../device/subscription';
import type { Dependencies } from '../app/services';

/**
 * A locked iPhone delivers fixes, and runs timers, only while a watch that began in the foreground
 * continues. Android needs no watch, because its foreground service allows single requests.
 */
export function watchLocationDuringSos({
  device,
  scope,
  permissions,
  location,
  sos,
}: Dependencies<
  'device' | 'scope' | 'permissions' | 'location' | 'sos'
>): void {
  if (device.system.platform !== 'ios') {
    return;
  }
  let stopWatch: Unsubscribe | null = null;
  const updateWatch = () => {
    const { outgoing } = sos.store.getState();
    // Bluetooth can return while the phone is locked, when a new watch could not begin.
    const needsWatch =
      outgoing?.phase === 'broadcasting' ||
      (outgoing?.phase === 'queued' && outgoing.shouldKeepSending);
    if (needsWatch && permissions.isGranted('location')) {
      stopWatch ??= location.watchLocationInBackground();
    } else {
      stopWatch?.();
      stopWatch = null;
    }
  };
  for (const { store } of [permissions, sos]) {
    // Deferred, because a first fix changes the SOS and would re-enter `updateWatch`.
    scope.addCleanup(store.subscribe(() => scope.setTimer(updateWatch, 0)));
  }
  scope.addCleanup(() => stopWatch?.());
}
