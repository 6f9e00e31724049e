import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ScreenRectangle, Size } from '../../models/viewport';
import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../../theme';

const HANDLE_RADIUS = MIN_TOUCH_SIZE / 2;
const CORNERS = [
  { xEdge: 'left', yEdge: 'top' },
  { xEdge: 'right', yEdge: 'top' },
  { xEdge: 'left', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'bottom' },
] as const;

interface SelectionBoxProps {
  initialRectangle: ScreenRectangle;
  size: Size;
  /** Called when a drag ends. */
  onChange(rectangle: ScreenRectangle): void;
}

interface CornerHandleProps extends Pick<
  SelectionBoxProps,
  'size' | 'onChange'
> {
  corner: (typeof CORNERS)[number];
  rectangle: SharedValue<ScreenRectangle>;
}

function CornerHandle({
  corner,
  rectangle,
  size,
  onChange,
}: CornerHandleProps) {
  const styles = useStyles();
  const { xEdge, yEdge } = corner;
  const maxX = size.width / 2 - HANDLE_RADIUS;
  const maxY = size.height / 2 - HANDLE_RADIUS;
  const drag = usePanGesture({
    minDistance: 0,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { left, top, right, bottom } = rectangle.get();
      rectangle.set({
        left:
          xEdge === 'left'
            ? clamp(left + changeX, -maxX, right - MIN_TOUCH_SIZE)
            : left,
        right:
          xEdge === 'right'
            ? clamp(right + changeX, left + MIN_TOUCH_SIZE, maxX)
            : right,
        top:
          yEdge === 'top'
            ? clamp(top + changeY, -maxY, bottom - MIN_TOUCH_SIZE)
            : top,
        bottom:
          yEdge === 'bottom'
            ? clamp(bottom + changeY, top + MIN_TOUCH_SIZE, maxY)
            : bottom,
      });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onChange, rectangle.get());
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: rectangle.get()[xEdge] },
      { translateY: rectangle.get()[yEdge] },
    ],
  }));
  return (
    <Animated.View style={[styles.corner, positionStyle]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.touchArea}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

/** A box over the map with draggable corners. Screen readers resize the area with the zoom buttons. */
export function SelectionBox({
  initialRectangle,
  ...handleProps
}: SelectionBoxProps) {
  const styles = useStyles();
  const rectangle = useSharedValue(initialRectangle);
  const frameStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = rectangle.get();
    return {
      width: right - left,
      height: bottom - top,
      transform: [{ translateX: left }, { translateY: top }],
    };
  });
  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View style={[styles.frame, frameStyle]} />
      {CORNERS.map(corner => (
        <CornerHandle
          key={corner.xEdge + corner.yEdge}
          corner={corner}
          rectangle={rectangle}
          {...handleProps}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  frame: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: `${colors.brand}1A`,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    margin: -HANDLE_RADIUS,
  },
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.brand,
    backgroundColor: colors.white,
  },
}));
