import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { Coordinates } from '../../models/location';
import type { Resource, ResourceCategory } from '../../models/resource';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLocationStore } from '../../stores/locationStore';
import { useResourceStore } from '../../stores/mapStore';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { PermissionNotice } from '../common/PermissionNotice';
import { useScreenContentStyle } from '../common/Screen';
import { LastUpdatedCaption } from './LastUpdatedCaption';
import { ResourceRow } from './ResourceRow';
import { StaleFixCaption } from './StaleFixCaption';

const PAGE_SIZE = 40;

interface ResourceListProps {
  query: string;
  categories: ResourceCategory[];
  mapCenter: Coordinates;
  onSelect(resource: Resource): void;
  onClearFilters(): void;
}

export function ResourceList({
  query,
  categories,
  mapCenter,
  onSelect,
  onClearFilters,
}: ResourceListProps) {
  const navigation = useAppNavigation();
  const contentStyle = useScreenContentStyle();
  const index = useResourceStore(state => state.index);
  const fix = useLocationStore(state => state.fix);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const deferredQuery = useDeferredValue(query);
  const origin = fix ?? mapCenter;
  const results = useMemo(
    () =>
      index?.findNearest(origin, { limit, categories, query: deferredQuery }),
    [index, origin, limit, categories, deferredQuery],
  );
  if (!results) {
    return <LoadingState />;
  }

  const isFiltered = query !== '' || categories.length > 0;
  const emptyAction = isFiltered
    ? { label: t('resources.clearSearch'), onPress: onClearFilters }
    : {
        label: t('map.saveRegion'),
        onPress: () => navigation.navigate('OfflineRegions'),
      };
  const header = (
    <View style={styles.header}>
      <PermissionNotice name="location" />
      {!fix && (
        <AppText variant="secondary" tone="warning">
          {t('resources.fromMapCenter')}
        </AppText>
      )}
      <StaleFixCaption />
      <LastUpdatedCaption
        time={Math.min(...results.map(({ resource }) => resource.updatedAt))}
      />
    </View>
  );
  return (
    <FlatList
      data={results}
      keyExtractor={({ resource }) => resource.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
      onEndReached={() => setLimit(results.length + PAGE_SIZE)}
      ListHeaderComponent={results.length > 0 ? header : undefined}
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          title={t('resources.noMatchTitle')}
          message={t(isFiltered ? 'resources.noMatch' : 'resources.noneSaved')}
          action={emptyAction}
        />
      }
      renderItem={({ item }) => (
        <Card style={styles.card}>
          <ResourceRow {...item} onPress={onSelect} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  card: { padding: 0 },
});
