import { flushSync } from 'react-dom';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { systemClock } from '../../src/device/clock';
import { offsetPosition } from '../standIns/offsetPosition';
import { RadioMedium } from '../standIns/RadioMedium';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../standIns/simulatedPhone';

export const PHONE_IDS = ['A', 'B', 'C', 'D', 'E'];
// In range of the previous phone only, so that a third phone needs a relay.
const NEW_PHONE_OFFSET_METERS = 40;

export const radioMedium = new RadioMedium(systemClock);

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

export function selectPhone(selectedPhoneId: string): void {
  useWorkbenchStore.setState({ selectedPhoneId });
}

/** Places the next phone east of the last one. */
export function addPhone(): void {
  const { phoneIds } = useWorkbenchStore.getState();
  const phoneId = PHONE_IDS[phoneIds.length]!;
  const { position } = getPhone(phoneIds.at(-1)!).getState();
  getPhone(phoneId).setState({
    position: offsetPosition(position, { eastMeters: NEW_PHONE_OFFSET_METERS }),
  });
  useWorkbenchStore.setState({ phoneIds: [...phoneIds, phoneId] });
}

/** The phone keeps its storage for the next time that it is added. */
export function removeLastPhone(): void {
  useWorkbenchStore.setState(({ phoneIds, selectedPhoneId }) => ({
    phoneIds: phoneIds.slice(0, -1),
    selectedPhoneId:
      selectedPhoneId === phoneIds.at(-1) ? 'A' : selectedPhoneId,
  }));
}
