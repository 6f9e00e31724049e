import { clamp } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MapViewProps } from '../../../device/mapView';
import { getTileRange, MAX_TILE_ZOOM } from '../../../models/tile';
import { getViewportBounds } from '../../../models/viewport';
import { createStyles } from '../../../theme';
import { listMarkers } from '../markers';
import { AnimatedMarker } from './AnimatedMarker';
import { TileLayer } from './TileLayer';
import { REPORT_DISTANCE_PIXELS, useAnimatedCamera } from './useAnimatedCamera';

const PRELOAD_MARGIN_PIXELS = 1.5 * REPORT_DISTANCE_PIXELS;

/** A map of plain React Native views, which needs no map SDK and writes no plaintext tile. */
export function TileMapView(props: MapViewProps) {
  const { size, minZoom, tileSource, onViewportChange } = props;
  const styles = useStyles();
  const { pose, renderedCamera, gesture } = useAnimatedCamera(props);
  const viewport = useMemo(
    () => ({ ...renderedCamera, ...size }),
    [renderedCamera, size],
  );
  useEffect(() => onViewportChange(viewport), [onViewportChange, viewport]);
  const markers = useMemo(() => listMarkers(props), [props]);

  const bounds = getViewportBounds(viewport, PRELOAD_MARGIN_PIXELS);
  const tileZoom = clamp(Math.round(viewport.zoom), minZoom, MAX_TILE_ZOOM);
  // The parent level lies beneath, so that a change of zoom never flashes blank.
  const layerZooms = [tileZoom - 1, tileZoom].filter(zoom => zoom >= minZoom);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.map, size]}>
        {layerZooms.map(zoom => (
          <TileLayer
            key={zoom}
            range={getTileRange(bounds, zoom)}
            pose={pose}
            tileSource={tileSource}
          />
        ))}
        <View style={styles.dimmingOverlay} />
        {markers.map(marker => (
          <AnimatedMarker key={marker.key} marker={marker} pose={pose} />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.border },
  dimmingOverlay: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.page,
    opacity: isDark ? 0.3 : 0,
    pointerEvents: 'none',
  },
}));
