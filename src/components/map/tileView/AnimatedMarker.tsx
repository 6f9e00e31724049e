import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { convertToWorldPoint } from '../../../models/viewport';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { Touchable } from '../../common/Touchable';
import type { MapMarker } from '../markers';
import { getTranslation, type Pose } from './pose';

interface AnimatedMarkerProps {
  marker: MapMarker;
  pose: SharedValue<Pose>;
}

export function AnimatedMarker({ marker, pose }: AnimatedMarkerProps) {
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
