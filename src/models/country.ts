import { borders, feature, iso1A2Code } from '@rapideditor/country-coder';
import countryNames from 'countries-list/minimal/countries.en.min.json';
import type { Coordinates } from './location';

// Home names the country at launch, and country-coder loads every border on first use.
const COUNTRY_NAMES = new Map(Object.entries(countryNames));
const GROUPING_CODES = ['EU', 'FX', 'UN'];

/** Returns null on the high seas. */
export function findCountryCode({ lat, lon }: Coordinates): string | null {
  return iso1A2Code([lon, lat], { level: 'territory' });
}

export function getCountryName(countryCode: string): string {
  return (
    COUNTRY_NAMES.get(countryCode) ??
    feature(countryCode)?.properties.nameEn ??
    countryCode
  );
}

export function listCountryCodes(): string[] {
  return borders.features
    .flatMap(region => region.properties.iso1A2 ?? [])
    .filter(code => !GROUPING_CODES.includes(code));
}

/** The ISO codes and common abbreviations, such as GB, GBR and UK. */
export function listCountryAliases(countryCode: string): string[] {
  const { iso1A3 = countryCode, aliases = [] } =
    feature(countryCode)?.properties ?? {};
  return [countryCode, iso1A3, ...aliases];
}
