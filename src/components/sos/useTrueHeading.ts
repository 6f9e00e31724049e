/// <reference path="./magvar.d.ts" />
import { useFocusEffect } from '@react-navigation/native';
import { magvar } from 'magvar';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Coordinates } from '../../models/location';
import { useCoreServices } from '../../stores/appStore';

/** Degrees clockwise from true north, or null without a compass reading. */
export function useTrueHeading({ lat, lon }: Coordinates): number | null {
  const { device, system } = useCoreServices();
  const isForeground = useStore(system.store, state => state.isForeground);
  const [magneticHeading, setMagneticHeading] = useState<number | null>(null);
  const declination = useMemo(() => magvar(lat, lon), [lat, lon]);
  useFocusEffect(
    useCallback(
      () =>
        isForeground
          ? device.compass.subscribeToHeading(setMagneticHeading)
          : undefined,
      [device, isForeground],
    ),
  );
  return magneticHeading === null ? null : magneticHeading + declination;
}
