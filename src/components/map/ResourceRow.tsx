import { formatDistance } from '../../i18n/formatGeography';
import { formatResourceSummary } from '../../i18n/formatResource';
import type { NearbyResource, Resource } from '../../models/resource';
import { useSetting } from '../../stores/settingsStore';
import { ListRow } from '../common/ListRow';
import { CATEGORY_STYLES } from './categoryStyles';

interface ResourceRowProps extends NearbyResource {
  onPress(resource: Resource): void;
}

export function ResourceRow({
  resource,
  distanceMeters,
  onPress,
}: ResourceRowProps) {
  return (
    <ListRow
      {...CATEGORY_STYLES[resource.category]}
      title={resource.name}
      description={formatResourceSummary(resource)}
      value={formatDistance(distanceMeters, useSetting('units'))}
      accessory={false}
      onPress={() => onPress(resource)}
    />
  );
}
