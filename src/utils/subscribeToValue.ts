import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../device/subscription';

/** Calls `listener` with the selected value now, and again whenever it changes. */
export function subscribeToValue<State, Value>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  selectValue: (state: State) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  const unsubscribe = store.subscribe(state => {
    const value = selectValue(state);
    if (value !== currentValue) {
      currentValue = value;
      listener(value);
    }
  });
  listener(currentValue);
  return unsubscribe;
}
