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
import { buildPointTree } from './buildPointTree';
import { clusterResources } from './clusterResources';
import { normalizeName } from '../../utils/normalizeName';

interface CategoryIndex {
  category: ResourceCategory;
  resources: Resource[];
  tree: KDBush;
  /** Filled on demand by searches. */
  searchTexts: (string | undefined)[];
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

function createMatcher(
  { resources, searchTexts }: CategoryIndex,
  words: string[],
) {
  return (index: number) => {
    const { name, kind } = resources[index]!;
    const text = (searchTexts[index] ??=
      `${normalizeName(name)} ${getKindSearchText(kind)}`);
    return words.every(word => text.includes(word));
  };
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

  findNearest(
    origin: Coordinates,
    { limit, categories = [], query = '' }: NearestOptions,
  ): NearbyResource[] {
    const words = normalizeName(query).split(' ').filter(Boolean);
    return this.selectCategories(categories)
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
      // A fixed order keeps the clusters stable while the viewport moves.
      for (const index of new Uint32Array(tree.range(...bbox)).sort()) {
        visibleResources.push(resources[index]!);
      }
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
