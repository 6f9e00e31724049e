import type { Unsubscribe } from '../device/subscription';

type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe;

/** Holds one subscription to the source for as long as there is a listener. */
export function shareSubscription<Value>(
  subscribeToSource: Subscribe<Value>,
): Subscribe<Value> {
  const listeners = new Set<(value: Value) => void>();
  let unsubscribeFromSource: Unsubscribe | null = null;
  const emitValue = (value: Value) =>
    listeners.forEach(listener => listener(value));

  return listener => {
    listeners.add(listener);
    unsubscribeFromSource ??= subscribeToSource(emitValue);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        unsubscribeFromSource?.();
        unsubscribeFromSource = null;
      }
    };
  };
}
