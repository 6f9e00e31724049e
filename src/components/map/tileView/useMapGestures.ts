import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { MAX_VIEW_ZOOM, type Point, type Size } from '../../../models/viewport';
import { translatePose, type Pose } from './pose';

const MOMENTUM_DURATION_MS = 500;
// A cubic ease-out starts at three times its mean speed, which must match the finger's.
const MOMENTUM_SECONDS = MOMENTUM_DURATION_MS / 1000 / 3;
const TAP_SLOP_PIXELS = 12;

interface MapGestureOptions {
  pose: SharedValue<Pose>;
  isGestureDriven: SharedValue<boolean>;
  size: Size;
  minZoom: number;
  /** A worklet. */
  onMoveEnd(): void;
}

/** Pan with momentum, pinch and double tap, all on the UI thread. */
export function useMapGestures({
  pose,
  isGestureDriven,
  size,
  minZoom,
  onMoveEnd,
}: MapGestureOptions) {
  /** Keeps the map position under `focus` fixed on the screen. */
  const getZoomedPose = (zoomChange: number, focus: Point): Pose => {
    'worklet';
    const offsetX = focus.x - size.width / 2;
    const offsetY = focus.y - size.height / 2;
    const focusPose = translatePose(pose.get(), -offsetX, -offsetY);
    const zoom = clamp(focusPose.zoom + zoomChange, minZoom, MAX_VIEW_ZOOM);
    return translatePose(
      { x: focusPose.x, y: focusPose.y, zoom },
      offsetX,
      offsetY,
    );
  };
  const setPose = (nextPose: Pose) => {
    'worklet';
    isGestureDriven.set(true);
    pose.set(nextPose);
  };
  const animatePose = (targetPose: Pose) => {
    'worklet';
    const timing = {
      duration: MOMENTUM_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    };
    setPose(
      withTiming(targetPose, timing, isFinished => {
        if (isFinished) {
          onMoveEnd();
        }
      }),
    );
  };

  const pan = usePanGesture({
    averageTouches: true,
    enableTrackpadTwoFingerGesture: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      setPose(translatePose(pose.get(), changeX, changeY));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      animatePose(
        translatePose(
          pose.get(),
          velocityX * MOMENTUM_SECONDS,
          velocityY * MOMENTUM_SECONDS,
        ),
      );
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      setPose(getZoomedPose(Math.log2(scaleChange), { x: focalX, y: focalY }));
    },
    onDeactivate: onMoveEnd,
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_SLOP_PIXELS,
    onActivate: event => {
      'worklet';
      animatePose(getZoomedPose(1, event));
    },
  });
  return useSimultaneousGestures(pan, pinch, doubleTap);
}
