import { View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { KeyboardSafeView } from '../../components/common/KeyboardSafeView';
import { LoadingState } from '../../components/common/LoadingState';
import { TextField } from '../../components/common/TextField';
import { CategoryFilter } from '../../components/map/CategoryFilter';
import { ResourceList } from '../../components/map/ResourceList';
import { ResourceMap } from '../../components/map/ResourceMap';
import { ResourceSheet } from '../../components/map/ResourceSheet';
import { useLiveFix } from '../../hooks/useLiveFix';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRegionStore } from '../../stores/mapStore';
import { createStyles, SPACING } from '../../theme';
import { useMapScreenState } from './useMapScreenState';

const MAX_QUERY_LENGTH = 100;

function MapContent() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const fix = useLiveFix();
  const {
    mapCamera,
    mapCenter,
    categories,
    query,
    isListVisible,
    selectedResource,
    showList,
    showMap,
    showAllResources,
    selectResource,
    applyFilter,
  } = useMapScreenState();

  return (
    <View style={styles.fill}>
      <View style={styles.toolbar}>
        <View style={styles.searchRow}>
          <View style={styles.fill}>
            <TextField
              isSearch
              label={t('resources.search')}
              value={query}
              maxLength={MAX_QUERY_LENGTH}
              autoCorrect={false}
              onChangeText={showList}
            />
          </View>
          <IconButton
            icon={isListVisible ? 'map' : 'format-list-bulleted'}
            label={t(isListVisible ? 'map.showMap' : 'map.showList')}
            onPress={isListVisible ? showMap : () => showList('')}
          />
          <IconButton
            icon="download-for-offline"
            label={t('regions.title')}
            onPress={() => navigation.navigate('OfflineRegions')}
          />
        </View>
        <CategoryFilter categories={categories} onChange={applyFilter} />
      </View>
      {isListVisible ? (
        <KeyboardSafeView>
          <ResourceList
            query={query}
            categories={categories}
            mapCenter={mapCenter}
            onSelect={selectResource}
            onClearFilters={showAllResources}
          />
        </KeyboardSafeView>
      ) : (
        <ResourceMap
          mapCamera={mapCamera}
          userPosition={fix}
          categories={categories}
          selectedResource={selectedResource}
          onSelect={selectResource}
        />
      )}
      {selectedResource && (
        <ResourceSheet resource={selectedResource} onClose={showMap} />
      )}
    </View>
  );
}

export function MapScreen() {
  return useRegionStore(state => state.isLoaded) ? (
    <MapContent />
  ) : (
    <LoadingState />
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  toolbar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
}));
