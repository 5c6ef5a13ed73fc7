import { type ReactNode, useState } from 'react';

import { AdminTabScreen } from '@/components/admin/AdminTabScreen';
import { SearchField } from '@/components/admin/SearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useMatchingOrders } from '@/hooks/admin/useMatchingOrders';
import { useOwedRefunds } from '@/hooks/admin/useOwedRefunds';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { type OrderFilter, parseOrderSearch } from '@/lib/admin/orderSearch';
import { useLocale } from '@/locales/useLocale';

import { AdminOrderList } from './orders/AdminOrderList';

const DEBOUNCE_MS = 300;

function OwedRefunds(): ReactNode {
  const { t } = useLocale();
  return (
    <AdminOrderList
      query={useOwedRefunds()}
      header={<Section title={t('adminRefunds.owed')} />}
      empty={
        <EmptyState
          icon="checkmark"
          title={t('adminRefunds.emptyTitle')}
          message={t('adminRefunds.emptyMessage')}
        />
      }
    />
  );
}

function SearchResults({ filter }: { filter: OrderFilter }): ReactNode {
  const { t } = useLocale();
  return (
    <AdminOrderList
      query={useMatchingOrders(filter)}
      header={<Section title={t('adminRefunds.results')} />}
      empty={
        <EmptyState
          illustration="espresso"
          icon="search"
          title={t('adminRefunds.noMatchTitle')}
          message={t('adminRefunds.noMatchMessage')}
        />
      }
    />
  );
}

export function AdminRefundsScreen(): ReactNode {
  const { t } = useLocale();
  const [text, setText] = useState('');
  const filter = parseOrderSearch(useDebouncedValue(text, DEBOUNCE_MS));
  return (
    <AdminTabScreen title={t('adminRefunds.title')} scroll={false}>
      <SearchField
        label={t('adminRefunds.search')}
        placeholder={t('adminRefunds.searchPlaceholder')}
        value={text}
        onChangeText={setText}
      />
      {filter ? <SearchResults filter={filter} /> : <OwedRefunds />}
    </AdminTabScreen>
  );
}
