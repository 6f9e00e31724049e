// This file also runs on Espruino, so that the preview and the stick share one layout.
import { stickDisplay } from '../i18n/en/stickDisplay';

export const SCREEN_SIZE = 176;
export const COLUMN_COUNT = 28;
export const LINE_COUNT = 6;
/** Of Espruino's "6x8" font, which is always drawn at twice its height. */
export const GLYPH = { width: 6, baseline: 7, scaleY: 2 };
export const HEADER_HEIGHT = 38;
const LINE_HEIGHT = 18;
const MARGIN = 4;
const BUTTON_TOP = 150;
const BUTTON_WIDTH = 87;

/** The display has one bit for each of red, green and blue. */
export const SCREEN_COLORS = {
  black: '#000000',
  white: '#ffffff',
  red: '#ff0000',
  green: '#00ff00',
  blue: '#0000ff',
  yellow: '#ffff00',
};

const HEADER_COLORS = {
  info: { fill: SCREEN_COLORS.blue, text: SCREEN_COLORS.white },
  safe: { fill: SCREEN_COLORS.green, text: SCREEN_COLORS.black },
  warning: { fill: SCREEN_COLORS.yellow, text: SCREEN_COLORS.black },
  danger: { fill: SCREEN_COLORS.red, text: SCREEN_COLORS.white },
};

export interface ScreenHeader {
  tone: keyof typeof HEADER_COLORS;
  title: string;
  detail: string;
}

export interface ScreenPage {
  /** Lines separated by "\n". */
  text: string;
  /** The lines from `highlightStart` up to, but excluding, `highlightEnd` are red. */
  highlightStart: number;
  highlightEnd: number;
}

export interface ScreenRectangle {
  x: number;
  y: number;
  width: number;
  height: number;
  color: string;
}

export interface ScreenText {
  x: number;
  y: number;
  scaleX: number;
  text: string;
  color: string;
}

/** Rectangles are drawn first. */
export interface ScreenLayout {
  rectangles: ScreenRectangle[];
  texts: ScreenText[];
}

export const READY_HEADER: ScreenHeader = {
  tone: 'info',
  title: stickDisplay.ready.title,
  detail: stickDisplay.ready.detail,
};

export function createPlainPage(text: string): ScreenPage {
  return { text, highlightStart: 0, highlightEnd: 0 };
}

/** Empty, which hides the button, when there is no other page. */
export function formatMoreLabel(pageIndex: number, pageCount: number): string {
  return pageCount > 1
    ? `${stickDisplay.buttons.more}${pageIndex + 1}/${pageCount}`
    : '';
}

function centerText(screenText: ScreenText): ScreenText {
  const width = screenText.text.length * GLYPH.width * screenText.scaleX;
  return Object.assign({}, screenText, {
    x: Math.ceil(screenText.x - width / 2),
  });
}

/** `buttonLabels` holds the left and the right label; an empty one draws no button. */
export function layoutScreen(
  header: ScreenHeader,
  page: ScreenPage,
  buttonLabels: string[],
): ScreenLayout {
  const headerColors = HEADER_COLORS[header.tone];
  const centerX = SCREEN_SIZE / 2;
  const rectangles = [
    {
      x: 0,
      y: 0,
      width: SCREEN_SIZE,
      height: SCREEN_SIZE,
      color: SCREEN_COLORS.white,
    },
    {
      x: 0,
      y: 0,
      width: SCREEN_SIZE,
      height: HEADER_HEIGHT,
      color: headerColors.fill,
    },
  ];
  const texts = [
    centerText({
      x: centerX,
      y: 3,
      scaleX: 2,
      text: header.title,
      color: headerColors.text,
    }),
    centerText({
      x: centerX,
      y: 20,
      scaleX: 1,
      text: header.detail,
      color: headerColors.text,
    }),
  ];
  page.text.split('\n').forEach((text, index) => {
    const isHighlighted =
      index >= page.highlightStart && index < page.highlightEnd;
    texts.push({
      x: MARGIN,
      y: HEADER_HEIGHT + 3 + index * LINE_HEIGHT,
      scaleX: 1,
      text,
      color: isHighlighted ? SCREEN_COLORS.red : SCREEN_COLORS.black,
    });
  });
  buttonLabels.forEach((text, index) => {
    if (text) {
      const x = index * (SCREEN_SIZE - BUTTON_WIDTH);
      rectangles.push({
        x,
        y: BUTTON_TOP,
        width: BUTTON_WIDTH,
        height: SCREEN_SIZE - BUTTON_TOP,
        color: SCREEN_COLORS.black,
      });
      texts.push(
        centerText({
          x: x + BUTTON_WIDTH / 2,
          y: BUTTON_TOP + 6,
          scaleX: 1,
          text,
          color: SCREEN_COLORS.white,
        }),
      );
    }
  });
  return { rectangles, texts };
}
