import type { StickConnection } from '../../models/stick';
import type { Tone } from '../../theme';

export const CONNECTION_TONES: Record<StickConnection | 'none', Tone> = {
  none: 'neutral',
  connecting: 'neutral',
  connected: 'safe',
  disconnected: 'warning',
  unrecognized: 'danger',
};
