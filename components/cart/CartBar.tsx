import type { ReactNode } from 'react';

import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';

import { Button } from '../ui/Button';

interface CartBarProps {
  itemCount: number;
  subtotalCents: number;
  /** Pass it on every screen but that café's own. */
  cafeName?: string;
  onPress: () => void;
}

export function CartBar({ itemCount, subtotalCents, cafeName, onPress }: CartBarProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Button
      label={cafeName ? t('cart.viewAtCafe', { cafeName }) : t('cart.view', { count: itemCount })}
      detail={formatEuros(subtotalCents, language)}
      onPress={onPress}
    />
  );
}
