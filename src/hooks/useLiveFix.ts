import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { LocationFix } from '../models/location';
import { useCoreServices } from '../stores/appStore';
import { useLocationStore } from '../stores/locationStore';

/** Runs the GPS while the screen is focused. */
export function useLiveFix(): LocationFix | null {
  const { location } = useCoreServices();
  useFocusEffect(useCallback(() => location.watchLocation(), [location]));
  return useLocationStore(state => state.fix);
}
