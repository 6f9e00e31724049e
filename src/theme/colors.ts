export type Tone = 'danger' | 'warning' | 'safe' | 'info' | 'neutral';

export interface ToneColors {
  /** For stripes, pins and icons; too pale for text. */
  accent: string;
  tint: string;
  border: string;
  /** Readable on `tint`, the page and a card. */
  text: string;
}

const FIXED_COLORS = {
  white: '#FFFFFF',
  sos: '#B91C1C',
  brandLight: '#60A5FA',
  brand: '#2563EB',
  brandDeep: '#1E3A8A',
  backdrop: 'rgba(2, 6, 23, 0.7)',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  text: '#0F172A',
  mutedText: '#64748B',
  border: '#E2E8F0',
  controlBorder: '#8492A6',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  page: '#0F172A',
  card: '#1E293B',
  text: '#F8FAFC',
  mutedText: '#CBD5F5',
  border: '#334155',
  controlBorder: '#64748B',
};

function createLightTone(
  accent: string,
  tint: string,
  text: string,
): ToneColors {
  return { accent, tint, border: tint, text };
}

/** The tint is the accent at 15% opacity and the border at 35%. */
function createDarkTone(accent: string, text: string): ToneColors {
  return { accent, tint: `${accent}26`, border: `${accent}59`, text };
}

export const LIGHT_TONES: Record<Tone, ToneColors> = {
  danger: createLightTone('#DC2626', '#FEE2E2', '#B91C1C'),
  warning: createLightTone('#F97316', '#FED7AA', '#9A3412'),
  safe: createLightTone('#10B981', '#D1FAE5', '#047857'),
  info: createLightTone('#3B82F6', '#DBEAFE', '#1E3A8A'),
  neutral: createLightTone('#94A3B8', '#E2E8F0', '#334155'),
};

export const DARK_TONES: Record<Tone, ToneColors> = {
  danger: createDarkTone('#DC2626', '#FCA5A5'),
  warning: createDarkTone('#F97316', '#FDBA74'),
  safe: createDarkTone('#10B981', '#6EE7B7'),
  info: createDarkTone('#3B82F6', '#BFDBFE'),
  neutral: createDarkTone('#94A3B8', '#E2E8F0'),
};
