import { groupBy } from '@/lib/arrays';
import { type Coordinates, stateCodeSchema } from '@/types/geo';
import type { Place } from '@/types/place';

import { CITY_ROWS, DISTRICT_ROWS, POSTCODE_ROWS } from './placeTable.generated';
import { STATE_NAMES } from './states';

export interface City {
  place: Place;
  /** 0 if unknown. */
  population: number;
  postcodes: string[];
  districts: Place[];
}

export interface Postcode extends Coordinates {
  /** Largest first. */
  cities: City[];
}

interface PlaceTable {
  /** By id, largest first. */
  cities: Map<string, City>;
  postcodes: Map<string, Postcode>;
}

let placeTable: PlaceTable | undefined;

function parseRows(text: string): { position: Coordinates; fields: string[] }[] {
  return text.split('\n').map((line) => {
    const [lat, lng, ...fields] = line.split('|');
    return { position: { lat: Number(lat), lng: Number(lng) }, fields };
  });
}

function formatLabel(name: string, { city, region }: Pick<Place, 'city' | 'region'>): string {
  return city === region ? name : `${name}, ${region}`;
}

/** Returns a place inside `city`. */
export function createPlaceIn(
  city: Place,
  kind: Place['kind'],
  name: string,
  { lat, lng }: Coordinates,
): Place {
  return { ...city, kind, name, label: formatLabel(name, city), lat, lng };
}

function parseCities(): City[] {
  return parseRows(CITY_ROWS).map(({ position, fields }) => {
    const [cityId = '', name = '', stateCode, population, postcodeList = ''] = fields;
    const state = stateCodeSchema.parse(stateCode);
    const [stateName] = STATE_NAMES[state];
    // The id ends in a postcode only if the state has another city of this name.
    const namesakePostcode = /\d{5}$/.exec(cityId)?.[0];
    const region = namesakePostcode ? `${stateName} (${namesakePostcode})` : stateName;
    const label = formatLabel(name, { city: name, region });
    return {
      place: { kind: 'city', label, name, region, state, city: name, cityId, ...position },
      population: Number(population),
      postcodes: postcodeList.split(' '),
      districts: [],
    };
  });
}

function parsePlaceTable(): PlaceTable {
  const cityList = parseCities().sort((left, right) => right.population - left.population);
  const cities = new Map(cityList.map((city) => [city.place.cityId, city]));

  for (const { position, fields } of parseRows(DISTRICT_ROWS)) {
    const [cityId = '', name] = fields;
    const city = cities.get(cityId);
    city?.districts.push(
      createPlaceIn(city.place, 'district', `${name}, ${city.place.name}`, position),
    );
  }

  const memberships = groupBy(
    cityList.flatMap((city) => city.postcodes.map((code) => ({ code, city }))),
    ({ code }) => code,
  );
  const postcodes = new Map(
    parseRows(POSTCODE_ROWS).map(({ position, fields: [code = ''] }) => [
      code,
      { ...position, cities: (memberships.get(code) ?? []).map(({ city }) => city) },
    ]),
  );
  return { cities, postcodes };
}

/** Parses the table on first use, so that other functions' cold starts do not pay for it. */
export function getPlaceTable(): PlaceTable {
  placeTable ??= parsePlaceTable();
  return placeTable;
}
