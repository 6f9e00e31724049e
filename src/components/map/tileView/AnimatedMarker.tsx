import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { convertToWorldPoint } from '../../../models/viewport';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { Touchable } from '../../common/Touchable';
import type { MapMarker } from '../markers';
import { getTranslation, type Pose } from './pose';

interface AnimatedMarkerProps {
  marker: MapMarker;
  pose: SharedValue<Pose>;
}

function MarkerView({ marker, pose }: AnimatedMarkerProps) {
  const { label, symbol, onPress } = marker;
  const { x: worldX, y: worldY } = convertToWorldPoint(marker.position);
  const transformStyle = useAnimatedStyle(() => ({
    transform: getTranslation(pose.get(), worldX, worldY),
  }));
  return (
    <Animated.View style={[styles.marker, transformStyle]}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={styles.content}>
          {symbol}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label} style={styles.content}>
          {symbol}
        </View>
      )}
    </Animated.View>
  );
}

function areMarkersEqual(previous: MapMarker, next: MapMarker): boolean {
  return (
    previous.label === next.label &&
    previous.onPress === next.onPress &&
    isEqual(previous.position, next.position) &&
    isEqual(previous.symbol.props, next.symbol.props)
  );
}

const MemoizedMarkerView = memo(
  MarkerView,
  (previous, next) =>
    previous.pose === next.pose &&
    areMarkersEqual(previous.marker, next.marker),
);

/** Each step of a pan lists new marker objects, of which only the changed ones render. */
export function AnimatedMarker({ marker, pose }: AnimatedMarkerProps) {
  const handlePress = useLatestCallback(() => marker.onPress?.());
  const onPress = marker.onPress && handlePress;
  return <MemoizedMarkerView marker={{ ...marker, onPress }} pose={pose} />;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
  },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
