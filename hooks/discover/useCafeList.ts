import { useMemo } from 'react';

import { getTileCards } from '@/lib/discover/cafeCards';
import { type CafeFilter, type CardContext, matchesFilters } from '@/lib/discover/cafeFilters';
import {
  listByDistance,
  type ListedCafe,
  listNearbyCafes,
  sortByRating,
} from '@/lib/discover/cafeList';
import { useDiscoverStore } from '@/store/discoverStore';
import type { Coordinates } from '@/types/geo';
import type { CafeCard } from '@/types/tile';

import { useFavouriteCafes } from './useFavouriteCafes';
import { type NearbyTiles, useNearbyTiles } from './useNearbyTiles';

export interface CafeList extends NearbyTiles {
  /** Every café within the nearby radius, by distance. */
  nearbyCafes: ListedCafe[];
  /** The list's rows: filtered and in the chosen order. */
  listedCafes: ListedCafe[];
  /** The map's cafés: filtered, but not limited to the radius. */
  matchingCards: CafeCard[];
}

function mergeCards(olderCards: CafeCard[], newerCards: CafeCard[]): CafeCard[] {
  return [...new Map([...olderCards, ...newerCards].map((card) => [card.id, card])).values()];
}

/** Lists the cafés around `origin`. Null lists none and reads nothing. */
export function useCafeList(
  origin: Coordinates | null,
  filters: readonly CafeFilter[],
  context: CardContext,
): CafeList {
  const sortOrder = useDiscoverStore((state) => state.sortOrder);
  const nearbyTiles = useNearbyTiles(origin);
  const showsFavourites = !!origin && filters.includes('favourites');
  const favourites = useFavouriteCafes(showsFavourites);

  const tileCards = useMemo(() => nearbyTiles.tiles.flatMap(getTileCards), [nearbyTiles.tiles]);
  const nearbyCafes = useMemo(
    () => (origin ? listNearbyCafes(tileCards, origin) : []),
    [tileCards, origin],
  );

  const matchingCards = useMemo(() => {
    if (filters.length === 0) return tileCards;
    const cards = mergeCards(favourites.cards ?? [], tileCards);
    return cards.filter((card) => matchesFilters(card, filters, context));
  }, [tileCards, favourites.cards, filters, context]);

  const listedCafes = useMemo(() => {
    if (!origin) return [];
    const listCafes = showsFavourites ? listByDistance : listNearbyCafes;
    const cafes = filters.length > 0 ? listCafes(matchingCards, origin) : nearbyCafes;
    return sortOrder === 'rating' ? sortByRating(cafes) : cafes;
  }, [origin, showsFavourites, filters, matchingCards, nearbyCafes, sortOrder]);

  const isComplete = nearbyTiles.isComplete && !favourites.isLoading;
  return { ...nearbyTiles, isComplete, nearbyCafes, listedCafes, matchingCards };
}
