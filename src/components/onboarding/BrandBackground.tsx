import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

/** Fills its parent. White text is readable below the top quarter. */
export function BrandBackground() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <LinearGradient id="brand" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.brandLight} />
          <Stop offset="0.25" stopColor={colors.brand} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#brand)" />
    </Svg>
  );
}
