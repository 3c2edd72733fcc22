import { emojiFlag, feature, iso1A2Code } from '@rapideditor/country-coder';
import type { Coordinate } from './coordinate';

/** The ISO 3166-1 alpha-2 code from bundled borders, or null at sea. */
export function findCountryCode({ lat, lon }: Coordinate): string | null {
  return iso1A2Code([lon, lat], { level: 'territory' });
}

export function getCountryName(countryCode: string): string {
  return feature(countryCode)?.properties.nameEn ?? countryCode;
}

export function getCountryFlag(countryCode: string): string {
  return emojiFlag(countryCode) ?? '🏳️';
}
