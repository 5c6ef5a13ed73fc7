/** Postcodes that lie far outside their city, each with a postcode inside it. */
export const EXCLAVE_POSTCODES: Record<string, string> = { '27499': '20095', '27568': '28195' };

/** Newer postcodes that no source can place, each with its predecessor or an adjacent postcode. */
export const SUBSTITUTE_POSTCODES: Record<string, string> = {
  '24222': '24223',
  '27639': '27632',
  '64760': '64743',
  '99331': '99330',
  '99707': '99706',
  '99820': '99848',
};

/** Well-known districts that the sources lack, each with a postcode at its centre. */
// prettier-ignore
export const DISTRICT_POSTCODES: [name: string, postcode: string][] = [
  // Dresden
  ['Altstadt', '01067'], ['Striesen', '01309'], ['Johannstadt', '01307'],
  // Leipzig
  ['Zentrum', '04109'], ['Südvorstadt', '04275'], ['Schleußig', '04229'], ['Reudnitz', '04317'],
  ['Waldstraßenviertel', '04105'], ['Eutritzsch', '04129'], ['Volkmarsdorf', '04315'],
  ['Grünau', '04209'],
  // Hamburg
  ['Schanzenviertel', '20357'], ['Uhlenhorst', '22085'], ['Barmbek', '22305'],
  ['Bahrenfeld', '22761'], ['Lokstedt', '22529'],
  // Bremen
  ['Ostertor', '28203'], ['Findorff', '28215'], ['Schwachhausen', '28211'],
  // Hannover
  ['Linden', '30449'], ['List', '30161'], ['Südstadt', '30171'],
  // Düsseldorf
  ['Altstadt', '40213'], ['Oberkassel', '40545'], ['Unterbilk', '40219'],
  // Dortmund and Essen
  ['Kreuzviertel', '44139'], ['Rüttenscheid', '45130'],
  // Köln
  ['Altstadt', '50667'], ['Belgisches Viertel', '50672'], ['Südstadt', '50678'], ['Sülz', '50937'],
  ['Lindenthal', '50931'], ['Agnesviertel', '50670'],
  // Frankfurt am Main
  ['Innenstadt', '60311'], ['Sachsenhausen', '60594'], ['Bornheim', '60385'], ['Nordend', '60318'],
  ['Bockenheim', '60487'], ['Westend', '60323'], ['Ostend', '60314'], ['Bahnhofsviertel', '60329'],
  // Stuttgart
  ['Mitte', '70173'], ['Degerloch', '70597'], ['Bad Cannstatt', '70372'],
  // München
  ['Altstadt', '80331'], ['Schwabing', '80801'], ['Maxvorstadt', '80333'], ['Haidhausen', '81667'],
  ['Glockenbachviertel', '80469'], ['Isarvorstadt', '80469'], ['Ludwigsvorstadt', '80336'],
  ['Sendling', '81371'], ['Neuhausen', '80634'], ['Nymphenburg', '80638'], ['Lehel', '80538'],
  ['Schwanthalerhöhe', '80339'], ['Milbertshofen', '80807'],
  // Nürnberg
  ['Altstadt', '90403'], ['Gostenhof', '90429'], ['St. Johannis', '90419'],
];
