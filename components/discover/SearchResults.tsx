import type { ReactNode } from 'react';

import { getErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';
import type { Place } from '@/types/place';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { RowsSkeleton } from '../ui/Skeleton';
import { CafeGroup, type CafeGroupProps } from './CafeGroup';

const PLACE_ICONS: Record<Place['kind'], IconName> = {
  city: 'business',
  district: 'location',
  postcode: 'mail',
  street: 'trail-sign',
};

interface PlaceRowsProps {
  places: Place[];
  icon?: IconName;
  onSelectPlace: (place: Place) => void;
}

function PlaceRows({ places, icon, onSelectPlace }: PlaceRowsProps): ReactNode {
  return (
    <ListGroup>
      {places.map((place) => (
        <ListRow
          key={place.label}
          icon={icon ?? PLACE_ICONS[place.kind]}
          title={place.name}
          subtitle={place.region}
          onPress={() => onSelectPlace(place)}
        />
      ))}
    </ListGroup>
  );
}

export function RecentSearches({
  onClear,
  ...props
}: PlaceRowsProps & { onClear: () => void }): ReactNode {
  const { t } = useLocale();
  if (props.places.length === 0) {
    return (
      <EmptyState icon="search" title={t('placeSearch.title')} message={t('placeSearch.hint')} />
    );
  }
  const clearButton = (
    <Button
      variant="link"
      size="small"
      label={t('placeSearch.clearRecent')}
      accessibilityLabel={t('placeSearch.clearRecentLabel')}
      onPress={onClear}
    />
  );
  return (
    <Section title={t('placeSearch.recent')} trailing={clearButton}>
      <PlaceRows {...props} icon="time" />
    </Section>
  );
}

interface SearchResultsProps extends PlaceRowsProps, CafeGroupProps {
  isSearching: boolean;
  isNotFound: boolean;
  error: Error | null;
  onRetry: () => void;
}

export function SearchResults({
  cafes,
  places,
  context,
  error,
  ...props
}: SearchResultsProps): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {cafes.length > 0 && (
        <Section title={t('placeSearch.cafes')}>
          <CafeGroup cafes={cafes} context={context} onOpenCafe={props.onOpenCafe} />
        </Section>
      )}
      {places.length > 0 && (
        <Section title={t('placeSearch.places')}>
          <PlaceRows places={places} onSelectPlace={props.onSelectPlace} />
        </Section>
      )}
      {props.isSearching && places.length === 0 && <RowsSkeleton rowCount={2} />}
      {props.isNotFound && (
        <Banner
          tone="muted"
          icon="search"
          message={t('placeSearch.notFound')}
          detail={t('placeSearch.notFoundHint')}
        />
      )}
      {error && (
        <Banner
          tone="danger"
          message={getErrorText(error, t)}
          action={{ label: t('common.retry'), onPress: props.onRetry }}
        />
      )}
    </>
  );
}
