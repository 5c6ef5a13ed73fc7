import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Switch } from '../ui/Switch';

interface CreditSwitchProps {
  availableCents: number;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Renders nothing for a customer without credit. */
export function CreditSwitch({ availableCents, value, onChange }: CreditSwitchProps): ReactNode {
  const { t } = useLocale();
  if (availableCents === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon="gift"
        title={t('checkout.useCredit')}
        subtitle={t('checkout.creditAvailable', { availableCents })}
        trailing={<Switch label={t('checkout.useCredit')} value={value} onChange={onChange} />}
      />
    </ListGroup>
  );
}
