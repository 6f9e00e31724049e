import { useEffect, useRef } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { t } from '../../i18n';
import { useCoreServices } from '../../stores/appStore';
import { useSosStore } from '../../stores/sosStore';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { useConfirmation } from '../common/useConfirmation';
import { SosDisc } from './SosDisc';

// A shaking hand must not end the hold.
const MAX_FINGER_TRAVEL = 120;
const TOUCH_PRESS_WINDOW_MS = 500;
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'sendSos', label: t('sos.hold.sendNow') },
];

/** Above the disc, where the hand does not cover it. The countdown overlays it, so nothing moves. */
function HoldInstruction({ secondsLeft }: { secondsLeft: number | null }) {
  return (
    <View style={styles.instruction}>
      <AppText
        color="mutedText"
        align="center"
        style={secondsLeft !== null && styles.hidden}
      >
        {t('sos.hold.instruction')}
      </AppText>
      {secondsLeft !== null && (
        <View style={[StyleSheet.absoluteFill, styles.countdown]}>
          <AppText variant="section" tone="danger" maxFontSizeMultiplier={1.5}>
            {t('sos.hold.keepHolding')}
          </AppText>
          <AppText variant="title" tone="danger" maxFontSizeMultiplier={1.5}>
            {secondsLeft}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Needs neither storage nor a navigator. */
export function SosHoldButton() {
  const { device, sos } = useCoreServices();
  const secondsLeft = useSosStore(state => state.holdSecondsLeft);
  const touchEndTime = useRef(-Infinity);
  const { dialog, requestConfirmation } = useConfirmation({
    icon: 'sos',
    title: t('sos.hold.confirmTitle'),
    message: t('sos.hold.confirmMessage'),
    confirmLabel: t('sos.hold.sendNow'),
    onConfirm: () => sos.sendSos(),
  });
  const handleTouchStart = () => {
    touchEndTime.current = Infinity;
    sos.beginHold();
  };
  const handleTouchEnd = () => {
    touchEndTime.current = device.clock.getMonotonicTime();
    sos.endHold();
  };
  // Activating at once takes the touch from the enclosing scroll view.
  const holdGesture = useLongPressGesture({
    disableReanimated: true,
    minDuration: 0,
    maxDistance: MAX_FINGER_TRAVEL,
    shouldCancelWhenOutside: false,
    onBegin: handleTouchStart,
    onFinalize: handleTouchEnd,
  });
  useEffect(() => () => sos.endHold(), [sos]);

  // A keyboard or switch cannot hold, so its press asks for confirmation instead.
  const handlePress = () => {
    const timeSinceTouch =
      device.clock.getMonotonicTime() - touchEndTime.current;
    if (timeSinceTouch > TOUCH_PRESS_WINDOW_MS) {
      requestConfirmation();
    }
  };
  const handleAccessibilityAction = ({
    nativeEvent,
  }: AccessibilityActionEvent) =>
    nativeEvent.actionName === 'sendSos'
      ? sos.sendSos()
      : requestConfirmation();

  return (
    <View style={styles.container}>
      <HoldInstruction secondsLeft={secondsLeft} />
      <GestureDetector gesture={holdGesture}>
        <Touchable
          label={t('sos.hold.label')}
          accessibilityHint={t('sos.hold.hint')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onAccessibilityTap={requestConfirmation}
          onPress={handlePress}
          style={styles.button}
        >
          <SosDisc isHeld={secondsLeft !== null} />
        </Touchable>
      </GestureDetector>
      {dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs },
  instruction: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: TYPOGRAPHY.title.lineHeight,
  },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  hidden: { opacity: 0 },
  button: { borderRadius: RADIUS.pill },
});
