import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { CityList } from '@/components/discover/CityList';
import { PromptCard } from '@/components/discover/PromptCard';
import { QueryFallback } from '@/components/ui/QueryView';
import { useCityAt } from '@/hooks/discover/useCityAt';
import type { Discover } from '@/hooks/discover/useDiscover';
import { useIsOnline } from '@/hooks/useIsOnline';
import { sumCountsByCity } from '@/lib/discover/cafeCounts';
import { listNearestCities, listVisibleCities } from '@/lib/discover/cityList';
import { isZoomedOut } from '@/lib/discover/focus';
import { isFarAbroad } from '@/lib/discover/germanyOutline';
import { useLocale } from '@/locales/useLocale';
import { focusPlace } from '@/store/discoverStore';
import type { Coordinates } from '@/types/geo';
import type { Viewport } from '@/types/map';
import type { CafeCount } from '@/types/tile';

function focusCity({ city, lat, lng }: CafeCount): void {
  focusPlace({ name: city, lat, lng });
}

function NoCafesCard({ position }: { position: Coordinates | null }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { city, isLoading } = useCityAt(position);
  return (
    <PromptCard
      illustration="espresso"
      icon="gift"
      title={t('discover.noCafeTitle')}
      message={t('discover.noCafeMessage')}
      action={{
        label: t('discover.recommend'),
        loading: isLoading,
        onPress: () => navigation.navigate('NewReferral', city ? { city: city.name } : undefined),
      }}
    />
  );
}

function NoMatchCard({
  discover: { filters, context, setFilters },
}: {
  discover: Discover;
}): ReactNode {
  const { t } = useLocale();
  const lacksFavourites = filters.includes('favourites') && context.favouriteCafeIds.length === 0;
  return (
    <PromptCard
      illustration="espresso"
      icon={lacksFavourites ? 'heart' : 'funnel'}
      title={t('discover.noMatchTitle')}
      message={t(lacksFavourites ? 'discover.noFavouritesMessage' : 'discover.noMatchMessage')}
      action={{ label: t('discover.resetFilters'), onPress: () => setFilters([]) }}
    />
  );
}

/** What the list shows while it has no café: why that is, and the cities that have some. */
export function DiscoverListFallback({
  discover,
  mapSize,
}: {
  discover: Discover;
  mapSize: Viewport;
}): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { focus, camera, list, counts } = discover;
  const cities = useMemo(() => sumCountsByCity(counts.data ?? []), [counts.data]);

  if (isZoomedOut(focus)) {
    if (!counts.data) return <QueryFallback query={counts} />;
    const visibleCities = listVisibleCities(cities, camera, mapSize);
    if (visibleCities.length > 0) {
      const title = t(isOnline ? 'discover.citiesWithCafes' : 'discover.savedCities');
      return <CityList title={title} cities={visibleCities} onSelect={focusCity} />;
    }
  }
  if (isOnline && !list.isComplete) return <QueryFallback query={list} />;
  if (list.nearbyCafes.length > 0) return <NoMatchCard discover={discover} />;

  const nearestCities = (
    <CityList
      title={t(isOnline ? 'discover.nearestCities' : 'discover.savedCities')}
      cities={listNearestCities(cities, camera)}
      onSelect={focusCity}
    />
  );
  if (!isOnline) return cities.length > 0 ? nearestCities : <QueryFallback query={list} />;

  // Cafés abroad cannot join, so there the way to a partner café comes first.
  return isFarAbroad(camera) ? (
    <>
      {nearestCities}
      <NoCafesCard position={null} />
    </>
  ) : (
    <>
      <NoCafesCard position={isZoomedOut(focus) ? null : focus} />
      {nearestCities}
    </>
  );
}
