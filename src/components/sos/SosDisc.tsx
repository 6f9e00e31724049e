import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { t } from '../../i18n';
import { HOLD_SECONDS } from '../../models/sos';
import { createStyles, RADIUS, RAISED_SHADOW, useTheme } from '../../theme';
import { AppText } from '../common/AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const MAX_DIAMETER = 240;
const RING_WIDTH = 6;
const RING_GAP = 2;

/** The red disc, with a ring that fills during the hold. */
export function SosDisc({ isHeld }: { isHeld: boolean }) {
  const styles = useStyles();
  const { danger } = useTheme().tones;
  const size = Math.min(MAX_DIAMETER, useWindowDimensions().width / 2);
  const discDiameter = size - 2 * (RING_GAP + RING_WIDTH);
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - RING_WIDTH) / 2,
    strokeWidth: RING_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * ring.r;
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.value),
  }));

  useEffect(() => {
    // The ring conveys the remaining time, so it also runs with reduced motion.
    progress.value = isHeld
      ? withTiming(1, {
          duration: HOLD_SECONDS * 1000,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        })
      : 0;
  }, [isHeld, progress]);

  return (
    <View style={[styles.center, { width: size, height: size }]}>
      <View
        style={[
          styles.center,
          styles.disc,
          { width: discDiameter, height: discDiameter },
          isHeld && styles.heldDisc,
        ]}
      >
        <AppText
          color="white"
          allowFontScaling={false}
          selectable={false}
          style={styles.label}
        >
          {t('sos.name')}
        </AppText>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={danger.border} />
          <AnimatedCircle
            {...ring}
            stroke={danger.text}
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  center: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    borderRadius: RADIUS.pill,
    backgroundColor: colors.sos,
    boxShadow: RAISED_SHADOW,
  },
  heldDisc: { transform: [{ scale: 0.96 }] },
  label: { fontSize: 48, lineHeight: 56, fontWeight: '700', letterSpacing: 2 },
  ring: { transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
}));
