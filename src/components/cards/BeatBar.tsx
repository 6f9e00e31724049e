import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { t } from '../../i18n';
import { BEATS_PER_MINUTE, COMPRESSIONS_PER_CYCLE } from '../../models/card';
import { useCoreServices } from '../../stores/appStore';
import { useBeatIndex } from '../../stores/cardStore';
import { CONTROL_HEIGHT, createStyles, RADIUS } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ToolStatus } from './ToolStatus';

const PULSE_SCALE = 1.25;
const PULSE_DURATION_MS = 350;

function formatBeatDuration(beatIndex: number): string {
  const seconds = Math.floor((beatIndex * 60) / BEATS_PER_MINUTE);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function BeatCounter({ beatIndex }: { beatIndex: number }) {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(PULSE_SCALE, { duration: 0 }),
        withTiming(1, { duration: PULSE_DURATION_MS }),
      ),
    );
  }, [beatIndex, scale]);
  const number = (beatIndex % COMPRESSIONS_PER_CYCLE) + 1;
  return (
    <Animated.View
      accessible
      role="timer"
      aria-label={t('cards.beat.count', {
        number,
        total: COMPRESSIONS_PER_CYCLE,
      })}
      style={[styles.counter, pulseStyle]}
    >
      <AppText variant="pageHeading" color="white" maxFontSizeMultiplier={1.2}>
        {number}
      </AppText>
    </Animated.View>
  );
}

/** A running beat shows on every card; `canStart` adds the button that starts it. */
export function BeatBar({ canStart }: { canStart: boolean }) {
  const { metronome } = useCoreServices();
  const beatIndex = useBeatIndex();
  if (beatIndex === null) {
    return canStart ? (
      <Button
        variant="dangerSecondary"
        icon="favorite"
        label={t('cards.beat.start')}
        detail={t('cards.beat.rate', { rate: BEATS_PER_MINUTE })}
        onPress={() => metronome.startBeat()}
      />
    ) : null;
  }
  return (
    <ToolStatus
      indicator={<BeatCounter beatIndex={beatIndex} />}
      title={t('cards.beat.instruction')}
      detail={t('cards.beat.status', {
        rate: BEATS_PER_MINUTE,
        duration: formatBeatDuration(beatIndex),
      })}
      action={
        <IconButton
          icon="stop"
          label={t('cards.beat.stop')}
          onPress={() => metronome.stopBeat()}
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  counter: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.sos,
  },
}));
