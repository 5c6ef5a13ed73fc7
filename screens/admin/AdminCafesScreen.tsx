import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { AdminTabScreen } from '@/components/admin/AdminTabScreen';
import { SearchField } from '@/components/admin/SearchField';
import { Monogram } from '@/components/illustrations/Monogram';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useCafeSearch } from '@/hooks/admin/useCafeSearch';
import { formatAddress } from '@/lib/geo';
import { useLocale } from '@/locales/useLocale';

export function AdminCafesScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const cafes = useCafeSearch(text);
  const isSearching = text.trim() !== '';

  // The detail screen can have suspended a café or listed it again.
  useEffect(() => navigation.addListener('focus', cafes.refetch), [navigation, cafes.refetch]);

  return (
    <AdminTabScreen title={t('tabs.AdminCafes')} scroll={false}>
      <SearchField
        label={t('adminCafes.search')}
        placeholder={t('adminCafes.searchPlaceholder')}
        value={text}
        onChangeText={setText}
      />
      <List
        query={cafes}
        keyExtractor={(cafe) => cafe.id}
        renderItem={({ item: cafe }) => (
          <ListGroup>
            <ListRow
              title={cafe.name}
              subtitle={formatAddress(cafe)}
              leading={<Monogram name={cafe.name} size={44} />}
              trailing={
                cafe.tileId === null && <Badge tone="danger" label={t('adminCafes.hidden')} />
              }
              onPress={() => navigation.navigate('AdminCafeDetail', { cafeId: cafe.id })}
            />
          </ListGroup>
        )}
        empty={
          <EmptyState
            icon={isSearching ? 'search' : 'storefront'}
            title={t(isSearching ? 'adminCafes.noMatchTitle' : 'adminCafes.emptyTitle')}
            message={t(isSearching ? 'adminCafes.noMatchMessage' : 'adminCafes.emptyMessage')}
          />
        }
      />
    </AdminTabScreen>
  );
}
