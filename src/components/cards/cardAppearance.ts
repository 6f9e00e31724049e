import type { MainCardId } from '../../models/card';
import type { Tone } from '../../theme';
import type { IconName } from '../common/Icon';

export const CARD_APPEARANCE: Record<
  MainCardId,
  { icon: IconName; tone: Tone }
> = {
  cprAdult: { icon: 'monitor-heart', tone: 'danger' },
  cprChild: { icon: 'escalator-warning', tone: 'danger' },
  cprInfant: { icon: 'child-care', tone: 'danger' },
  chokingAdult: { icon: 'air', tone: 'warning' },
  chokingInfant: { icon: 'child-friendly', tone: 'warning' },
  bleeding: { icon: 'bloodtype', tone: 'danger' },
  anaphylaxis: { icon: 'vaccines', tone: 'info' },
  stroke: { icon: 'psychology', tone: 'info' },
  overdose: { icon: 'medication', tone: 'info' },
};
