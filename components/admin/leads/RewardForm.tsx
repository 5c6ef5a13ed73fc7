import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { formatDecimal } from '@/lib/money';
import { rewardFormSchema } from '@/lib/referrals/formSchemas';
import { useLocale } from '@/locales/useLocale';

import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/form/FormTextField';
import { Text } from '../../ui/Text';

interface RewardFormProps {
  rewardCents: number;
  loading: boolean;
  error: unknown;
  onSubmit: (rewardCents: number) => void;
}

export function RewardForm({ rewardCents, loading, error, onSubmit }: RewardFormProps): ReactNode {
  const { t, language } = useLocale();
  const form = useForm({
    resolver: zodResolver(rewardFormSchema),
    defaultValues: { rewardCents: formatDecimal(rewardCents / 100, 2, language) },
  });
  const submitForm = (): void => void form.handleSubmit((values) => onSubmit(values.rewardCents))();
  return (
    <>
      <FormTextField
        control={form.control}
        name="rewardCents"
        label={t('leads.reward.label')}
        hint={t('leads.reward.hint')}
        inputMode="decimal"
        trailing={<Text color="muted">€</Text>}
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} />
      <Button label={t('common.save')} loading={loading} onPress={submitForm} />
    </>
  );
}
