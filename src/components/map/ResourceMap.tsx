import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import type { Coordinates } from '../../models/location';
import {
  createResourcePin,
  type Resource,
  type ResourceCategory,
  type ResourcePin,
} from '../../models/resource';
import {
  getViewportBounds,
  MAX_VIEW_ZOOM,
  PIN_MARGIN_PIXELS,
} from '../../models/viewport';
import { useRegionStore, useResourceStore } from '../../stores/mapStore';
import { createStyles, SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { useSosPins } from '../sos/useSosPins';
import { MapCanvas } from './MapCanvas';
import { MapStatusBar } from './MapStatusBar';
import { SaveRegionPrompt } from './SaveRegionPrompt';
import type { MapCamera } from './useMapCamera';

const CLUSTER_ZOOM_STEP = 2;

interface ResourceMapProps {
  mapCamera: MapCamera;
  userPosition: Coordinates | null;
  categories: ResourceCategory[];
  selectedResource: Resource | null;
  onSelect(resource: Resource): void;
}

export function ResourceMap({
  mapCamera,
  userPosition,
  categories,
  selectedResource,
  onSelect,
}: ResourceMapProps) {
  const styles = useStyles();
  const index = useResourceStore(state => state.index);
  const hasRegions = useRegionStore(state => state.regions.length > 0);
  const sosPinProps = useSosPins();
  const isLargeText = useIsLargeText();
  // The prompt takes up to half of the screen, so the one-line status replaces it when space matters.
  const isPromptVisible =
    !hasRegions && !isLargeText && sosPinProps.sosPins.length === 0;
  const { camera, viewport, moveCamera } = mapCamera;
  const { center, zoom } = viewport ?? camera;

  const pins = useMemo(() => {
    if (!index || !viewport) {
      return [];
    }
    const visiblePins = index.findPins(
      getViewportBounds(viewport, PIN_MARGIN_PIXELS),
      viewport.zoom,
      categories,
    );
    // The selection keeps its own pin, on top, even when clustered or filtered out.
    return selectedResource
      ? [
          ...visiblePins.filter(pin => pin.id !== selectedResource.id),
          createResourcePin(selectedResource),
        ]
      : visiblePins;
  }, [index, viewport, categories, selectedResource]);

  const handlePinPress = ({ resource, lat, lon }: ResourcePin) =>
    resource
      ? onSelect(resource)
      : moveCamera({
          center: { lat, lon },
          zoom: Math.min(Math.round(zoom) + CLUSTER_ZOOM_STEP, MAX_VIEW_ZOOM),
        });

  return (
    <>
      {isPromptVisible && (
        <ScrollView
          style={styles.prompt}
          contentContainerStyle={styles.promptContent}
        >
          <AppText variant="cardTitle" role="heading">
            {t('map.emptyTitle')}
          </AppText>
          <SaveRegionPrompt />
        </ScrollView>
      )}
      <MapCanvas
        mapCamera={mapCamera}
        tileSourceName="stored"
        userPosition={userPosition}
        pins={pins}
        selectedPinId={selectedResource?.id}
        onPressPin={handlePinPress}
        {...sosPinProps}
      >
        {!isPromptVisible && (
          <View style={styles.statusBar}>
            <MapStatusBar mapCenter={center} />
          </View>
        )}
      </MapCanvas>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  prompt: { flexGrow: 0, maxHeight: '50%', backgroundColor: colors.card },
  promptContent: { gap: SPACING.sm, padding: SPACING.lg },
  statusBar: { backgroundColor: colors.card },
}));
