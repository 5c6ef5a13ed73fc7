import type { ReactNode } from 'react';

import { ListControls } from '@/components/discover/ListControls';
import { LocationPrompt } from '@/components/discover/LocationPrompt';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Stack';
import type { Discover } from '@/hooks/discover/useDiscover';
import { isZoomedOut } from '@/lib/discover/focus';
import { useLocale } from '@/locales/useLocale';
import { toggleSortOrder, useDiscoverStore } from '@/store/discoverStore';

import { DiscoverShortcuts } from './DiscoverShortcuts';

interface DiscoverListHeaderProps {
  discover: Discover;
  onSearch: () => void;
}

export function DiscoverListHeader({ discover, onSearch }: DiscoverListHeaderProps): ReactNode {
  const { t } = useLocale();
  const { focus, location, list, counts, filters, setFilters } = discover;
  const sortOrder = useDiscoverStore((state) => state.sortOrder);
  const followsDevice = !focus || focus.kind === 'device';
  const locationProblem = location.status === 'located' ? null : location.status;
  const hasNoCafesAnywhere = counts.data?.length === 0;
  const hasControls = !isZoomedOut(focus) && (list.nearbyCafes.length > 0 || filters.length > 0);

  return (
    <Column gap="sm">
      <DiscoverShortcuts />
      {followsDevice && locationProblem && !hasNoCafesAnywhere && (
        <LocationPrompt
          status={locationProblem}
          isLocating={location.isLocating}
          onLocate={location.locateDevice}
          onSearch={onSearch}
        />
      )}
      {list.error && list.nearbyCafes.length > 0 && (
        <Banner
          tone="danger"
          message={t('discover.updateFailed')}
          action={{ label: t('common.retry'), onPress: list.refetch }}
        />
      )}
      {focus && hasControls && (
        <ListControls
          title={
            focus.name ??
            t(followsDevice && !locationProblem ? 'discover.nearYou' : 'discover.thisArea')
          }
          filters={filters}
          sortOrder={sortOrder}
          onFiltersChange={setFilters}
          onToggleSortOrder={toggleSortOrder}
        />
      )}
    </Column>
  );
}
