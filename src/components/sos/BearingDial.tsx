import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { t } from '../../i18n';
import { useTheme } from '../../theme';
import { AppText } from '../common/AppText';

const SIZE = 148;
const TICK_ANGLES = [45, 90, 135, 180, 225, 270, 315];

interface BearingDialProps {
  bearingDegrees: number;
  /** The direction that the top of the phone faces. */
  headingDegrees: number;
}

/** Decorative: the text beside it gives the direction. */
export function BearingDial({
  bearingDegrees,
  headingDegrees,
}: BearingDialProps) {
  const { colors, tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.dial,
        { transform: [{ rotate: `${-headingDegrees}deg` }] },
      ]}
    >
      <Svg width={SIZE} height={SIZE} viewBox="-50 -50 100 100">
        <Circle r={49} fill={colors.page} stroke={colors.controlBorder} />
        {TICK_ANGLES.map(angle => (
          <Line
            key={angle}
            y1={-45}
            y2={-40}
            stroke={colors.controlBorder}
            strokeWidth={1.5}
            transform={`rotate(${angle})`}
          />
        ))}
        <G transform={`rotate(${bearingDegrees})`}>
          <Path d="M0 -32 L19 24 L0 13 L-19 24 Z" fill={tones.danger.accent} />
        </G>
      </Svg>
      <AppText variant="label" allowFontScaling={false} style={styles.north}>
        {t('sos.incoming.north')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    alignSelf: 'center',
  },
  north: { position: 'absolute', top: 3 },
});
