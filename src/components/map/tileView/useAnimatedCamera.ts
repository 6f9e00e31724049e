import { useCallback, useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapViewProps } from '../../../device/mapView';
import {
  convertToCoordinates,
  convertToWorldPoint,
  getWorldScale,
  type Camera,
} from '../../../models/viewport';
import type { Pose } from './pose';
import { useMapGestures } from './useMapGestures';

/** React hears of a gesture only after it has moved this far, or has ended. */
export const REPORT_DISTANCE_PIXELS = 96;
const REPORT_ZOOM_STEP = 0.25;
const MAX_ANIMATED_DISTANCE_PIXELS = 800;

function convertToPose({ center, zoom }: Camera): Pose {
  return { ...convertToWorldPoint(center), zoom };
}

function getScreenDistance(from: Pose, to: Pose): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y) * getWorldScale(from.zoom);
}

/** `pose` changes every frame on the UI thread; `renderedCamera` follows it in coarse steps. */
export function useAnimatedCamera({ camera, size, minZoom }: MapViewProps) {
  const pose = useSharedValue(convertToPose(camera));
  const reportedPose = useSharedValue(convertToPose(camera));
  const isGestureDriven = useSharedValue(false);
  const [renderedCamera, setRenderedCamera] = useState(camera);

  const renderPose = useCallback(
    (nextPose: Pose) =>
      setRenderedCamera({
        center: convertToCoordinates(nextPose),
        zoom: nextPose.zoom,
      }),
    [],
  );
  const reportPose = useCallback(() => {
    'worklet';
    reportedPose.set(pose.get());
    scheduleOnRN(renderPose, pose.get());
  }, [pose, reportedPose, renderPose]);

  useAnimatedReaction(
    () => pose.get(),
    currentPose => {
      const previousPose = reportedPose.get();
      const hasMoved =
        getScreenDistance(previousPose, currentPose) > REPORT_DISTANCE_PIXELS ||
        Math.abs(currentPose.zoom - previousPose.zoom) > REPORT_ZOOM_STEP;
      if (isGestureDriven.get() && hasMoved) {
        reportPose();
      }
    },
  );

  useEffect(() => {
    const targetPose = convertToPose(camera);
    const isNear =
      getScreenDistance(pose.get(), targetPose) < MAX_ANIMATED_DISTANCE_PIXELS;
    isGestureDriven.set(false);
    reportedPose.set(targetPose);
    pose.set(isNear ? withTiming(targetPose) : targetPose);
    setRenderedCamera(camera);
  }, [camera, pose, reportedPose, isGestureDriven]);

  const gesture = useMapGestures({
    pose,
    isGestureDriven,
    size,
    minZoom,
    onMoveEnd: reportPose,
  });
  return { pose, renderedCamera, gesture };
}
