import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Notice } from '../../components/common/Notice';
import { PermissionNotice } from '../../components/common/PermissionNotice';
import { Screen } from '../../components/common/Screen';
import { LowSpaceNotice } from '../../components/downloads/LowSpaceNotice';
import { DownloadNearbyButton } from '../../components/map/DownloadNearbyButton';
import { RegionCard } from '../../components/map/RegionCard';
import { t } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import {
  getNearbyBounds,
  isRegionPending,
  MAX_REGION_COUNT,
} from '../../models/mapRegion';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../stores/appStore';
import { useLocationStore } from '../../stores/locationStore';
import { useMapStorageBytes, useRegionStore } from '../../stores/mapStore';

export function OfflineRegionsScreen({
  navigation,
}: ScreenProps<'OfflineRegions'>) {
  const { downloads } = useServices();
  const { isLoaded, regions, pauseReason } = useRegionStore(state => state);
  const fix = useLocationStore(state => state.fix);
  const usedBytes = useMapStorageBytes();
  useEffect(() => downloads.checkFreeSpace(), [downloads, usedBytes]);
  if (!isLoaded) {
    return <LoadingState />;
  }

  const isNearbySaved =
    fix && regions.some(region => isEqual(region.bbox, getNearbyBounds(fix)));
  const isPauseRelevant =
    pauseReason === 'noTileSource' || regions.some(isRegionPending);
  return (
    <Screen>
      {pauseReason && isPauseRelevant && (
        <Notice tone="info" message={t(`regions.pause.${pauseReason}`)} />
      )}
      <LowSpaceNotice />
      {regions.length === 0 && (
        <EmptyState
          icon="map"
          title={t('map.emptyTitle')}
          message={t('regions.introduction')}
        />
      )}
      {fix && !isNearbySaved && <DownloadNearbyButton position={fix} />}
      <Button
        variant="secondary"
        icon="crop-free"
        label={t('regions.chooseArea')}
        onPress={() => navigation.navigate('RegionPicker')}
      />
      {[...regions].reverse().map(region => (
        <RegionCard key={region.id} region={region} />
      ))}
      {regions.length > 0 && usedBytes !== null && (
        <AppText variant="caption" color="mutedText" align="center">
          {t('regions.usage', {
            regionCount: regions.length,
            limit: MAX_REGION_COUNT,
            size: formatBytes(usedBytes),
          })}
        </AppText>
      )}
      <PermissionNotice name="location" />
    </Screen>
  );
}
