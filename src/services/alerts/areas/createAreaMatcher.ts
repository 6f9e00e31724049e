import { iso1A2Code } from '@rapideditor/country-coder';
import type { Alert, AlertArea, AreaMatch } from '../../../models/alert';
import { getCountryName } from '../../../models/country';
import type { WatchedArea } from '../../../models/watchedArea';
import { normalizeName } from '../../../utils/normalizeName';
import type { CountyAtlas } from './CountyAtlas';
import { circleIntersectsBox, polygonIntersectsBox } from './shapes';
import { getStateFipsCode } from './usStates';

const MATCH_PRECEDENCE: AreaMatch[] = [
  'confirmed',
  'unconfirmed',
  'deselected',
];

/** Some providers list several districts in one area name. */
export function splitAreaName(name: string): string[] {
  return name
    .split(/[;,]/)
    .map(part => part.trim())
    .filter(Boolean);
}

/** Returns a function that decides whether an alert applies to `watchedArea`. */
export function createAreaMatcher(
  watchedArea: WatchedArea,
  atlas: CountyAtlas | null,
): (alert: Alert) => AreaMatch {
  const { boxes, countyCodes, countryCode } = watchedArea;
  const stateCodes = countyCodes.map(getStateFipsCode);
  const selectedNames = new Set(watchedArea.selectedNames.map(normalizeName));
  const deselectedNames = new Set(watchedArea.deselectedNames);
  const countryName = countryCode && getCountryName(countryCode);

  function isSelected({ name, countries }: AlertArea): boolean {
    return (
      selectedNames.size > 0 &&
      !countries &&
      splitAreaName(name).some(part => selectedNames.has(normalizeName(part)))
    );
  }

  function matchUnselectedName(name: string): AreaMatch {
    const parts = splitAreaName(name);
    const isDeselected =
      parts.length > 0 &&
      name !== countryName &&
      parts.every(part => deselectedNames.has(part));
    return isDeselected ? 'deselected' : 'unconfirmed';
  }

  function matchCounties(alertCountyCodes: string[]): AreaMatch {
    const codesInState = alertCountyCodes.filter(code =>
      stateCodes.includes(getStateFipsCode(code)),
    );
    // County 000 is the whole state.
    if (
      codesInState.some(
        code => countyCodes.includes(code) || code.endsWith('000'),
      )
    ) {
      return 'confirmed';
    }
    // A county that is newer than the atlas could be the user's.
    return codesInState.every(code => atlas?.hasCounty(code))
      ? 'outside'
      : 'unconfirmed';
  }

  function matchArea(area: AlertArea): AreaMatch {
    if (isSelected(area)) {
      return 'confirmed';
    }
    const { polygons = [], circles = [] } = area;
    if (boxes.length > 0 && polygons.length + circles.length > 0) {
      const isInside = boxes.some(
        box =>
          polygons.some(polygon => polygonIntersectsBox(polygon, box)) ||
          circles.some(circle => circleIntersectsBox(circle, box)),
      );
      return isInside ? 'confirmed' : 'outside';
    }
    if (boxes.length > 0 && area.countyCodes?.length) {
      return matchCounties(area.countyCodes);
    }
    if (area.countries) {
      const isInCountry =
        countryCode !== null &&
        area.countries.some(
          country =>
            iso1A2Code(country, { level: 'territory' }) === countryCode,
        );
      return isInCountry ? 'unconfirmed' : 'outside';
    }
    return matchUnselectedName(area.name);
  }

  return alert => {
    const matches = alert.areas.map(matchArea);
    return MATCH_PRECEDENCE.find(match => matches.includes(match)) ?? 'outside';
  };
}
