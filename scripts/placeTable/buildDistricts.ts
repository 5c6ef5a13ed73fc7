import { removeQualifier, toNameWords } from '@/functions/src/places/placeNames';
import { groupBy } from '@/lib/arrays';
import { getDistanceMeters } from '@/lib/geo';
import { findNearest } from '@/lib/places/positions';
import type { Coordinates } from '@/types/geo';

import { type CityRow, MAX_CITY_RADIUS_METERS } from './buildCities';
import type { Settlement, Station } from './sources';
import { DISTRICT_POSTCODES } from './supplements';

interface DistrictRow extends Coordinates {
  name: string;
  city: CityRow;
}

const MAX_MERGED_MUNICIPALITY_RADIUS_METERS = 10_000;

/** Stations that are named after a street or a compass direction. */
const NON_DISTRICT_PATTERN = /straße|allee|platz|brücke|^(Nord|Ost|Süd|West)$|[(/]/i;

function findSettlementDistricts(cities: CityRow[], settlements: Settlement[]): DistrictRow[] {
  const citiesByKey = groupBy(cities, ({ settlement }) => settlement?.municipalityKey);
  const citySettlements = new Set(cities.map(({ settlement }) => settlement));

  const findWithin = (key: string | undefined, at: Coordinates, meters: number): CityRow | null => {
    const city = findNearest(citiesByKey.get(key) ?? [], at);
    return city && getDistanceMeters(city, at) < meters ? city : null;
  };

  return settlements
    .filter((settlement) => !citySettlements.has(settlement))
    .flatMap((settlement) => {
      const city =
        findWithin(settlement.municipalityKey, settlement, MAX_CITY_RADIUS_METERS) ??
        findWithin(undefined, settlement, MAX_MERGED_MUNICIPALITY_RADIUS_METERS) ??
        findNearest(cities, settlement);
      if (!city) return [];
      const name = removeCityPrefix(settlement.name, city) ?? settlement.name;
      return { ...settlement, name, city };
    });
}

/** "Köln-Ehrenfeld" gives "Ehrenfeld". Returns null if `name` does not start with the city. */
function removeCityPrefix(name: string, city: CityRow): string | null {
  const prefix = removeQualifier(city.name);
  const remainder = name.slice(prefix.length);
  return name.startsWith(prefix) && /^[ -]\p{Lu}/u.test(remainder) ? remainder.slice(1) : null;
}

function getStationDistrictName(station: Station, city: CityRow): string | null {
  const cityName = removeQualifier(city.name);
  if (!station.name.startsWith(cityName)) return null;
  if (/ (Hbf|Hauptbahnhof)$/.test(station.name)) return 'Hauptbahnhof';
  if (!station.name.startsWith(`${cityName}-`)) return null;
  const name = removeCityPrefix(station.name.replace(/ (Pbf|Hp)$/, ''), city);
  return name && !NON_DISTRICT_PATTERN.test(name) ? name : null;
}

export function buildDistricts(
  cities: CityRow[],
  settlements: Settlement[],
  stations: Station[],
): DistrictRow[] {
  const citiesByPostcode = groupBy(
    cities.flatMap((city) => city.postcodes.map((postcode) => ({ city, postcode }))),
    ({ postcode }) => postcode.code,
  );
  const stationDistricts = stations.flatMap((station) =>
    (citiesByPostcode.get(station.postcode) ?? []).flatMap(({ city }) => {
      const name = getStationDistrictName(station, city);
      return name ? { ...station, name, city } : [];
    }),
  );
  const supplementedDistricts = DISTRICT_POSTCODES.map(([name, code]) => {
    const [match] = citiesByPostcode.get(code) ?? [];
    if (!match) throw new Error(`Unknown postcode=${code} for district=${name}`);
    return { ...match.postcode, name, city: match.city };
  });

  const districts = [
    ...findSettlementDistricts(cities, settlements),
    ...stationDistricts,
    ...supplementedDistricts,
  ].filter(({ name, city }) => removeQualifier(name) !== removeQualifier(city.name));
  const duplicates = groupBy(districts, ({ name, city }) => `${city.id} ${toNameWords(name)}`);
  return [...duplicates.values()].flatMap((group) => group.slice(0, 1));
}
