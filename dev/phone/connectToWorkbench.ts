import type { RadioMediumAccess } from '../standIns/radio';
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

/** Returns the medium that all frames share. This frame's nodes leave it when the frame closes. */
export function connectToRadioMedium(): RadioMediumAccess {
  return {
    attachNode(options) {
      const node = window.parent.workbench.radioMedium.attachNode(options);
      window.addEventListener('pagehide', () => node.detach());
      return node;
    },
  };
}
