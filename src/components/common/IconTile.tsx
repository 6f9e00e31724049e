import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { useTintStyle } from './useTintStyle';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({
  icon,
  tone = 'info',
  size = 38,
  shape = 'square',
}: IconTileProps) {
  return (
    <View
      style={[
        styles.base,
        styles[shape],
        useTintStyle(tone),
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
