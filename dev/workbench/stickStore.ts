import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { systemClock } from '../../src/device/clock';
import { subscribeToValue } from '../../src/utils/subscribeToValue';
import { bootBangle, type RunningBangle } from '../standIns/bangle/bootBangle';
import { createSimulatedBangle } from '../standIns/bangle/simulatedBangle';
import { offsetPosition } from '../standIns/offsetPosition';
import { getPhone, radioMedium } from './workbenchStore';

const BANGLE_STORAGE_KEY = 'bangle';

interface WorkbenchStickState {
  isPresent: boolean;
  /** West of phone A, which the stick follows. */
  distanceMeters: number;
}

export const useWorkbenchStick = create<WorkbenchStickState>()(
  persist(
    (): WorkbenchStickState => ({ isPresent: false, distanceMeters: 0 }),
    { name: 'stick' },
  ),
);

export const bangle = createSimulatedBangle(
  JSON.parse(localStorage.getItem(BANGLE_STORAGE_KEY) ?? '{}'),
);

const firmwareResponse = await fetch('/services/stick/holdfast.js');
const firmware = await firmwareResponse.text();
let runningBangle: RunningBangle | null = null;

export function getStickInputs() {
  return runningBangle?.inputs;
}

/** Leaves the stick off while it is removed or its battery is flat. */
export function rebootStick(): void {
  runningBangle?.powerOff();
  runningBangle = null;
  if (
    useWorkbenchStick.getState().isPresent &&
    bangle.getState().batteryPercent > 0
  ) {
    runningBangle = bootBangle({
      firmware,
      bangle,
      radioMedium,
      clock: systemClock,
      getPosition: () =>
        offsetPosition(getPhone('A').getState().position, {
          eastMeters: -useWorkbenchStick.getState().distanceMeters,
        }),
    });
  }
}

export function setStickBattery(batteryPercent: number): void {
  const wasFlat = bangle.getState().batteryPercent === 0;
  bangle.setState({ batteryPercent });
  if (wasFlat || batteryPercent === 0) {
    // The watch's clock restarts at 1970 after a power loss.
    bangle.setState({ clockOffsetMs: -systemClock.getTime() });
    rebootStick();
  }
}

bangle.subscribe(state =>
  localStorage.setItem(BANGLE_STORAGE_KEY, JSON.stringify(state)),
);
subscribeToValue(useWorkbenchStick, state => state.isPresent, rebootStick);
