import type { ReactNode } from 'react';

import type { DeletionPreview } from '@/lib/api/accounts';
import { formatTime } from '@/lib/dateFormat';
import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { Role } from '@/types/user';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

const MAX_LISTED_ORDERS = 5;

interface OpenOrdersNoticeProps {
  orders: DeletionPreview['openOrders'];
  userRole: Role;
}

export function OpenOrdersNotice({ orders, userRole }: OpenOrdersNoticeProps): ReactNode {
  const { t, language } = useLocale();
  const unlistedCount = orders.length - MAX_LISTED_ORDERS;
  return (
    <Card outline="pending" gap="sm">
      <Row>
        <Icon name="receipt" color="pending" />
        <Text variant="rowTitle" grow>
          {t('accountDeletion.openOrders', { count: orders.length })}
        </Text>
      </Row>
      <Text variant="support" color="secondary">
        {t('accountDeletion.openOrdersHint', { count: orders.length })}
      </Text>
      {orders.slice(0, MAX_LISTED_ORDERS).map(({ id, cafeName, status, pickupAt, totalCents }) => {
        const description = userRole === 'customer' ? cafeName : t(`orderStatus.${status}`);
        const label = `${formatTime(pickupAt)} · ${description}`;
        return <ValueRow key={id} label={label} value={formatEuros(totalCents, language)} />;
      })}
      {unlistedCount > 0 && (
        <Text variant="support" color="muted">
          {t('accountDeletion.moreOrders', { unlistedCount })}
        </Text>
      )}
    </Card>
  );
}
