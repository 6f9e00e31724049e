import type { IncomingSos, OutgoingPhase, SosMessage } from '../../models/sos';
import type { Tone } from '../../theme';
import type { IconName } from '../common/Icon';

export const SOS_TYPE_ICONS: Record<SosMessage['type'], IconName> = {
  medical: 'medical-services',
  trapped: 'landslide',
  fire: 'local-fire-department',
  other: 'warning',
  safe: 'check-circle',
};

export const PHASE_APPEARANCES: Record<
  OutgoingPhase,
  { icon: IconName; tone: Tone }
> = {
  queued: { icon: 'bluetooth-disabled', tone: 'warning' },
  broadcasting: { icon: 'sensors', tone: 'danger' },
  offering: { icon: 'timer-off', tone: 'warning' },
  expired: { icon: 'sensors-off', tone: 'warning' },
  cancelled: { icon: 'check-circle', tone: 'safe' },
};

export const INCOMING_TONES = {
  active: 'danger',
  safe: 'safe',
  expired: 'neutral',
} satisfies Record<string, Tone>;

export function getIncomingState(
  sos: IncomingSos,
): keyof typeof INCOMING_TONES {
  if (sos.status === 'cancelled') {
    return 'safe';
  }
  return sos.isExpired ? 'expired' : 'active';
}
