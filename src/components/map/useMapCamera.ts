import { useEffect, useState } from 'react';
import { getDistanceMeters } from '../../models/geometry';
import type { Coordinates } from '../../models/location';
import { getBoundsCenter } from '../../models/mapRegion';
import type { Camera, Viewport } from '../../models/viewport';
import { useLocationStore } from '../../stores/locationStore';
import { useRegionStore } from '../../stores/mapStore';

const WORLD_CENTER = { lat: 30, lon: 0 };
const UNMOVED_TOLERANCE_METERS = 20;

export interface MapCamera {
  camera: Camera;
  /** Null until the view has been measured. */
  viewport: Viewport | null;
  minZoom: number;
  moveCamera(camera: Camera): void;
  setViewport(viewport: Viewport): void;
}

interface MapCameraOptions {
  center?: Coordinates;
  zoom: number;
  minZoom: number;
}

/** Starts at `center`, else the user's position, else the newest region. */
export function useMapCamera({
  center,
  zoom,
  minZoom,
}: MapCameraOptions): MapCamera {
  const fix = useLocationStore(state => state.fix);
  const regionBounds = useRegionStore(state => state.regions.at(-1)?.bbox);
  const [initialCamera] = useState(() => {
    const start =
      center ?? fix ?? (regionBounds && getBoundsCenter(regionBounds));
    return start
      ? { center: start, zoom }
      : { center: WORLD_CENTER, zoom: minZoom };
  });
  const [camera, moveCamera] = useState(initialCamera);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isAwaitingFix, setIsAwaitingFix] = useState(!center && !fix);
  const hasMoved =
    getDistanceMeters(initialCamera.center, (viewport ?? camera).center) >
    UNMOVED_TOLERANCE_METERS;

  // A late first fix recenters the map, unless the user has moved it.
  useEffect(() => {
    if (isAwaitingFix && fix) {
      setIsAwaitingFix(false);
      if (!hasMoved) {
        moveCamera({ center: fix, zoom });
      }
    }
  }, [isAwaitingFix, fix, hasMoved, zoom]);

  return { camera, viewport, minZoom, moveCamera, setViewport };
}
