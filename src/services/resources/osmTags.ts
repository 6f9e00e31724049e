import { mapValues } from 'es-toolkit';
import {
  CATEGORY_BY_KIND,
  type ResourceKind,
  type WaterSafety,
} from '../../models/resource';

export type Tags = Partial<Record<string, string>>;

type TagRule = [
  kind: ResourceKind,
  key: string,
  value: string,
  requiredKey?: string,
];

/**
 * Drives both the query and the classification; the first match wins.
 * `amenity=shelter` is absent because it mostly marks bus shelters.
 */
export const TAG_RULES: TagRule[] = [
  ['hospital', 'amenity', 'hospital'],
  ['fireStation', 'amenity', 'fire_station'],
  ['policeStation', 'amenity', 'police'],
  ['pharmacy', 'amenity', 'pharmacy'],
  ['fuelStation', 'amenity', 'fuel'],
  ['hospital', 'healthcare', 'hospital'],
  ['pharmacy', 'healthcare', 'pharmacy'],
  ['emergencyShelter', 'emergency:social_facility', 'shelter'],
  ['socialShelter', 'social_facility', 'shelter'],
  ['assemblyPoint', 'emergency', 'assembly_point'],
  ['foodBank', 'social_facility', 'food_bank'],
  ['foodBank', 'amenity', 'food_bank'],
  ['soupKitchen', 'social_facility', 'soup_kitchen'],
  ['tap', 'man_made', 'water_tap', 'drinking_water'],
  ['well', 'man_made', 'water_well', 'drinking_water'],
  ['spring', 'natural', 'spring', 'drinking_water'],
  ['drinkingWater', 'amenity', 'drinking_water'],
  ['waterPoint', 'amenity', 'water_point'],
  ['carRepair', 'shop', 'car_repair'],
  ['tireShop', 'shop', 'tyres'],
  ['motorcycleRepair', 'shop', 'motorcycle_repair'],
];

const LIFECYCLE_PREFIXES = ['disused', 'abandoned', 'demolished', 'was'];
const INOPERATIVE_STATUSES = [
  'broken',
  'closed',
  'non_operational',
  'out_of_order',
];

/** Mappers type values such as "No" and "private " by hand. */
export function normalizeKeyword(keyword: string): string {
  return keyword.normalize('NFKC').trim().toLowerCase();
}

function normalizeTags(tags: Tags): Tags {
  return mapValues(tags, value => value && normalizeKeyword(value));
}

/** Mappers close a place by prefixing `amenity`, and often leave its `healthcare` tag. */
function hasLeftoverHealthcareTag(tags: Tags): boolean {
  const { amenity, healthcare } = tags;
  return (
    healthcare !== undefined &&
    amenity !== healthcare &&
    LIFECYCLE_PREFIXES.some(prefix => tags[`${prefix}:amenity`] === healthcare)
  );
}

function isUnavailable(tags: Tags): boolean {
  return (
    tags.access === 'private' ||
    tags.access === 'no' ||
    tags.disused === 'yes' ||
    tags.abandoned === 'yes' ||
    INOPERATIVE_STATUSES.includes(tags.operational_status ?? '') ||
    hasLeftoverHealthcareTag(tags) ||
    /\((historical|closed)\)/.test(tags.name ?? '')
  );
}

/** Returns null for an element that the app must not offer as a resource. */
export function findResourceKind(rawTags: Tags): ResourceKind | null {
  const tags = normalizeTags(rawTags);
  const kind = TAG_RULES.find(
    ([, key, value, requiredKey]) =>
      tags[key] === value && (!requiredKey || tags[requiredKey]),
  )?.[0];
  if (!kind || isUnavailable(tags)) {
    return null;
  }
  // `drinkable` is the deprecated name of `drinking_water`.
  const isUndrinkable =
    CATEGORY_BY_KIND[kind] === 'water' &&
    (tags.drinking_water ?? tags.drinkable) === 'no';
  return isUndrinkable ? null : kind;
}

export function getWaterSafety(rawTags: Tags): WaterSafety {
  const tags = normalizeTags(rawTags);
  if (tags['drinking_water:legal'] === 'no') {
    return 'unsafe';
  }
  // Only the two amenity rules match without the tag, and both imply "yes".
  switch (tags.drinking_water ?? 'yes') {
    case 'yes':
    case 'treated':
      return 'drinkable';
    case 'boil':
    case 'untreated':
      return 'boil';
    default:
      return 'unknown';
  }
}
