import { at, groupBy, memoize } from 'es-toolkit';
import { around } from 'geokdbush';
import type KDBush from 'kdbush';
import type { Clock } from '../../device/clock';
import { t } from '../../i18n';
import { getDistanceMeters, type BoundingBox } from '../../models/geometry';
import type { Coordinates } from '../../models/location';
import {
  CATEGORY_BY_KIND,
  RESOURCE_CATEGORIES,
  type NearbyResource,
  type Resource,
  type ResourceCategory,
  type ResourceKind,
  type ResourcePin,
} from '../../models/resource';
import { normalizeName } from '../../utils/normalizeName';
import { buildPointTree } from './buildPointTree';
import { clusterResources } from './clusterResources';
import { runIncrementally, type IncrementalTask } from './incrementalTask';

interface CategoryIndex {
  category: ResourceCategory;
  resources: Resource[];
  tree: KDBush;
  /** Filled by `prepareSearch`, or on demand by an earlier search. */
  searchTexts: (string | undefined)[];
  /** Set by `prepareSearch`. One scan of it rules out a category with no match. */
  joinedSearchText?: string;
}

interface NearestOptions {
  limit: number;
  /** Empty means every category. */
  categories?: ResourceCategory[];
  /** Each of its words must occur in the name or the kind. */
  query?: string;
}

const getKindSearchText = memoize((kind: ResourceKind) =>
  normalizeName(
    `${t(`resources.kinds.${kind}`)} ${t(`resources.categories.${CATEGORY_BY_KIND[kind]}`)}`,
  ),
);

function getSearchText(
  { resources, searchTexts }: CategoryIndex,
  resourceIndex: number,
): string {
  const { name, kind } = resources[resourceIndex]!;
  return (searchTexts[resourceIndex] ??=
    `${normalizeName(name)} ${getKindSearchText(kind)}`);
}

function includesWords(text: string, words: string[]): boolean {
  return words.every(word => text.includes(word));
}

function createMatcher(index: CategoryIndex, words: string[]) {
  return (resourceIndex: number) =>
    includesWords(getSearchText(index, resourceIndex), words);
}

function* fillSearchTexts(indexes: CategoryIndex[]): IncrementalTask<void> {
  for (const index of indexes) {
    for (const resourceIndex of index.resources.keys()) {
      getSearchText(index, resourceIndex);
      yield;
    }
    index.joinedSearchText = index.searchTexts.join(' ');
  }
}

/** An immutable spatial index with one k-d tree per category, so that a filter scans nothing. */
export class ResourceIndex {
  private constructor(private readonly categoryIndexes: CategoryIndex[]) {}

  static async buildIndex(
    allResources: Resource[],
    clock: Pick<Clock, 'yieldThread'>,
  ): Promise<ResourceIndex> {
    const groups = groupBy(allResources, resource => resource.category);
    const categoryIndexes: CategoryIndex[] = [];
    for (const category of RESOURCE_CATEGORIES.filter(name => name in groups)) {
      const resources = groups[category];
      categoryIndexes.push({
        category,
        resources,
        tree: buildPointTree(resources),
        searchTexts: new Array(resources.length).fill(undefined),
      });
      await clock.yieldThread();
    }
    return new ResourceIndex(categoryIndexes);
  }

  /** Normalizes every name in time slices, so that the first search does not block the JS thread. */
  prepareSearch(
    clock: Pick<Clock, 'getMonotonicTime' | 'yieldThread'>,
  ): Promise<void> {
    return runIncrementally(fillSearchTexts(this.categoryIndexes), clock);
  }

  findNearest(
    origin: Coordinates,
    { limit, categories = [], query = '' }: NearestOptions,
  ): NearbyResource[] {
    const words = normalizeName(query).split(' ').filter(Boolean);
    return this.selectCategories(categories)
      .filter(
        ({ joinedSearchText }) =>
          !joinedSearchText || includesWords(joinedSearchText, words),
      )
      .flatMap(index => {
        const isMatch =
          words.length > 0 ? createMatcher(index, words) : undefined;
        return at(
          index.resources,
          around(index.tree, origin.lon, origin.lat, limit, undefined, isMatch),
        );
      })
      .map(resource => ({
        resource,
        distanceMeters: getDistanceMeters(origin, resource),
      }))
      .sort((first, second) => first.distanceMeters - second.distanceMeters)
      .slice(0, limit);
  }

  /** Empty `categories` means every category. */
  findPins(
    bbox: BoundingBox,
    zoom: number,
    categories: ResourceCategory[] = [],
  ): ResourcePin[] {
    const visibleResources: Resource[] = [];
    for (const { resources, tree } of this.selectCategories(categories)) {
      // The traversal order is fixed, which keeps the clusters stable while the viewport moves.
      tree
        .range(...bbox)
        .forEach(index => visibleResources.push(resources[index]!));
    }
    return clusterResources(visibleResources, zoom);
  }

  private selectCategories(categories: ResourceCategory[]): CategoryIndex[] {
    return this.categoryIndexes.filter(
      ({ category }) =>
        categories.length === 0 || categories.includes(category),
    );
  }
}
