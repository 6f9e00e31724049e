import { uniq } from 'es-toolkit/array';
import { findCountryCode } from '../../../models/country';
import { getDistanceMeters, type BoundingBox } from '../../../models/geometry';
import type { Coordinates, LocationFix } from '../../../models/location';
import type { WatchedArea } from '../../../models/watchedArea';
import type { CountyAtlas } from './CountyAtlas';
import { expandBox } from './shapes';

const MIN_FIX_MARGIN_METERS = 50;
const LAST_POSITION_MARGIN_METERS = 1000;
// Beyond this distance from where a selection was made, the user may be in an area they deselected.
const SELECTION_RANGE_METERS = 30_000;

export interface AreaSelection {
  selectedNames: string[];
  deselectedNames: string[];
  /** Where the phone was when the selection was saved. */
  position: Coordinates | null;
}

interface AreaInputs {
  countryCode: string | null;
  fix: Omit<LocationFix, 'measuredAt'> | null;
  /** Null outside the United States and its territories. */
  atlas: CountyAtlas | null;
  lastPosition?: Coordinates | null;
  regionBoxes?: BoundingBox[];
  selection?: AreaSelection;
}

function createBoxAround(
  { lat, lon }: Coordinates,
  marginMeters: number,
): BoundingBox {
  return expandBox([lon, lat, lon, lat], marginMeters);
}

/** Samples the corners, edge midpoints and center of the box. */
function isBoxInCountry(
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
  countryCode: string,
): boolean {
  return [minLon, (minLon + maxLon) / 2, maxLon].some(lon =>
    [minLat, (minLat + maxLat) / 2, maxLat].some(
      lat => findCountryCode({ lat, lon }) === countryCode,
    ),
  );
}

function locateUser({
  countryCode,
  fix,
  lastPosition,
  regionBoxes = [],
  selection,
}: AreaInputs): Pick<WatchedArea, 'source' | 'boxes'> {
  if (fix) {
    return {
      source: 'location',
      boxes: [
        createBoxAround(
          fix,
          Math.max(fix.accuracyMeters, MIN_FIX_MARGIN_METERS),
        ),
      ],
    };
  }
  const isInCountry = (box: BoundingBox) =>
    countryCode === null || isBoxInCountry(box, countryCode);
  const lastBox =
    lastPosition && createBoxAround(lastPosition, LAST_POSITION_MARGIN_METERS);
  if (lastBox && isInCountry(lastBox)) {
    return { source: 'lastLocation', boxes: [lastBox] };
  }
  const boxes = regionBoxes.filter(isInCountry);
  if (boxes.length > 0) {
    return { source: 'regions', boxes };
  }
  return {
    source: selection?.selectedNames.length ? 'selection' : 'none',
    boxes: [],
  };
}

export function resolveWatchedArea(inputs: AreaInputs): WatchedArea {
  const { countryCode, atlas, selection } = inputs;
  const { source, boxes } = locateUser(inputs);
  const selectedNames = selection?.selectedNames ?? [];
  const selectedCounties =
    atlas && selectedNames.length > 0
      ? atlas.findCountiesByName(selectedNames)
      : [];
  const position = inputs.fix ?? inputs.lastPosition;
  const hasTraveled =
    position &&
    selection?.position &&
    getDistanceMeters(position, selection.position) > SELECTION_RANGE_METERS;
  return {
    countryCode,
    source,
    boxes: [...boxes, ...selectedCounties.flatMap(county => county.boxes)],
    countyCodes: uniq([
      ...boxes.flatMap(box => atlas?.findCountyCodes(box) ?? []),
      ...selectedCounties.map(county => county.code),
    ]),
    selectedNames,
    deselectedNames: selection && !hasTraveled ? selection.deselectedNames : [],
  };
}
