import type { ReactNode } from 'react';

import type { Place } from '@/types/place';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const MAX_SUGGESTIONS = 5;

interface CitySuggestionsProps {
  cities: Place[];
  onSelect: (city: Place) => void;
}

export function CitySuggestions({ cities, onSelect }: CitySuggestionsProps): ReactNode {
  if (cities.length === 0) return null;
  // Typing more cannot tell cities of one name apart, so all of them are listed.
  const shownCities = cities.filter(
    ({ name }, index) => index < MAX_SUGGESTIONS || name === cities[0]?.name,
  );
  return (
    <ListGroup>
      {shownCities.map((city) => (
        <ListRow
          key={city.cityId}
          icon="location"
          title={city.name}
          subtitle={city.region}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListGroup>
  );
}
