import {
  GLYPH,
  HEADER_HEIGHT,
  layoutScreen,
  SCREEN_SIZE,
} from '../src/models/stickScreen';
import { getCurrentView, resetRoute } from './views';

// Higher than the drawn buttons, which are too small for a fingertip.
const BUTTON_TOUCH_TOP = 116;
const TOUCH_BUZZ_MS = 40;
// The touchscreen would drain the battery within days if it stayed on.
const LOCK_TIMEOUT_MS = 30_000;

export function drawScreen(): void {
  const view = getCurrentView();
  const labels = view.buttons.map(button => (button ? button.label : ''));
  const layout = layoutScreen(view.header, view.page, labels);
  layout.rectangles.forEach(rectangle => {
    g.setColor(rectangle.color);
    g.fillRect(
      rectangle.x,
      rectangle.y,
      rectangle.x + rectangle.width - 1,
      rectangle.y + rectangle.height - 1,
    );
  });
  layout.texts.forEach(screenText => {
    g.setColor(screenText.color);
    g.setFont(`6x8:${screenText.scaleX}x${GLYPH.scaleY}`);
    g.drawString(screenText.text, screenText.x, screenText.y);
  });
  g.flip();
}

function handleTouch(x: number, y: number): void {
  const view = getCurrentView();
  const button = view.buttons[x < SCREEN_SIZE / 2 ? 0 : 1];
  if (y >= BUTTON_TOUCH_TOP && button) {
    button.onTouch();
  } else if (y < HEADER_HEIGHT && view.onHeaderTouch) {
    view.onHeaderTouch();
  } else {
    return;
  }
  Bangle.buzz(TOUCH_BUZZ_MS);
  drawScreen();
}

export function startScreen(): void {
  Bangle.setOptions({
    // Otherwise a hold of 1.5 s would exit the firmware.
    btnLoadTimeout: 0,
    lockTimeout: LOCK_TIMEOUT_MS,
    // With either timeout set, Espruino consumes a press without emitting a `lock` event.
    lcdPowerTimeout: 0,
    backlightTimeout: 0,
    wakeOnBTN1: true,
    wakeOnTouch: true,
    wakeOnDoubleTap: true,
    wakeOnTwist: false,
  });
  Bangle.on('touch', (_side, point) => handleTouch(point.x, point.y));
  Bangle.on('lock', isLocked => {
    Bangle.setBacklight(!isLocked);
    if (isLocked) {
      resetRoute();
      drawScreen();
    }
  });
}
