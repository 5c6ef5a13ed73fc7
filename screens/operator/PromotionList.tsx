import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { GridCell } from '@/components/editor/GridCell';
import { useColumnLayout } from '@/components/editor/useColumnLayout';
import { PromotionCard } from '@/components/promotions/PromotionCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { showErrorToast } from '@/components/ui/Toast';
import { usePromotionActions } from '@/hooks/promotions/usePromotionActions';
import { usePromotions } from '@/hooks/promotions/usePromotions';
import { useNow } from '@/hooks/useNow';
import { getBerlinDate, MINUTE_MS } from '@/lib/berlinTime';
import { useLocale } from '@/locales/useLocale';
import type { Promotion } from '@/types/promotion';

/** The body of the operator's and the admin's Promotions tab. A null `cafeId` is app-wide. */
export function PromotionList({ cafeId }: { cafeId: string | null }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { columnCount } = useColumnLayout();
  const today = getBerlinDate(useNow(MINUTE_MS));
  const query = usePromotions(cafeId);
  const { setActive } = usePromotionActions();
  const scope = cafeId === null ? 'app' : 'cafe';
  const createAction = {
    label: t('promotionList.create'),
    onPress: () => navigation.navigate('PromotionEditor', { scope }),
  };

  const renderCard = ({ item, index }: { item: Promotion; index: number }): ReactElement => {
    const reference = { scope, promotionId: item.id } as const;
    const isChanging = setActive.isPending && setActive.variables.promotionId === item.id;
    return (
      <GridCell index={index} columnCount={columnCount}>
        <PromotionCard
          promotion={isChanging ? { ...item, active: setActive.variables.active } : item}
          today={today}
          onPress={() => navigation.navigate('PromotionEditor', reference)}
          onChangeActive={(active) =>
            void setActive.mutateAsync({ ...reference, active }).catch(showErrorToast)
          }
        />
      </GridCell>
    );
  };

  return (
    <List
      query={query}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      header={!!query.data?.length && <Button icon="add" {...createAction} />}
      skeleton={<CardsSkeleton heights={[56, 160, 160]} />}
      empty={
        <EmptyState
          illustration="cupcake"
          icon="pricetag"
          title={t('promotionList.emptyTitle')}
          message={t(`promotionList.emptyMessage.${scope}`)}
          action={createAction}
        />
      }
    />
  );
}
