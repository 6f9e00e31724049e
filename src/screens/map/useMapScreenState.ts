import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useMapCamera } from '../../components/map/useMapCamera';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { Resource, ResourceCategory } from '../../models/resource';
import { MIN_TILE_ZOOM } from '../../models/tile';
import {
  getCoordinatesAtOffset,
  getZoomToInclude,
} from '../../models/viewport';
import type { MapTabParams } from '../../navigation/routes/mapRoutes';
import type { TabParams } from '../../navigation/types';
import { useResourceStore } from '../../stores/mapStore';

const STREET_ZOOM = 15;
// A selected pin sits this fraction of the map's height above the center, clear of the sheet.
const SELECTION_OFFSET_RATIO = 0.34;

export function useMapScreenState() {
  const { params } = useRoute<RouteProp<TabParams, 'Map'>>();
  const mapCamera = useMapCamera({
    center: params?.focus ?? params?.resource,
    zoom: STREET_ZOOM,
    minZoom: MIN_TILE_ZOOM,
  });
  const { camera, viewport, moveCamera } = mapCamera;
  const { center, zoom } = viewport ?? camera;
  const index = useResourceStore(state => state.index);
  const [categories, setCategories] = useState<ResourceCategory[]>([]);
  const [query, setQuery] = useState('');
  const [isListVisible, setIsListVisible] = useState(false);
  const [selectedResource, setSelectedResource] = useState<Resource | null>(
    null,
  );

  function showList(nextQuery: string): void {
    // The list replaces the map, which must return at the same position.
    moveCamera({ center, zoom });
    setQuery(nextQuery);
    setSelectedResource(null);
    setIsListVisible(true);
  }

  function showMap(): void {
    Keyboard.dismiss();
    setQuery('');
    setSelectedResource(null);
    setIsListVisible(false);
  }

  function showAllResources(): void {
    setCategories([]);
    showList('');
  }

  function selectResource(resource: Resource): void {
    const target = { center: resource, zoom: Math.max(zoom, STREET_ZOOM) };
    const offset = {
      x: 0,
      y: (viewport?.height ?? 0) * SELECTION_OFFSET_RATIO,
    };
    showMap();
    setSelectedResource(resource);
    moveCamera({ ...target, center: getCoordinatesAtOffset(target, offset) });
  }

  /** Zooms out if the nearest match lies outside the map. */
  function applyFilter(nextCategories: ResourceCategory[]): void {
    setCategories(nextCategories);
    setSelectedResource(null);
    const match = index?.findNearest(center, {
      limit: 1,
      categories: nextCategories,
    })[0];
    if (match && viewport) {
      moveCamera({
        center,
        zoom: Math.max(
          getZoomToInclude(viewport, match.resource),
          MIN_TILE_ZOOM,
        ),
      });
    }
  }

  const applyParams = useEffectEvent((request: MapTabParams) => {
    if (request.resource) {
      selectResource(request.resource);
    } else if (request.focus) {
      showMap();
      moveCamera({ center: request.focus, zoom: STREET_ZOOM });
    } else if (request.isListVisible) {
      showAllResources();
    }
  });
  const isMeasured = viewport !== null;
  useEffect(() => {
    if (params && isMeasured) {
      applyParams(params);
    }
  }, [params, isMeasured]);
  useHardwareBack(selectedResource || isListVisible ? showMap : null);

  return {
    mapCamera,
    mapCenter: center,
    categories,
    query,
    isListVisible,
    selectedResource,
    showList,
    showMap,
    showAllResources,
    selectResource,
    applyFilter,
  };
}
