import Supercluster, { type PointFeature } from 'supercluster';
import {
  createResourcePin,
  type Resource,
  type ResourcePin,
} from '../../models/resource';
import { TILE_SIZE } from '../../models/tile';

const CLUSTER_RADIUS_PIXELS = 48;
const MAX_CLUSTER_ZOOM = 17;

export function convertToFeature(resource: Resource): PointFeature<Resource> {
  return {
    type: 'Feature',
    properties: resource,
    geometry: { type: 'Point', coordinates: [resource.lon, resource.lat] },
  };
}

/** Clusters one zoom level only: a full hierarchy would block the JS thread on each filter change. */
export function clusterResources(
  resources: Resource[],
  zoom: number,
): ResourcePin[] {
  const level = Math.round(zoom);
  if (level > MAX_CLUSTER_ZOOM) {
    return resources.map(createResourcePin);
  }
  return new Supercluster<Resource, object>({
    minZoom: level,
    maxZoom: level,
    radius: CLUSTER_RADIUS_PIXELS,
    extent: TILE_SIZE,
  })
    .load(resources.map(convertToFeature))
    .getClusters([-180, -90, 180, 90], level)
    .map(({ properties, geometry }) => {
      if (!('cluster' in properties)) {
        return createResourcePin(properties);
      }
      const [lon = 0, lat = 0] = geometry.coordinates;
      return {
        id: `cluster/${lon}/${lat}`,
        lat,
        lon,
        resourceCount: properties.point_count,
        resource: null,
      };
    });
}
