import type { ReactNode } from 'react';

import { MIN_PLACE_QUERY_LENGTH } from '@/lib/api/places';
import { useLocale } from '@/locales/useLocale';
import type { Place } from '@/types/place';

import { CitySuggestions } from '../../referrals/CitySuggestions';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { Sheet } from '../../ui/sheet/Sheet';

interface CityFilterSheetProps {
  searchText: string;
  /** The result of `usePlaceSuggestions`. */
  suggestions: { places: Place[]; isSearching: boolean; error: unknown };
  onSearch: (text: string) => void;
  /** Null selects all cities. */
  onSelect: (city: Place | null) => void;
  onClose: () => void;
}

export function CityFilterSheet({
  searchText,
  suggestions: { places, isSearching, error },
  onSearch,
  onSelect,
  onClose,
}: CityFilterSheetProps): ReactNode {
  const { t } = useLocale();
  const hasAnswer = searchText.trim().length >= MIN_PLACE_QUERY_LENGTH && !isSearching && !error;
  return (
    <Sheet title={t('leads.cityFilterTitle')} onClose={onClose}>
      <TextField
        label={t('referrals.form.city')}
        icon="search"
        value={searchText}
        error={hasAnswer && places.length === 0 ? t('leads.cityNotFound') : undefined}
        autoComplete="off"
        autoCorrect={false}
        onChangeText={onSearch}
      />
      <ErrorBanner error={error} />
      <CitySuggestions cities={places} onSelect={onSelect} />
      <Button label={t('leads.allCities')} variant="secondary" onPress={() => onSelect(null)} />
    </Sheet>
  );
}
