import getEditDistance from 'damerau-levenshtein';

import { groupBy } from '@/lib/arrays';
import type { Place } from '@/types/place';

import { CITY_ALIASES } from './aliases';
import { removeQualifier, removeTitle, toNameWords } from './placeNames';
import { type City, getPlaceTable } from './placeTable';

/** One spelling of a place's name. */
interface NameEntry {
  place: Place;
  /** The name's words without spaces, so that "Prenzlauerberg" equals "Prenzlauer Berg". */
  key: string;
  /** The population; for a district, a share of its city's. */
  weight: number;
  /** The shortest input that this spelling completes. */
  minPrefixLength: number;
  /** True if the spelling is unlikely to be an ordinary word in a street's name. */
  isDistinctive: boolean;
}

interface NameIndex {
  /** In descending order of weight. */
  entries: NameEntry[];
  entriesByKey: Map<string, NameEntry[]>;
}

const DISTRICT_WEIGHT_SHARE = 0.01;
const ASSUMED_POPULATION = 500;
const TOWN_POPULATION = 10_000;
const LARGE_CITY_POPULATION = 50_000;

let nameIndex: NameIndex | undefined;

function toNameKey(name: string): string {
  return toNameWords(name).join('');
}

/** A small place needs a longer prefix: "Wien" must not find Wienhausen. */
function getMinPrefixLength(weight: number): number {
  return weight >= TOWN_POPULATION ? 2 : 5;
}

function isDistinctiveName(key: string, population: number): boolean {
  return population >= (key.length >= 7 ? TOWN_POPULATION : LARGE_CITY_POPULATION);
}

function createEntries({ place, population, districts }: City): NameEntry[] {
  const baseName = removeQualifier(place.name);
  const names = [
    place.name,
    baseName,
    removeTitle(baseName),
    ...(CITY_ALIASES[place.cityId] ?? []),
  ];
  const cityKeys = [...new Set(names)].map(toNameKey);
  const cityEntries = cityKeys.map((key) => ({
    place,
    key,
    weight: population || ASSUMED_POPULATION,
    minPrefixLength: getMinPrefixLength(population),
    isDistinctive: isDistinctiveName(key, population),
  }));

  const districtEntries = districts.flatMap((district) => {
    const key = toNameKey(district.name.replace(/,.*/, ''));
    const weight = population * DISTRICT_WEIGHT_SHARE;
    const entry = { place: district, weight, isDistinctive: true };
    const qualifiedEntries = cityKeys.flatMap((cityKey) => [
      { ...entry, key: cityKey + key, minPrefixLength: cityKey.length + 1 },
      { ...entry, key: key + cityKey, minPrefixLength: key.length + 1 },
    ]);
    const minPrefixLength = getMinPrefixLength(weight);
    return [{ ...entry, key, minPrefixLength, isDistinctive: false }, ...qualifiedEntries];
  });
  return [...cityEntries, ...districtEntries];
}

function getNameIndex(): NameIndex {
  if (!nameIndex) {
    const entries = [...getPlaceTable().cities.values()]
      .flatMap(createEntries)
      .sort((left, right) => right.weight - left.weight);
    nameIndex = { entries, entriesByKey: groupBy(entries, ({ key }) => key) };
  }
  return nameIndex;
}

function getExactEntries(text: string): NameEntry[] {
  return getNameIndex().entriesByKey.get(toNameKey(text)) ?? [];
}

function toPlaces(entries: NameEntry[]): Place[] {
  return [...new Set(entries.map(({ place }) => place))];
}

function isCompletion(entry: NameEntry, key: string): boolean {
  return key.length >= entry.minPrefixLength && entry.key.startsWith(key);
}

/** A smaller place needs more letters to agree: "Zürich" must not find Aurich. */
function isMisspelling(entry: NameEntry, key: string): boolean {
  if (key.length < 3 || Math.abs(entry.key.length - key.length) > 1) return false;
  if (entry.weight < LARGE_CITY_POPULATION) {
    const minLength = entry.weight >= TOWN_POPULATION ? 6 : 7;
    if (entry.key.length < minLength || entry.key[0] !== key[0]) return false;
  }
  return entry.key.length > 3 && getEditDistance(entry.key, key).steps === 1;
}

export function matchExactName(text: string): Place[] {
  return toPlaces(getExactEntries(text));
}

/** Matches "Köln", "Köln-Deutz" and "Deggendorf", but not "Hof" or "Linden". */
export function matchDistinctiveName(text: string): Place[] {
  return toPlaces(getExactEntries(text).filter((entry) => entry.isDistinctive));
}

/** Returns exact matches, then completions; without an exact match, also one-letter slips. */
export function matchName(text: string): Place[] {
  const key = toNameKey(text);
  const exactEntries = getExactEntries(text);
  const inexactEntries = getNameIndex().entries.filter(
    (entry) => isCompletion(entry, key) || (exactEntries.length === 0 && isMisspelling(entry, key)),
  );
  return toPlaces([...exactEntries, ...inexactEntries]);
}
