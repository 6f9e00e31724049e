import { flushSync } from 'react-dom';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../standIns/simulatedPhone';

interface WorkbenchState {
  phoneIds: string[];
  selectedPhoneId: string;
  closedPhoneIds: string[];
}

export const useWorkbenchStore = create<WorkbenchState>()(
  persist(
    (): WorkbenchState => ({
      phoneIds: ['A'],
      selectedPhoneId: 'A',
      closedPhoneIds: [],
    }),
    { name: 'workbench' },
  ),
);

const phones = new Map<string, SimulatedPhone>();

function restorePhone(phoneId: string): SimulatedPhone {
  const storageKey = `phone-${phoneId}`;
  const phone = createSimulatedPhone(
    JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
  );
  phone.subscribe(state =>
    localStorage.setItem(
      storageKey,
      JSON.stringify({ ...state, activity: [] }),
    ),
  );
  return phone;
}

export function getPhone(phoneId: string): SimulatedPhone {
  const phone = phones.get(phoneId) ?? restorePhone(phoneId);
  phones.set(phoneId, phone);
  return phone;
}

/** Closing removes the app's frame, which kills it as the operating system would. */
export function setAppRunning(phoneId: string, isRunning: boolean): void {
  const otherIds = useWorkbenchStore
    .getState()
    .closedPhoneIds.filter(id => id !== phoneId);
  flushSync(() =>
    useWorkbenchStore.setState({
      closedPhoneIds: isRunning ? otherIds : [...otherIds, phoneId],
    }),
  );
}

export function restartApp(phoneId: string): void {
  setAppRunning(phoneId, false);
  setAppRunning(phoneId, true);
}
