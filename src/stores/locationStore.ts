import { useStore } from 'zustand';
import {
  getEmergencyNumber,
  type EmergencyNumber,
} from '../models/emergencyNumber';
import type { LocationState } from '../services/location/LocationService';
import { useCoreServices } from './appStore';

export function useLocationStore<Value>(
  selector: (state: LocationState) => Value,
): Value {
  return useStore(useCoreServices().location.store, selector);
}

export function useEmergencyNumber(): EmergencyNumber {
  const { device } = useCoreServices();
  const country = useLocationStore(state => state.country);
  return getEmergencyNumber(country?.code ?? device.system.getRegionCode());
}
