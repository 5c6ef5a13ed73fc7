import { toSearchKey } from '@/lib/text';

const STREET_TYPE_PATTERN =
  /(strasse|str|street|weg|allee|platz|\bpl|gasse|damm|ufer|chaussee|promenade|\bring|\bmarkt)$/;

/** The number is not followed by a full stop, unlike the one in "Straße des 17. Juni". */
const HOUSE_NUMBER_PATTERN = /(?:[\s,]+|(?<=\p{L}{3}|\.))\d+(?![\d.]).*/u;

/** True for "Hauptstraße" and "Allee", which end a street's name. */
export function endsWithStreetType(text: string): boolean {
  return STREET_TYPE_PATTERN.test(toSearchKey(text));
}

/** True for "Straße" but not for "Hauptstraße". */
export function isStreetType(text: string): boolean {
  return STREET_TYPE_PATTERN.exec(toSearchKey(text))?.index === 0;
}

export function removeHouseNumber(street: string): string {
  return street.replace(HOUSE_NUMBER_PATTERN, '');
}

/** "Karl-Heine-Str. 12a" and "karl heine straße" both give "karlheinestrasse". */
export function toStreetKey(street: string): string {
  return toSearchKey(removeHouseNumber(street))
    .replace(/(str|\bstreet)\b/g, 'strasse')
    .replace(/pl\b/g, 'platz')
    .replaceAll(' ', '');
}
