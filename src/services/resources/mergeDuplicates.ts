import { at, groupBy, partition, toMerged } from 'es-toolkit';
import { around } from 'geokdbush';
import { getDistanceMeters } from '../../models/geometry';
import type { Resource } from '../../models/resource';
import { buildPointTree } from './buildPointTree';
import type { IncrementalTask } from './incrementalTask';
import { normalizeName } from '../../utils/normalizeName';

const MERGE_RADIUS_METERS = {
  hospital: { named: 300, unnamed: 75 },
  nodeAndOutline: { named: 150, unnamed: 50 },
  // Two branches of one brand can face each other across a road.
  sameElementType: { named: 25, unnamed: 10 },
};
const SEARCH_RADIUS_KM = MERGE_RADIUS_METERS.hospital.named / 1000;
const MAX_NEIGHBOR_COUNT = 32;

function getElementType(resource: Resource): string | undefined {
  return resource.id.split('/')[0];
}

function getMergeRadii(first: Resource, second: Resource) {
  if (first.kind === 'hospital') {
    return MERGE_RADIUS_METERS.hospital;
  }
  return getElementType(first) === getElementType(second)
    ? MERGE_RADIUS_METERS.sameElementType
    : MERGE_RADIUS_METERS.nodeAndOutline;
}

function isDuplicate(first: Resource, second: Resource): boolean {
  if (first.waterSafety !== second.waterSafety) {
    return false;
  }
  const radii = getMergeRadii(first, second);
  const distanceMeters = getDistanceMeters(first, second);
  return first.name && second.name
    ? distanceMeters <= radii.named &&
        normalizeName(first.name) === normalizeName(second.name)
    : distanceMeters <= radii.unnamed;
}

function* mergeResourcesOfKind(
  resources: Resource[],
): IncrementalTask<Resource[]> {
  // Named resources go first, so that they absorb the unnamed.
  const candidates = partition(resources, ({ name }) => name !== '').flat();
  const tree = buildPointTree(candidates);
  const pending = new Set(candidates);
  const mergedResources: Resource[] = [];
  for (const resource of pending) {
    pending.delete(resource);
    const { lon, lat } = resource;
    const indexes = around(
      tree,
      lon,
      lat,
      MAX_NEIGHBOR_COUNT,
      SEARCH_RADIUS_KM,
    );
    let merged = resource;
    for (const neighbor of at(candidates, indexes)) {
      if (pending.has(neighbor) && isDuplicate(resource, neighbor)) {
        pending.delete(neighbor);
        merged = toMerged(neighbor, merged);
      }
    }
    mergedResources.push(merged);
    yield;
  }
  return mergedResources;
}

/** Merges elements that describe one facility. An unnamed input has an empty `name`. */
export function* mergeDuplicates(
  resources: Resource[],
): IncrementalTask<Resource[]> {
  const mergedGroups: Resource[][] = [];
  for (const group of Object.values(groupBy(resources, ({ kind }) => kind))) {
    mergedGroups.push(yield* mergeResourcesOfKind(group));
  }
  return mergedGroups.flat();
}
