import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { CafeProfile } from '@/lib/api/cafes';
import { useLocale } from '@/locales/useLocale';

import { HeroCard } from '../editor/HeroCard';
import { Illustration } from '../illustrations/Illustration';
import { Monogram } from '../illustrations/Monogram';

/** Shows the name and address of the surrounding form as they are typed. */
export function CafeIdentityCard(): ReactNode {
  const { t } = useLocale();
  const { name = '', street = '', postcode = '', city = '' } = useWatch<CafeProfile>();
  const address = [street.trim(), `${postcode} ${city}`.trim()].filter(Boolean).join(', ');
  return (
    <HeroCard
      title={name.trim() || t('cafeProfile.namePlaceholder')}
      message={address || t('cafeProfile.addressPlaceholder')}
      picture={
        name.trim() ? (
          <Monogram name={name.trim()} size={64} />
        ) : (
          <Illustration name="cappuccino" size={64} />
        )
      }
    />
  );
}
