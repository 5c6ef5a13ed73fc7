import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { MIN_PAYOUT_CENTS } from '@/lib/api/referrals';
import { formatDecimal } from '@/lib/money';
import { createPayoutFormSchema, type PayoutDetails } from '@/lib/referrals/formSchemas';
import { useLocale } from '@/locales/useLocale';

import { EMAIL_INPUT_PROPS } from '../auth/inputProps';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/form/FormTextField';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';

interface PayoutFormProps {
  availableCents: number;
  suggestedEmail: string;
  onSubmit: (details: PayoutDetails) => void;
  /** Offered while `availableCents` is below the minimum. */
  onRecommendCafe: () => void;
}

export function PayoutForm({
  availableCents,
  suggestedEmail,
  onSubmit,
  onRecommendCafe,
}: PayoutFormProps): ReactNode {
  const { t, language } = useLocale();
  const form = useForm({
    resolver: zodResolver(createPayoutFormSchema(availableCents)),
    values: {
      amountCents: formatDecimal(availableCents / 100, 2, language),
      receiverEmail: suggestedEmail,
    },
    resetOptions: { keepDirtyValues: true },
  });
  // `keepDirtyValues` works only while `dirtyFields` is read during render.
  const isEdited = Object.keys(form.formState.dirtyFields).length > 0;
  const submitForm = (): void => void form.handleSubmit((details) => onSubmit(details))();

  if (availableCents < MIN_PAYOUT_CENTS) {
    const missingCents = MIN_PAYOUT_CENTS - availableCents;
    return (
      <Banner
        message={t('payouts.belowMinimum', { minCents: MIN_PAYOUT_CENTS })}
        detail={t('payouts.belowMinimumDetail', { missingCents })}
        action={{ label: t('referrals.recommend'), onPress: onRecommendCafe }}
      />
    );
  }
  return (
    <Column gap="lg">
      <FormTextField
        control={form.control}
        name="amountCents"
        label={t('payouts.amount')}
        hint={t('payouts.amountHint', { minCents: MIN_PAYOUT_CENTS, availableCents })}
        inputMode="decimal"
        trailing={<Text color="muted">€</Text>}
        onSubmitEditing={() => form.setFocus('receiverEmail')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="receiverEmail"
        label={t('payouts.receiverEmail')}
        hint={t('payouts.requestHint')}
        icon="logo-paypal"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('payouts.request')} onPress={submitForm} />
      <UnsavedChangesGuard isDirty={isEdited} />
    </Column>
  );
}
