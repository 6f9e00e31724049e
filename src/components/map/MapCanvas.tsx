import { clamp, compact, uniq } from 'es-toolkit';
import { useState, type PropsWithChildren } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { MapMarkerProps, TileSourceName } from '../../device/mapView';
import { t } from '../../i18n';
import { MAX_VIEW_ZOOM, type Size } from '../../models/viewport';
import { useServices } from '../../stores/appStore';
import { useTileSource } from '../../stores/mapStore';
import { createStyles, SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import type { MapCamera } from './useMapCamera';

const MIN_HEIGHT_FOR_BUTTON_COLUMN = 260;

interface MapCanvasProps extends MapMarkerProps, PropsWithChildren {
  mapCamera: MapCamera;
  tileSourceName: TileSourceName;
}

/** The device's map view, with its buttons and attribution. */
export function MapCanvas({
  mapCamera,
  tileSourceName,
  children,
  ...markerProps
}: MapCanvasProps) {
  const styles = useStyles();
  const { MapView, config } = useServices().device;
  const tileSource = useTileSource(tileSourceName);
  const [size, setSize] = useState<Size | null>(null);
  const { camera, viewport, minZoom, moveCamera, setViewport } = mapCamera;
  const { center, zoom } = viewport ?? camera;
  const { userPosition } = markerProps;

  const changeZoom = (step: number) =>
    moveCamera({
      center,
      zoom: clamp(Math.round(zoom) + step, minZoom, MAX_VIEW_ZOOM),
    });
  const updateSize = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden screen measures zero.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  };

  return (
    <View style={styles.canvas} onLayout={updateSize}>
      <View testID="map" style={styles.map}>
        {size && (
          <MapView
            {...markerProps}
            size={size}
            camera={camera}
            minZoom={minZoom}
            tileSource={tileSource}
            onViewportChange={setViewport}
          />
        )}
      </View>
      {children}
      <View
        style={[
          styles.buttons,
          size &&
            size.height < MIN_HEIGHT_FOR_BUTTON_COLUMN &&
            styles.buttonRow,
        ]}
      >
        <IconButton
          icon="add"
          label={t('map.zoomIn')}
          disabled={zoom >= MAX_VIEW_ZOOM}
          onPress={() => changeZoom(1)}
        />
        <IconButton
          icon="remove"
          label={t('map.zoomOut')}
          disabled={zoom <= minZoom}
          onPress={() => changeZoom(-1)}
        />
        {userPosition && (
          <IconButton
            variant="primary"
            icon="my-location"
            label={t('map.recenter')}
            onPress={() => moveCamera({ center: userPosition, zoom })}
          />
        )}
      </View>
      <AppText
        variant="caption"
        color="mutedText"
        maxFontSizeMultiplier={1.3}
        style={styles.attribution}
      >
        {uniq(
          compact([config.tiles?.attribution, t('map.osmAttribution')]),
        ).join(' · ')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  canvas: { flex: 1, overflow: 'hidden' },
  map: { position: 'absolute' },
  buttons: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.md,
    gap: SPACING.sm,
  },
  buttonRow: { flexDirection: 'row', bottom: SPACING.xl },
  attribution: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '80%',
    paddingHorizontal: SPACING.sm,
    borderTopRightRadius: SPACING.sm,
    backgroundColor: colors.card,
  },
}));
