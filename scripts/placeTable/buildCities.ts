import { removeQualifier, removeTitle, toNameWords } from '@/functions/src/places/placeNames';
import { groupBy } from '@/lib/arrays';
import { getDistanceMeters } from '@/lib/geo';
import { findNearest, getCentroid } from '@/lib/places/positions';
import { normalizeText } from '@/lib/text';
import type { Coordinates, StateCode } from '@/types/geo';

import { readCityNames, readPostcodePositions, type Settlement, type Station } from './sources';
import { EXCLAVE_POSTCODES, SUBSTITUTE_POSTCODES } from './supplements';

interface PostcodeRow extends Coordinates {
  code: string;
  /** Empty for a retired postcode. */
  cityNames: string[];
}

export interface CityRow extends Coordinates {
  id: string;
  name: string;
  state: StateCode;
  postcodes: PostcodeRow[];
  /** Undefined if GeoNames has no settlement of this name, as for most merged municipalities. */
  settlement: Settlement | undefined;
}

type CityDraft = Pick<CityRow, 'name' | 'postcodes' | 'settlement'>;
type SettlementFinder = (name: string, position: Coordinates) => Settlement | undefined;

/** The largest distance between a city's centre and one of its postcodes. */
export const MAX_CITY_RADIUS_METERS = 30_000;

function toBaseKey(name: string): string {
  return toNameWords(removeTitle(removeQualifier(name)).replace(/^Bad /, '')).join('');
}

function createSettlementFinder(settlements: Settlement[]): SettlementFinder {
  const settlementsByKey = groupBy(
    settlements.filter(({ isDistrict }) => !isDistrict),
    ({ name }) => toBaseKey(name),
  );
  return (name, position) =>
    // "Dessau-Roßlau" falls back to "Dessau".
    [name, name.replace(/-.*/, '')]
      .map((variant) => findNearest(settlementsByKey.get(toBaseKey(variant)) ?? [], position))
      .find((match) => match && getDistanceMeters(match, position) < MAX_CITY_RADIUS_METERS);
}

function buildPostcodes(findSettlement: SettlementFinder, stations: Station[]): PostcodeRow[] {
  const positions = readPostcodePositions();
  const cityNames = readCityNames();

  const locateNewPostcode = (code: string): Coordinates => {
    const [name = ''] = cityNames.get(code) ?? [];
    const town = [...positions]
      .filter(([neighbourCode]) => neighbourCode.startsWith(code.slice(0, 3)))
      .map(([, neighbourPosition]) => findSettlement(name, neighbourPosition))
      .find(Boolean);
    const position =
      positions.get(SUBSTITUTE_POSTCODES[code] ?? '') ??
      town ??
      stations.find(({ postcode }) => postcode === code);
    if (!position) throw new Error(`No source has a position for postcode=${code}`);
    return position;
  };

  return [...new Set([...cityNames.keys(), ...positions.keys()])].sort().map((code) => {
    const { lat, lng } = positions.get(code) ?? locateNewPostcode(code);
    return { code, lat, lng, cityNames: cityNames.get(code) ?? [] };
  });
}

/** Splits the postcodes that carry `name` into one city for each namesake. */
function splitNamesakes(
  name: string,
  postcodes: PostcodeRow[],
  findSettlement: SettlementFinder,
): CityDraft[] {
  const cities: CityDraft[] = [];
  for (const postcode of postcodes) {
    const position =
      postcodes.find(({ code }) => code === EXCLAVE_POSTCODES[postcode.code]) ?? postcode;
    const settlement = findSettlement(name, position);
    const city = cities.find((candidate) =>
      settlement
        ? candidate.settlement?.municipalityKey === settlement.municipalityKey
        : getDistanceMeters(getCentroid(candidate.postcodes), position) < MAX_CITY_RADIUS_METERS,
    );
    if (city) city.postcodes.push(postcode);
    else cities.push({ name, settlement, postcodes: [postcode] });
  }
  return cities;
}

/** Near a border, similar postcodes indicate the state more reliably than distance alone. */
function inferState({ name, postcodes }: CityDraft, cities: CityDraft[]): StateCode {
  // A shared postcode may only overlap the city's edge.
  const ownPostcode = postcodes.find(({ cityNames }) => cityNames.length === 1) ?? postcodes[0];
  for (const prefixLength of [4, 3]) {
    const prefix = ownPostcode?.code.slice(0, prefixLength) ?? '';
    const neighbours = cities
      .filter((city) => city.postcodes[0]?.code.startsWith(prefix))
      .flatMap(({ settlement }) => settlement ?? []);
    const nearest = findNearest(neighbours, getCentroid(postcodes));
    if (nearest) return nearest.state;
  }
  throw new Error(`No source has a state for city=${name}`);
}

/** Stored documents refer to these ids, so they depend only on the name, state and postcode. */
function disambiguateIds(cities: CityRow[]): void {
  for (const namesakes of groupBy(cities, ({ id }) => id).values()) {
    if (namesakes.length === 1) continue;
    for (const city of namesakes) city.id += `-${city.postcodes[0]?.code}`;
  }
}

/** A town's centre is a better pin than the centre of its postcode's area. */
function moveSolePostcodesToTownCentres(cities: CityRow[]): void {
  for (const { postcodes, lat, lng } of cities) {
    const [postcode] = postcodes;
    if (postcodes.length === 1 && postcode?.cityNames.length === 1) {
      Object.assign(postcode, { lat, lng });
    }
  }
}

export function buildCities(
  settlements: Settlement[],
  stations: Station[],
): { cities: CityRow[]; postcodes: PostcodeRow[] } {
  const findSettlement = createSettlementFinder(settlements);
  const postcodes = buildPostcodes(findSettlement, stations);
  const pairs = postcodes.flatMap((row) => row.cityNames.map((name) => ({ name, row })));

  const drafts = [...groupBy(pairs, ({ name }) => name)].flatMap(([name, group]) =>
    splitNamesakes(
      name,
      group.map(({ row }) => row),
      findSettlement,
    ),
  );
  const cities = drafts.map((city): CityRow => {
    const { lat, lng } = city.settlement ?? getCentroid(city.postcodes);
    const state = city.settlement?.state ?? inferState(city, drafts);
    const id = normalizeText(`${city.name} ${state}`).replaceAll(' ', '-');
    return { ...city, id, lat, lng, state };
  });
  disambiguateIds(cities);
  moveSolePostcodesToTownCentres(cities);

  const retiredPostcodes = postcodes.filter(({ cityNames }) => cityNames.length === 0);
  for (const postcode of retiredPostcodes) findNearest(cities, postcode)?.postcodes.push(postcode);
  return { cities, postcodes };
}
