import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADIUS, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { useTintStyle } from './useTintStyle';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

/** Decorative, so it gives its space to large text. */
export function IconTile({
  icon,
  tone = 'info',
  size = 38,
  shape = 'square',
}: IconTileProps) {
  const tintStyle = useTintStyle(tone);
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return null;
  }
  return (
    <View
      style={[
        styles.base,
        styles[shape],
        tintStyle,
        { width: size, height: size },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: RADIUS.control },
  circle: { borderRadius: RADIUS.pill },
});
