import { borders, feature, iso1A2Code } from '@rapideditor/country-coder';
import type { Coordinates } from './location';

/** Returns null on the high seas. */
export function findCountryCode({ lat, lon }: Coordinates): string | null {
  return iso1A2Code([lon, lat], { level: 'territory' });
}

export function getCountryName(countryCode: string): string {
  return feature(countryCode)?.properties.nameEn ?? countryCode;
}

export function listCountryCodes(): string[] {
  return borders.features.flatMap(region => region.properties.iso1A2 ?? []);
}

/** The ISO codes and common abbreviations, such as GB, GBR and UK. */
export function listCountryAliases(countryCode: string): string[] {
  const { iso1A3 = countryCode, aliases = [] } =
    feature(countryCode)?.properties ?? {};
  return [countryCode, iso1A3, ...aliases];
}
