import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { formatBytes, formatRelativeTime } from '../../i18n/format';
import { formatRegionStatus } from '../../i18n/formatRegion';
import { isRegionPending, type MapRegion } from '../../models/mapRegion';
import { useRegionStore, useResourceStore } from '../../stores/mapStore';
import { SPACING, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { DeleteRegionButton } from './DeleteRegionButton';
import { RegionActions } from './RegionActions';
import { RegionFailureNotice } from './RegionFailureNotice';

function getRegionTone({ state, poiFetchedAt }: MapRegion): Tone {
  if (state === 'ready') {
    return poiFetchedAt === null ? 'warning' : 'safe';
  }
  return state === 'failed' ? 'danger' : 'info';
}

function ResourceSummary({ region }: { region: MapRegion }) {
  const { id, poiFetchedAt } = region;
  const now = useCurrentTime();
  const count = useResourceStore(state => state.resourceCounts[id] ?? 0);
  const status = useResourceStore(state => state.refreshStatuses[id]);
  return (
    <>
      <AppText variant="secondary" color="mutedText">
        {poiFetchedAt === null
          ? t('regions.placesPending')
          : t('regions.placeSummary', {
              count,
              time: formatRelativeTime(poiFetchedAt, now),
            })}
      </AppText>
      {status && (
        <AppText
          variant="secondary"
          tone={status === 'refreshing' ? 'info' : 'warning'}
        >
          {t(`regions.refresh.${status}`)}
        </AppText>
      )}
    </>
  );
}

export function RegionCard({ region }: { region: MapRegion }) {
  const { name, tileCount, completedTileCount, blankTileCount } = region;
  const pauseReason = useRegionStore(state => state.pauseReason);
  const hasTileSource = pauseReason !== 'noTileSource';
  const isPending = isRegionPending(region);
  const tone = getRegionTone(region);
  const status = formatRegionStatus(region, pauseReason);

  return (
    <Card stripe={tone}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Badge text={status} tone={tone} />
          <AppText variant="section" role="heading">
            {name}
          </AppText>
        </View>
        <DeleteRegionButton region={region} />
      </View>
      <View>
        {hasTileSource && (
          <AppText variant="secondary" color="mutedText">
            {t(
              completedTileCount < tileCount
                ? 'regions.tileProgress'
                : 'regions.tileSummary',
              { size: formatBytes(region.sizeBytes) },
            )}
          </AppText>
        )}
        <ResourceSummary region={region} />
        {region.state === 'ready' && blankTileCount > 0 && (
          <AppText variant="secondary" tone="warning">
            {t('regions.blankTiles', { count: blankTileCount })}
          </AppText>
        )}
      </View>
      {isPending && hasTileSource && (
        <ProgressBar label={name} progress={completedTileCount / tileCount} />
      )}
      <RegionFailureNotice region={region} />
      <RegionActions region={region} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1, gap: SPACING.sm },
});
