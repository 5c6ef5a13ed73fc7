import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { EmptyState } from '../ui/EmptyState';

/** What an operator's screen shows until the café exists. */
export function CafeRequiredState(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="storefront"
      title={t('cafeSetup.requiredTitle')}
      message={t('cafeSetup.requiredMessage')}
      action={{
        label: t('cafeSetup.addAddress'),
        onPress: () => navigation.navigate('CafeProfile'),
      }}
    />
  );
}
