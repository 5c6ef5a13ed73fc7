import type { ReactNode } from 'react';

import type { ListedCity } from '@/lib/discover/cityList';
import { formatDistance } from '@/lib/geo';
import { useLocale } from '@/locales/useLocale';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface CityListProps {
  title: string;
  cities: ListedCity[];
  onSelect: (city: ListedCity) => void;
}

export function CityList({ title, cities, onSelect }: CityListProps): ReactNode {
  const { t, language } = useLocale();
  if (cities.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {cities.map((city) => (
          <ListRow
            key={`${city.city} ${city.lat}`}
            icon="cafe"
            title={city.city}
            subtitle={t('discover.cafeCount', { count: city.count })}
            value={city.distanceMeters ? formatDistance(city.distanceMeters, language) : undefined}
            onPress={() => onSelect(city)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
