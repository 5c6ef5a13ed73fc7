import type { StateCode } from '@/types/geo';

type CafeRow = [name: string, street: string, postcode: string, lat: number, lng: number];

/** Invented cafés on real streets. */
export const CAFE_TABLE: { city: string; state: StateCode; rows: CafeRow[] }[] = [
  {
    city: 'Leipzig',
    state: 'SN',
    rows: [
      ['Röstwerk', 'Grimmaische Straße 14', '04109', 51.3398, 12.3776],
      ['Morgenmilch', 'Hainstraße 9', '04109', 51.3422, 12.3734],
      ['Krümel & Kanne', 'Gottschedstraße 12', '04109', 51.3396, 12.3672],
      ['Gleis Null', 'Willy-Brandt-Platz 5', '04109', 51.3452, 12.3811],
      ['Bahnsteigbohne', 'Willy-Brandt-Platz 5', '04109', 51.3452, 12.3811],
      ['Südlicht', 'Karl-Liebknecht-Straße 62', '04275', 51.3231, 12.3733],
      ['Spindel & Sieb', 'Karl-Heine-Straße 54', '04229', 51.3313, 12.3347],
      ['Tante Tamper', 'Eisenbahnstraße 41', '04315', 51.3456, 12.4024],
      ['Rosentaltasse', 'Waldstraße 38', '04105', 51.3478, 12.3581],
      ['Zimtzeit', 'Dresdner Straße 27', '04103', 51.3385, 12.3942],
    ],
  },
  {
    city: 'Berlin',
    state: 'BE',
    rows: [
      ['Spreeschaum', 'Friedrichstraße 101', '10117', 52.5207, 13.3879],
      ['Nachtbohne', 'Rosenthaler Straße 40', '10178', 52.5245, 13.4027],
      ['Turmtasse', 'Rathausstraße 7', '10178', 52.5196, 13.4108],
      ['Kiezkanne', 'Oranienstraße 25', '10999', 52.5007, 13.4204],
      ['Mahlgrad Neun', 'Kastanienallee 71', '10435', 52.5366, 13.4071],
      ['Frau Filter', 'Boxhagener Straße 33', '10245', 52.5112, 13.4617],
      ['Uferröstung', 'Maybachufer 18', '12047', 52.4937, 13.4278],
      ['Sahnehaube', 'Akazienstraße 15', '10823', 52.4881, 13.3537],
      ['Kantkeks', 'Kantstraße 142', '10623', 52.5058, 13.3181],
      ['Erste Bahn', 'Invalidenstraße 112', '10115', 52.5306, 13.3835],
    ],
  },
  {
    city: 'Hamburg',
    state: 'HH',
    rows: [
      ['Fleetfilter', 'Großer Burstah 23', '20457', 53.5487, 9.9889],
      ['Moin Mokka', 'Mönckebergstraße 11', '20095', 53.5509, 10.0003],
      ['Ankerschaum', 'Lange Reihe 48', '20099', 53.5577, 10.0116],
      ['Franz & Frieda', 'Schulterblatt 73', '20357', 53.5622, 9.9616],
      ['Tidentasse', 'Ditmar-Koel-Straße 19', '20459', 53.5457, 9.9755],
      ['Lotsenröstung', 'Ottenser Hauptstraße 35', '22765', 53.5521, 9.9291],
      ['Kluntje & Korn', 'Osterstraße 120', '20255', 53.5762, 9.9523],
    ],
  },
  {
    city: 'München',
    state: 'BY',
    rows: [
      ['Isarbohne', 'Tal 20', '80331', 48.1357, 11.5802],
      ['Haferlhaus', 'Sendlinger Straße 29', '80331', 48.1349, 11.5697],
      ['Föhnwind', 'Türkenstraße 58', '80799', 48.1508, 11.5765],
      ['Brezn & Brühe', 'Bayerstraße 16', '80335', 48.1393, 11.5581],
      ['Glockenschaum', 'Fraunhoferstraße 13', '80469', 48.1298, 11.5733],
      ['Resis Röstung', 'Weißenburger Straße 10', '81667', 48.1291, 11.5972],
      ['Zuckerl', 'Hohenzollernstraße 44', '80801', 48.1601, 11.5791],
    ],
  },
  {
    city: 'Köln',
    state: 'NW',
    rows: [
      ['Domdampf', 'Komödienstraße 9', '50667', 50.9415, 6.9546],
      ['Veedelsbohne', 'Ehrenstraße 43', '50672', 50.9384, 6.9432],
      ['Rheinröstchen', 'Severinstraße 81', '50678', 50.9259, 6.9579],
      ['Leckerschaum', 'Brüsseler Straße 70', '50674', 50.9381, 6.9343],
      ['Büdchenbrüher', 'Venloer Straße 236', '50823', 50.9479, 6.9223],
      ['Schäl Tässje', 'Deutzer Freiheit 77', '50679', 50.9366, 6.9741],
    ],
  },
];
