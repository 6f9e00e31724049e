import { StyleSheet } from 'react-native';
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
import { SPACING, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useTintStyle } from '../common/useTintStyle';

interface StatusRowProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  onPress(): void;
}

function StatusRow({ icon, message, tone = 'info', onPress }: StatusRowProps) {
  return (
    <Touchable
      label={message}
      onPress={onPress}
      style={[styles.row, useTintStyle(tone)]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.message}>
        {message}
      </AppText>
      <Icon name="chevron-right" tone={tone} />
    </Touchable>
  );
}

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
      <StatusRow
        icon="error-outline"
        tone="danger"
        message={message}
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
      <StatusRow icon="download" message={message} onPress={openRegions} />
    );
  }
  if (locationStatus && locationStatus !== 'granted') {
    return (
      <StatusRow
        icon="location-off"
        tone="warning"
        message={t('map.locationOff')}
        onPress={() => enablePermission('location')}
      />
    );
  }
  if (!regions.some(region => containsPosition(region.bbox, mapCenter))) {
    return (
      <StatusRow
        icon="download"
        message={t('map.outsideRegions')}
        onPress={() =>
          navigation.navigate('RegionPicker', { center: mapCenter })
        }
      />
    );
  }
  return hasTileSource ? null : (
    <StatusRow
      icon="layers-clear"
      message={t('map.noTileSource')}
      onPress={openRegions}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  message: { flex: 1 },
});
