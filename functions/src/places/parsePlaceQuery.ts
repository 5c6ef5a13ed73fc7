import { MAX_PLACE_QUERY_LENGTH } from '@/lib/api/places';
import { createRange } from '@/lib/arrays';
import { collapseWhitespace, toSearchKey } from '@/lib/text';
import { stateCodeSchema } from '@/types/geo';
import type { Place } from '@/types/place';

import { matchDistinctiveName, matchExactName, matchName } from './matchName';
import { isConnective, removeQualifier } from './placeNames';
import { findPostcodePlaces } from './postcodePlaces';
import { STATE_NAMES } from './states';
import { endsWithStreetType, isStreetType } from './streets';

interface ParsedPlaceQuery {
  /** Best first. */
  places: Place[];
  /** The part of the query that names no place; empty if there is none. */
  street: string;
}

/** A query cut in two between two words. */
interface Split {
  head: string;
  tail: string;
}

const COUNTRY_PATTERN = /[\s,]+(deutschland|germany|de)$/i;
const POSTCODE_PATTERN = /(?:\bDE?-)?(?<!\d)(\d{5})(?!\d)/i;
const TRAILING_HOUSE_NUMBER_PATTERN = /\d\s?[a-z]?$/i;

/** Returns the splits in ascending order of the head's length. */
function getSplits(text: string): Split[] {
  const words = text.split(' ');
  return createRange(words.length - 1).map((index) => ({
    head: words.slice(0, index + 1).join(' '),
    tail: words.slice(index + 1).join(' '),
  }));
}

function findFirstMatch(
  splits: Split[],
  match: (split: Split) => ParsedPlaceQuery | null,
): ParsedPlaceQuery | null {
  for (const split of splits) {
    const parsed = match(split);
    if (parsed?.places.length) return parsed;
  }
  return null;
}

function matchWholeText(text: string): ParsedPlaceQuery | null {
  const isStreet = endsWithStreetType(text) || /\d/.test(text);
  const places = isStreet ? matchExactName(text) : matchName(text);
  return places.length > 0 ? { places, street: '' } : null;
}

/** "Neustadt, Sachsen". */
function matchTrailingState({ head, tail }: Split): ParsedPlaceQuery | null {
  const key = toSearchKey(tail);
  const state = stateCodeSchema.options.find((code) =>
    [code, ...STATE_NAMES[code]].some((name) => toSearchKey(name) === key),
  );
  if (!state) return null;
  const text = head.replace(/,$/, '');
  const parsed = matchWholeText(text) ?? matchAddress(text);
  return parsed && { ...parsed, places: parsed.places.filter((place) => place.state === state) };
}

// Many villages share a name with a word in a street's name. Unless a comma, a house number or a
// street type marks the boundary, only a distinctive name counts as the place in an address.

/** "Berliner Straße 5, Leipzig". */
function matchTrailingPlace({ head, tail }: Split): ParsedPlaceQuery | null {
  const hasBoundary =
    head.endsWith(',') || TRAILING_HOUSE_NUMBER_PATTERN.test(head) || endsWithStreetType(head);
  if (hasBoundary) {
    const exactPlaces = matchExactName(tail);
    if (exactPlaces.length > 0) return { places: exactPlaces, street: head };
    return { places: (matchWholeText(tail) ?? matchBaseName(tail))?.places ?? [], street: head };
  }
  if (isConnective(toSearchKey(head).replace(/.* /, ''))) return null;
  return { places: matchDistinctiveName(tail), street: head };
}

/** "Leipzig, Berliner Straße 5". */
function matchLeadingPlace({ head, tail }: Split): ParsedPlaceQuery | null {
  if (head.endsWith(',')) return { places: matchExactName(head), street: tail };
  const isStreetNamedAfterCity = isStreetType(tail.replace(/ .*/, '')) && !/^markt/i.test(tail);
  return isStreetNamedAfterCity ? null : { places: matchDistinctiveName(head), street: tail };
}

function matchAddress(text: string): ParsedPlaceQuery | null {
  return (
    findFirstMatch(getSplits(text), matchTrailingPlace) ??
    findFirstMatch(getSplits(text).reverse(), matchLeadingPlace)
  );
}

/** "Marburg/Lahn" and "Köln am Rhein", whose names in the table have no qualifier. */
function matchBaseName(text: string): ParsedPlaceQuery | null {
  const places = matchExactName(removeQualifier(text));
  return places.length > 0 ? { places, street: '' } : null;
}

function parseNames(rawText: string): ParsedPlaceQuery {
  const text = collapseWhitespace(rawText.replace(/[\s,;]*[,;]/g, ', ')).replace(/^, ?|,$/g, '');
  return (
    matchWholeText(text) ??
    findFirstMatch(getSplits(text), matchTrailingState) ??
    matchAddress(text) ??
    matchBaseName(text) ?? { places: [], street: text }
  );
}

/** Separates a typed place or address into the places that it names and its street. */
export function parsePlaceQuery(query: string): ParsedPlaceQuery {
  const trimmedQuery = collapseWhitespace(query);
  if (trimmedQuery.length > MAX_PLACE_QUERY_LENGTH) return { places: [], street: '' };

  const text = trimmedQuery.normalize('NFKC').replace(COUNTRY_PATTERN, '');
  const postcode = POSTCODE_PATTERN.exec(text)?.[1];
  const parsed = parseNames(text.replace(POSTCODE_PATTERN, ','));
  const postcodePlaces = postcode ? findPostcodePlaces(postcode, parsed.places) : [];
  if (postcodePlaces.length === 0) return parsed;

  const confirmedPlaces = postcodePlaces.filter(({ cityId }) =>
    parsed.places.some((place) => place.cityId === cityId),
  );
  // A postcode that contradicts the city may be the typo, so both are offered.
  const places =
    confirmedPlaces.length > 0 ? confirmedPlaces : [...postcodePlaces, ...parsed.places];
  return { places, street: parsed.street };
}
