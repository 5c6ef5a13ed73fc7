import type { CafeCard, Tile } from '@/types/tile';

// A card is stored as one JSON string, because the Firestore SDK's decoding time grows with the
// number of fields. Released apps read these tuples: only append to them.
type CardTuple = [
  name: string,
  city: string,
  lat: number,
  lng: number,
  avgRating: number,
  ratingCount: number,
  acceptingOrders: boolean,
  state: CafeCard['state'],
  holidayPolicy: CafeCard['holidayPolicy'],
  openingHours: [weekday: number, opens: string, closes: string][],
  hoursExceptions: CafeCard['hoursExceptions'],
  offers: CafeCard['offers'],
];

const cardsByTile = new WeakMap<Tile, CafeCard[]>();

export function encodeCafeCard(card: CafeCard): string {
  const tuple: CardTuple = [
    card.name,
    card.city,
    card.lat,
    card.lng,
    card.avgRating,
    card.ratingCount,
    card.acceptingOrders,
    card.state,
    card.holidayPolicy,
    card.openingHours.map(({ weekday, opens, closes }) => [weekday, opens, closes]),
    card.hoursExceptions,
    card.offers,
  ];
  return JSON.stringify(tuple);
}

function decodeCafeCard(id: string, encodedCard: string): CafeCard {
  const tuple: CardTuple = JSON.parse(encodedCard);
  return {
    id,
    name: tuple[0],
    city: tuple[1],
    lat: tuple[2],
    lng: tuple[3],
    avgRating: tuple[4],
    ratingCount: tuple[5],
    acceptingOrders: tuple[6],
    state: tuple[7],
    holidayPolicy: tuple[8],
    openingHours: tuple[9].map(([weekday, opens, closes]) => ({ weekday, opens, closes })),
    hoursExceptions: tuple[10],
    offers: tuple[11],
  };
}

/** Decodes each tile object once, so that panning decodes only the tiles that are new. */
export function getTileCards(tile: Tile): CafeCard[] {
  let cards = cardsByTile.get(tile);
  if (!cards) {
    cards = Object.entries(tile.cards).map(([id, encodedCard]) => decodeCafeCard(id, encodedCard));
    cardsByTile.set(tile, cards);
  }
  return cards;
}
