import type { ViewStyle } from 'react-native';
import { useTheme, type Tone } from '../../theme';

export function useTintStyle(tone: Tone): ViewStyle {
  const { tint, border } = useTheme().tones[tone];
  return { backgroundColor: tint, borderColor: border, borderWidth: 1 };
}
