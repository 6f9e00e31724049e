import { t } from '../../i18n';
import { formatRegionStatus } from '../../i18n/formatRegion';
import type { Coordinates } from '../../models/location';
import { containsPosition, isRegionPending } from '../../models/mapRegion';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRegionStore } from '../../stores/mapStore';
import {
  useEnablePermission,
  usePermissionStatus,
} from '../../stores/permissionStore';
import { Banner } from '../common/Banner';

/** One line, for the most important reason that the map is incomplete. */
export function MapStatusBar({ mapCenter }: { mapCenter: Coordinates }) {
  const navigation = useAppNavigation();
  const { regions, pauseReason } = useRegionStore(state => state);
  const locationStatus = usePermissionStatus('location');
  const enablePermission = useEnablePermission();
  const openRegions = () => navigation.navigate('OfflineRegions');
  const hasTileSource = pauseReason !== 'noTileSource';

  const failedRegion = regions.find(region => region.state === 'failed');
  if (failedRegion) {
    const { name, failure } = failedRegion;
    const message = t(
      failure === 'damaged' ? 'regions.repairTitle' : 'regions.failedTitle',
      { name },
    );
    return (
      <Banner
        icon="error-outline"
        tone="danger"
        title={message}
        onPress={openRegions}
      />
    );
  }
  const incompleteRegion = regions.find(
    region => isRegionPending(region) || region.poiFetchedAt === null,
  );
  if (incompleteRegion && hasTileSource) {
    const status = formatRegionStatus(incompleteRegion, pauseReason);
    const message =
      pauseReason === 'lowBattery' && isRegionPending(incompleteRegion)
        ? t('regions.pause.lowBattery')
        : t('map.regionStatus', { name: incompleteRegion.name, status });
    return (
      <Banner
        icon="download"
        tone="info"
        title={message}
        onPress={openRegions}
      />
    );
  }
  if (locationStatus && locationStatus !== 'granted') {
    return (
      <Banner
        icon="location-off"
        tone="warning"
        title={t('map.locationOff')}
        onPress={() => enablePermission('location')}
      />
    );
  }
  if (!regions.some(region => containsPosition(region.bbox, mapCenter))) {
    return (
      <Banner
        icon="download"
        tone="info"
        title={t('map.outsideRegions')}
        onPress={() =>
          navigation.navigate('RegionPicker', { center: mapCenter })
        }
      />
    );
  }
  return hasTileSource ? null : (
    <Banner
      icon="layers-clear"
      tone="info"
      title={t('map.noTileSource')}
      onPress={openRegions}
    />
  );
}
