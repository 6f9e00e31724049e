import { useStore } from 'zustand';
import type { Advertisement } from '../device/radio';
import type { PairingState } from '../services/stick/StickPairingService';
import type { StickState } from '../services/stick/StickService';
import { useCoreServices, useServices } from './appStore';
import { useBluetoothStatus } from './sosStore';

export function useStickState(): StickState {
  return useStore(useCoreServices().stick.store);
}

export function useStickCandidates(): Advertisement[] {
  return useStore(
    useCoreServices().stick.scanner.store,
    state => state.candidates,
  );
}

export function usePairingState(): PairingState {
  return useStore(useServices().stickPairing.store);
}

/** Why a paired stick cannot reach this phone, or null. */
export function useStickProblem() {
  const { stick, connection } = useStickState();
  const bluetoothStatus = useBluetoothStatus();
  if (!stick || connection === 'connected' || connection === 'connecting') {
    return null;
  }
  return bluetoothStatus === 'on' ? connection : 'bluetoothOff';
}
