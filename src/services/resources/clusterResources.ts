import Supercluster, { type PointFeature } from 'supercluster';
import type { Coordinates } from '../../models/location';
import {
  createResourcePin,
  type Resource,
  type ResourcePin,
} from '../../models/resource';
import { TILE_SIZE } from '../../models/tile';

const CLUSTER_RADIUS_PIXELS = 48;
// A square cell's diagonal is within the cluster radius.
const CELL_PIXELS = 32;
const MAX_CLUSTER_ZOOM = 17;

/** The resources in one grid cell, at the position of the first. */
interface Cell extends Coordinates {
  firstResource: Resource;
  resourceCount: number;
}

export function convertToFeature<Point extends Coordinates>(
  point: Point,
): PointFeature<Point> {
  return {
    type: 'Feature',
    properties: point,
    geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
  };
}

/** Bounds the input to Supercluster by the size of the view instead of the resource count. */
function groupIntoCells(resources: Resource[], level: number): Cell[] {
  const columnCount = (TILE_SIZE * 2 ** level) / CELL_PIXELS;
  const cellsPerDegree = columnCount / 360;
  const cells = new Map<number, Cell>();
  resources.forEach(resource => {
    const { lat, lon } = resource;
    const row = Math.floor((lat + 90) * cellsPerDegree);
    const cellIndex =
      row * columnCount + Math.floor((lon + 180) * cellsPerDegree);
    const cell = cells.get(cellIndex);
    if (cell) {
      cell.resourceCount += 1;
    } else {
      cells.set(cellIndex, {
        lat,
        lon,
        firstResource: resource,
        resourceCount: 1,
      });
    }
  });
  return [...cells.values()];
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
  return new Supercluster<Cell, Pick<Cell, 'resourceCount'>>({
    minZoom: level,
    maxZoom: level,
    radius: CLUSTER_RADIUS_PIXELS,
    extent: TILE_SIZE,
    map: ({ resourceCount }) => ({ resourceCount }),
    reduce(cluster, cell) {
      cluster.resourceCount += cell.resourceCount;
    },
  })
    .load(groupIntoCells(resources, level).map(convertToFeature))
    .getClusters([-180, -90, 180, 90], level)
    .map(({ properties, geometry }) => {
      const { resourceCount } = properties;
      if ('firstResource' in properties && resourceCount === 1) {
        return createResourcePin(properties.firstResource);
      }
      const [lon = 0, lat = 0] = geometry.coordinates;
      return {
        id: `cluster/${lon}/${lat}`,
        lat,
        lon,
        resourceCount,
        resource: null,
      };
    });
}
