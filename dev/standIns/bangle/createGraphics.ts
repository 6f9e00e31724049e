import {
  SCREEN_COLORS,
  type ScreenLayout,
} from '../../../src/models/stickScreen';
import type { Graphics } from '../../../stick/espruino';
import type { SimulatedBangle } from './simulatedBangle';

/** Records drawing calls. Each `flip` shows those made since the previous one. */
export function createGraphics(bangle: SimulatedBangle): Graphics {
  let screen: ScreenLayout = { rectangles: [], texts: [] };
  let color = SCREEN_COLORS.black;
  let scaleX = 1;
  return {
    setColor(newColor) {
      color = newColor;
    },
    setFont(font) {
      const match = /^6x8:(\d)x2$/.exec(font);
      if (!match) {
        throw new Error(`The stand-in cannot draw font ${font}`);
      }
      scaleX = Number(match[1]);
    },
    fillRect(x, y, right, bottom) {
      screen.rectangles.push({
        x,
        y,
        width: right - x + 1,
        height: bottom - y + 1,
        color,
      });
    },
    drawString(text, x, y) {
      screen.texts.push({ x, y, scaleX, text, color });
    },
    flip() {
      bangle.setState({ screen });
      screen = { rectangles: [], texts: [] };
    },
  };
}
