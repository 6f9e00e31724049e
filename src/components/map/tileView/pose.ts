import { clamp } from 'react-native-reanimated';
import { getWorldScale, WORLD_SIZE } from '../../../models/viewport';

/** The view's center in world points, and its zoom. */
export type Pose = { x: number; y: number; zoom: number };

export function translatePose(
  { x, y, zoom }: Pose,
  pixelsX: number,
  pixelsY: number,
): Pose {
  'worklet';
  const scale = getWorldScale(zoom);
  return {
    x: clamp(x - pixelsX / scale, 0, WORLD_SIZE),
    y: clamp(y - pixelsY / scale, 0, WORLD_SIZE),
    zoom,
  };
}

/** The transform from the center of the view to a world point. */
export function getTranslation(pose: Pose, worldX: number, worldY: number) {
  'worklet';
  const scale = getWorldScale(pose.zoom);
  return [
    { translateX: (worldX - pose.x) * scale },
    { translateY: (worldY - pose.y) * scale },
  ] as const;
}
