import type { SimulatedPhone } from '../standIns/simulatedPhone';

/** Returns this frame's phone, whose state the workbench page owns so that it survives a restart. */
export function connectToWorkbench(phoneId: string): SimulatedPhone {
  const phone = window.parent.workbench.getPhone(phoneId);
  return {
    ...phone,
    subscribe(listener) {
      const unsubscribe = phone.subscribe(listener);
      window.addEventListener('pagehide', unsubscribe);
      return unsubscribe;
    },
  };
}
