import { t } from '.';
import type { BloodType } from '../models/profile';

/** In words, because a minus sign is easy to miss and screen readers skip it. */
export function formatBloodType(bloodType: BloodType): string {
  return t(
    bloodType.endsWith('+')
      ? 'profile.positiveBloodType'
      : 'profile.negativeBloodType',
    {
      group: bloodType.slice(0, -1),
    },
  );
}
