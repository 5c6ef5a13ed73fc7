import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { MIN_PLACE_QUERY_LENGTH } from '@/lib/api/places';
import { findCafesByName, type ListedCafe } from '@/lib/discover/cafeList';
import { addRecentPlace, focusPlace, useDiscoverStore } from '@/store/discoverStore';
import { queryClient } from '@/store/queryClient';
import type { Place } from '@/types/place';

import {
  getPlaceQueryOptions,
  type PlaceSuggestions,
  usePlaceSuggestions,
} from '../places/usePlaceSuggestions';

const MAX_CAFE_RESULTS = 5;
const PARTIAL_POSTCODE_PATTERN = /^\d{1,4}$/;

interface DiscoverSearch extends PlaceSuggestions {
  text: string;
  cafes: ListedCafe[];
  /** False while the text is too short to search for. */
  hasQuery: boolean;
  isNotFound: boolean;
  changeText: (text: string) => void;
  submitText: () => void;
  selectPlace: (place: Place) => void;
  closeSearch: () => void;
}

/** Searches places on the server and `nearbyCafes` by name. Submitting selects the best place. */
export function useDiscoverSearch(nearbyCafes: ListedCafe[], onClose: () => void): DiscoverSearch {
  const [text, setText] = useState('');
  const query = text.trim();
  const isIncomplete =
    query.length < MIN_PLACE_QUERY_LENGTH || PARTIAL_POSTCODE_PATTERN.test(query);

  const near = useDiscoverStore((state) => state.focus);
  const suggestions = usePlaceSuggestions(isIncomplete ? '' : query, { near });
  const cafes = useMemo(
    () => findCafesByName(nearbyCafes, query).slice(0, MAX_CAFE_RESULTS),
    [nearbyCafes, query],
  );

  // Submitting skips the debounce. Its request and any error are shared with the suggestions.
  const submission = useMutation({
    mutationFn: (submittedQuery: string) =>
      queryClient.fetchQuery(getPlaceQueryOptions(submittedQuery, { near })),
  });

  const changeText = (nextText: string): void => {
    submission.reset();
    setText(nextText);
  };
  const closeSearch = (): void => {
    changeText('');
    onClose();
  };
  const selectPlace = (place: Place): void => {
    addRecentPlace(place);
    focusPlace(place);
    closeSearch();
  };

  const submitText = (): void => {
    if (query === '') return;
    submission.mutate(query, { onSuccess: ([bestPlace]) => bestPlace && selectPlace(bestPlace) });
  };

  const isAnswered = !suggestions.isSearching && !suggestions.error;
  return {
    ...suggestions,
    text,
    cafes,
    hasQuery: !submission.isIdle || !isIncomplete,
    isNotFound: isAnswered && suggestions.places.length === 0 && cafes.length === 0,
    changeText,
    selectPlace,
    closeSearch,
    submitText,
  };
}
