import type { TextStyle } from 'react-native';

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 52;
/** The system text size enlarges no text past this, so that a word fits a 320-wide screen. */
export const MAX_FONT_SIZE = 40;
/** A header has a fixed height and one line, which its title shares with its buttons. */
export const MAX_HEADER_FONT_SCALE = 1.15;

export const CARD_SHADOW = '0 2px 4px rgba(0, 0, 0, 0.08)';
export const RAISED_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.2)';

export const TYPOGRAPHY = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  pageHeading: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  lead: { fontSize: 26, lineHeight: 33 },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  step: { fontSize: 18, lineHeight: 26 },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  badge: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
