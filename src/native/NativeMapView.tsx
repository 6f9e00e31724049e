import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, UrlTile } from 'react-native-maps';
import { listMarkers } from '../components/map/markers';
import type { MapViewProps, TileOverlay } from '../device/mapView';
import { MAX_TILE_ZOOM, TILE_SIZE } from '../models/tile';
import { MAX_VIEW_ZOOM, type Camera, type Viewport } from '../models/viewport';
import {
  convertToRegion,
  convertToViewport,
  listOverlayTiles,
} from './mapGeometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Apple Maps zooms further than MAX_VIEW_ZOOM, and the overlay is blank beyond its `maximumZ`.
const MAX_OVERLAY_ZOOM = 22;

/** react-native-maps, with the stored tiles in place of the vendor's base map. */
export function NativeMapView(props: MapViewProps) {
  const { camera, size, minZoom, tileSource, onViewportChange } = props;
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [viewport, setViewport] = useState<Viewport>({ ...camera, ...size });
  const [initialRegion] = useState(() => convertToRegion(viewport));
  const [overlay, setOverlay] = useState<TileOverlay | null>(null);

  // An effect event, so that a change of size does not undo the user's panning.
  const moveToCamera = useEffectEvent((target: Camera) =>
    mapRef.current?.animateToRegion(convertToRegion({ ...target, ...size })),
  );
  useEffect(() => {
    if (isMapReady) {
      moveToCamera(camera);
    }
  }, [camera, isMapReady]);

  useEffect(() => onViewportChange(viewport), [onViewportChange, viewport]);

  useEffect(() => {
    const controller = new AbortController();
    tileSource
      .exportTiles(listOverlayTiles(viewport), controller.signal)
      .then(nextOverlay => nextOverlay && setOverlay(nextOverlay));
    return () => controller.abort();
  }, [tileSource, viewport]);

  return (
    <MapView
      ref={mapRef}
      style={size}
      initialRegion={initialRegion}
      {...(Platform.OS === 'android' && {
        mapType: 'none',
        minZoomLevel: minZoom,
        maxZoomLevel: MAX_VIEW_ZOOM,
      })}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsMapReady(true)}
      onRegionChangeComplete={region =>
        setViewport(convertToViewport(region, size))
      }
    >
      {overlay && (
        // The native overlay remembers missing tiles, so it is remounted when files are added.
        <UrlTile
          key={overlay.revision}
          urlTemplate={`file://${overlay.directory}/{z}/{x}/{y}`}
          tileCachePath={overlay.directory}
          tileSize={TILE_SIZE}
          maximumNativeZ={MAX_TILE_ZOOM}
          maximumZ={MAX_OVERLAY_ZOOM}
          offlineMode
          shouldReplaceMapContent
        />
      )}
      {listMarkers(props).map(
        ({ key, position, label, symbol, onPress }, index) => (
          <Marker
            key={key}
            coordinate={{ latitude: position.lat, longitude: position.lon }}
            anchor={CENTER_ANCHOR}
            zIndex={index}
            accessibilityLabel={label}
            accessibilityRole={onPress ? 'button' : 'image'}
            onPress={onPress}
          >
            {symbol}
          </Marker>
        ),
      )}
    </MapView>
  );
}
