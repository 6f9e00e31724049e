import { Platform } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import {
  GLYPH,
  SCREEN_SIZE,
  type ScreenLayout,
} from '../../models/stickScreen';

const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });
// These fonts advance by 0.6 em, which makes a character GLYPH.width wide.
const FONT_SIZE = 10;
// Their ascenders and descenders would otherwise touch the neighboring lines.
const SCALE_Y = GLYPH.scaleY * 0.85;

/** Draws each character in the cell that it has on the stick. Only the letter shapes differ. */
export function StickDisplay({
  layout,
  size,
}: {
  layout: ScreenLayout;
  size: number;
}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${SCREEN_SIZE} ${SCREEN_SIZE}`}
    >
      {layout.rectangles.map(({ color, ...bounds }, index) => (
        <Rect key={index} {...bounds} fill={color} />
      ))}
      {layout.texts.map(({ x, y, scaleX, text, color }, index) => (
        <G
          key={index}
          transform={`translate(${x} ${y}) scale(${scaleX} ${SCALE_Y})`}
        >
          <Text
            y={GLYPH.baseline}
            fill={color}
            fontFamily={MONOSPACE_FONT}
            fontSize={FONT_SIZE}
          >
            {text}
          </Text>
        </G>
      ))}
    </Svg>
  );
}
