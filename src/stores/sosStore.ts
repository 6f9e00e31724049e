import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isIncomingSosActive, type IncomingSos } from '../models/sos';
import type { BluetoothStatus } from '../services/bluetooth/BluetoothService';
import type { MeshState } from '../services/mesh/MeshService';
import type { SosState } from '../services/sos/SosService';
import { useCoreServices } from './appStore';

export function useSosStore<Value>(
  selector: (state: SosState) => Value,
): Value {
  return useStore(useCoreServices().sos.store, selector);
}

export function useMeshStore<Value>(
  selector: (state: MeshState) => Value,
): Value {
  return useStore(useCoreServices().mesh.store, selector);
}

export function useBluetoothStatus(): BluetoothStatus {
  return useStore(useCoreServices().bluetooth.store, state => state.status);
}

export function useIncomingSos(): IncomingSos[] {
  return useStore(useCoreServices().incomingSos.store, state => state.messages);
}

export function useActiveIncomingSos(): IncomingSos[] {
  return useStore(
    useCoreServices().incomingSos.store,
    useShallow(state => state.messages.filter(isIncomingSosActive)),
  );
}
