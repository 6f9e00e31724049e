import type { Application } from '../../src/services/app/Application';
import type { SimulatedPhone } from '../standIns/simulatedPhone';

function throwTestError(): never {
  throw new RangeError('Test crash');
}

/** Makes state that Home reads while rendering throw for as long as `isHomeCrashing` is set. */
function crashHomeScreen(
  phone: SimulatedPhone,
  application: Application,
): void {
  const store = application.store.getState().services?.resources.store;
  store?.setState(({ resourceCounts }) => ({
    resourceCounts: new Proxy(resourceCounts, {
      ownKeys: target =>
        phone.getState().isHomeCrashing
          ? throwTestError()
          : Reflect.ownKeys(target),
    }),
  }));
}

/** Lets the workbench crash the app from outside, since src/ has no test trigger. */
export function enableTestCrashes(
  phone: SimulatedPhone,
  application: Application,
): void {
  phone.subscribe((state, previousState) => {
    if (state.uncaughtErrorCount > previousState.uncaughtErrorCount) {
      setTimeout(throwTestError);
    }
    if (state.isHomeCrashing && !previousState.isHomeCrashing) {
      crashHomeScreen(phone, application);
    }
  });
}
