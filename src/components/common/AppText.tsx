import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  MAX_FONT_SIZE,
  TYPOGRAPHY,
  useTheme,
  type Colors,
  type TextVariant,
  type Tone,
} from '../../theme';

export interface ColorProps {
  color?: keyof Colors;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

interface AppTextProps extends TextProps, ColorProps {
  variant?: TextVariant;
  align?: TextStyle['textAlign'];
}

export function useForegroundColor({
  color = 'text',
  tone,
}: ColorProps): string {
  const { colors, tones } = useTheme();
  return tone ? tones[tone].text : colors[color];
}

export function AppText({
  variant = 'body',
  color,
  tone,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const foregroundColor = useForegroundColor({ color, tone });
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: foregroundColor, textAlign: align },
        style,
      ]}
    />
  );
}

/** A run of text inside an AppText that inherits its style. */
export const InlineText = Text;
