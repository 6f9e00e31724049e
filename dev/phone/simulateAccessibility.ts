import type { ReactNode } from 'react';
import {
  AccessibilityInfo,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import {
  recordActivity,
  type SimulatedPhone,
} from '../standIns/simulatedPhone';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** Applies `fontScale` as a phone does, honoring `allowFontScaling` and `maxFontSizeMultiplier`. */
function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}

/** react-native-web has no system text size and discards announcements. Call before the first render. */
export function simulateAccessibility(phone: SimulatedPhone): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = message =>
    recordActivity(phone, 'Announced', message);
  const { fontScale } = phone.getState();
  if (fontScale !== 1) {
    simulateFontScale(fontScale);
  }
}
