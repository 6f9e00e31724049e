import type { Dependencies } from '../app/services';

/** Resolves after `delayMs` if online, as soon as connectivity returns, or when `signal` aborts. */
export function waitBeforeRetry(
  { network, scope }: Dependencies<'network' | 'scope'>,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const stopWaiting = () => {
      cancelTimer();
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    };
    const cancelTimer = scope.setTimer(() => {
      if (network.isOnline) {
        stopWaiting();
      }
    }, delayMs);
    const unsubscribe = network.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) {
        stopWaiting();
      }
    });
    signal.addEventListener('abort', stopWaiting);
  });
}
