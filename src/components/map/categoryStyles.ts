import type { ResourceCategory } from '../../models/resource';
import type { Tone } from '../../theme';
import type { IconName } from '../common/Icon';

export const CATEGORY_STYLES: Record<
  ResourceCategory,
  { icon: IconName; tone: Tone }
> = {
  shelter: { icon: 'night-shelter', tone: 'safe' },
  hospital: { icon: 'local-hospital', tone: 'danger' },
  fire: { icon: 'local-fire-department', tone: 'warning' },
  police: { icon: 'local-police', tone: 'info' },
  pharmacy: { icon: 'local-pharmacy', tone: 'safe' },
  water: { icon: 'water-drop', tone: 'info' },
  foodbank: { icon: 'restaurant', tone: 'warning' },
  fuel: { icon: 'local-gas-station', tone: 'neutral' },
  repair: { icon: 'build', tone: 'neutral' },
};
