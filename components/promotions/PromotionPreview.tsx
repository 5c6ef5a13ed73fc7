import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { discountCents } from '@/lib/pricing';
import { parseDiscount, type PromotionValues } from '@/lib/promotionEditor/promotionForm';
import { useLocale } from '@/locales/useLocale';

import { HeroCard } from '../editor/HeroCard';
import { Illustration } from '../illustrations/Illustration';

/** A typical order: a coffee and a pastry. */
const EXAMPLE_SUBTOTAL_CENTS = 640;

/** Shows what the typed discount does to a typical order. */
export function PromotionPreview(): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<PromotionValues>();
  const [scope, kind, valueText] = useWatch({ control, name: ['scope', 'kind', 'value'] });
  const discount = parseDiscount(kind, valueText);
  const texts = discount
    ? {
        title: t(`cafeDetail.offer.${kind}`, { value: discount.value }),
        message: t('promotionEditor.example', {
          subtotalCents: EXAMPLE_SUBTOTAL_CENTS,
          totalCents: EXAMPLE_SUBTOTAL_CENTS - discountCents(EXAMPLE_SUBTOTAL_CENTS, discount),
        }),
      }
    : { title: t('promotionEditor.previewPlaceholder'), message: t('promotionEditor.previewHint') };

  return (
    <HeroCard
      {...texts}
      label={t(`promotionEditor.previewLabel.${scope}`)}
      picture={<Illustration name="cupcake" size={72} />}
    />
  );
}
