import type { Coordinates } from './location';

export const RESOURCE_CATEGORIES = [
  'shelter',
  'hospital',
  'fire',
  'police',
  'pharmacy',
  'water',
  'foodbank',
  'fuel',
  'repair',
] as const;

export type ResourceCategory = (typeof RESOURCE_CATEGORIES)[number];

export const CATEGORY_BY_KIND = {
  emergencyShelter: 'shelter',
  socialShelter: 'shelter',
  assemblyPoint: 'shelter',
  hospital: 'hospital',
  fireStation: 'fire',
  policeStation: 'police',
  pharmacy: 'pharmacy',
  drinkingWater: 'water',
  waterPoint: 'water',
  tap: 'water',
  well: 'water',
  spring: 'water',
  foodBank: 'foodbank',
  soupKitchen: 'foodbank',
  fuelStation: 'fuel',
  carRepair: 'repair',
  tireShop: 'repair',
  motorcycleRepair: 'repair',
} as const satisfies Record<string, ResourceCategory>;

export type ResourceKind = keyof typeof CATEGORY_BY_KIND;

export type WaterSafety = 'drinkable' | 'boil' | 'unsafe' | 'unknown';

export interface Resource extends Coordinates {
  /** OpenStreetMap type and id, such as "way/123": ids repeat across types. */
  id: string;
  category: ResourceCategory;
  kind: ResourceKind;
  name: string;
  /** Validated numbers joined by "; ". Read it with `parsePhoneNumbers`. */
  phone?: string;
  /** OpenStreetMap `opening_hours` syntax. */
  hours?: string;
  address?: string;
  waterSafety?: WaterSafety;
  /** Who a shelter or food bank admits. */
  audience?: string;
  hasEmergencyDepartment?: boolean;
  regionId: string;
  /** Epoch milliseconds. */
  updatedAt: number;
}

export interface NearbyResource {
  resource: Resource;
  distanceMeters: number;
}

export interface ResourcePin extends Coordinates {
  id: string;
  resourceCount: number;
  /** Null for a cluster. */
  resource: Resource | null;
}

export type OverpassFailure =
  'unreachable' | 'serverBusy' | 'queryFailed' | 'tooLarge' | 'invalidResponse';

export type RefreshStatus = 'refreshing' | 'saveFailed' | OverpassFailure;

export function createResourcePin(resource: Resource): ResourcePin {
  const { id, lat, lon } = resource;
  return { id, lat, lon, resourceCount: 1, resource };
}

/** A deep link to the system maps app. */
export function getDirectionsUrl(
  { lat, lon, name }: Resource,
  platform: 'android' | 'ios',
): string {
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  if (platform === 'ios') {
    return `maps://?daddr=${position}`;
  }
  // Parentheses delimit the label even when encoded, and a lone surrogate cannot be encoded.
  const label = encodeURIComponent(name.replace(/[()\ud800-\udfff]/g, ''));
  return `geo:${position}?q=${position}(${label})`;
}
