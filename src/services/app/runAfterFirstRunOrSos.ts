import { once } from 'es-toolkit';
import type { Dependencies } from './services';

/** Calls `callback` once: when first run finishes or an SOS is sent, whichever comes first. */
export function runAfterFirstRunOrSos(
  { scope, settings, sos }: Dependencies<'scope' | 'settings' | 'sos'>,
  callback: () => void,
): void {
  const runCallbackOnce = once(callback);
  const checkCondition = () => {
    if (
      settings.store.getState().isOnboarded ||
      sos.store.getState().outgoing
    ) {
      runCallbackOnce();
    }
  };
  scope.addCleanup(settings.store.subscribe(checkCondition));
  scope.addCleanup(sos.store.subscribe(checkCondition));
}
