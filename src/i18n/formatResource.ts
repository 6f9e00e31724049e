import { t } from '.';
import type { Resource } from '../models/resource';

/** The fact that decides whether the resource is of use, if it has one. */
export function formatResourceQualifier({
  waterSafety,
  hasEmergencyDepartment,
  audience,
}: Resource): string | undefined {
  if (waterSafety) {
    return t(`resources.waterSafety.${waterSafety}`);
  }
  if (hasEmergencyDepartment !== undefined) {
    return t(
      hasEmergencyDepartment
        ? 'resources.emergencyDepartment'
        : 'resources.noEmergencyDepartment',
    );
  }
  return audience && t('resources.audience', { audience });
}

/** An unnamed resource has its kind as its name, so it shows its category here. */
export function formatResourceKind({ name, kind, category }: Resource): string {
  const kindName = t(`resources.kinds.${kind}`);
  return name === kindName ? t(`resources.categories.${category}`) : kindName;
}

export function formatResourceSummary(resource: Resource): string {
  return [formatResourceKind(resource), formatResourceQualifier(resource)]
    .filter(Boolean)
    .join(' · ');
}
