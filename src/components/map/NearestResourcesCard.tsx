import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { containsPosition } from '../../models/mapRegion';
import {
  useAppNavigation,
  useOpenTab,
} from '../../navigation/useAppNavigation';
import { useIsStorageOpen } from '../../stores/appStore';
import { useLocationStore } from '../../stores/locationStore';
import { useRegionStore, useResourceStore } from '../../stores/mapStore';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ResourceRow } from './ResourceRow';
import { SaveRegionPrompt } from './SaveRegionPrompt';
import { StaleFixCaption } from './StaleFixCaption';

const RESOURCE_COUNT = 3;

function NearestResources() {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const fix = useLocationStore(state => state.fix);
  const index = useResourceStore(state => state.index);
  const hasResources = useResourceStore(
    state => Object.keys(state.resourceCounts).length > 0,
  );
  const isAreaSaved = useRegionStore(state =>
    state.regions.some(region => !fix || containsPosition(region.bbox, fix)),
  );
  const nearestResources = useMemo(
    () =>
      fix && index ? index.findNearest(fix, { limit: RESOURCE_COUNT }) : [],
    [fix, index],
  );
  if (!index) {
    return null;
  }
  return (
    <ListGroup>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="section" role="heading">
            {t('resources.nearestTitle')}
          </AppText>
          {hasResources && <StaleFixCaption />}
          {hasResources && !isAreaSaved && (
            <AppText variant="secondary" tone="warning">
              {t('resources.outsideRegions')}
            </AppText>
          )}
        </View>
        {hasResources && (
          <Button
            variant="plain"
            label={t('resources.seeAll')}
            subject={t('resources.nearestTitle')}
            onPress={() => openTab('Map', { isListVisible: true })}
          />
        )}
      </View>
      {nearestResources.map(nearby => (
        <ResourceRow
          key={nearby.resource.id}
          {...nearby}
          onPress={resource => openTab('Map', { resource })}
        />
      ))}
      {!isAreaSaved && (
        <View style={styles.body}>
          <SaveRegionPrompt />
        </View>
      )}
      {isAreaSaved && !hasResources && (
        <ListRow
          icon="download"
          title={t('regions.title')}
          description={t('resources.noneFound')}
          onPress={() => navigation.navigate('OfflineRegions')}
        />
      )}
      {hasResources && !fix && (
        <AppText variant="secondary" color="mutedText" style={styles.body}>
          {t('resources.needsLocation')}
        </AppText>
      )}
    </ListGroup>
  );
}

/** Renders nothing while storage is closed. */
export function NearestResourcesCard() {
  return useIsStorageOpen() ? <NearestResources /> : null;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: {
    flex: 1,
    minWidth: '60%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { gap: SPACING.md, padding: SPACING.lg },
});
