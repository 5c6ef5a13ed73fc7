import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { reviewInputSchema } from '@/lib/api/reviews';
import { getReviewLength, MAX_REVIEW_LENGTH } from '@/lib/ratings';
import { getFieldErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';
import type { ReviewInput } from '@/types/review';

import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/form/FormTextField';
import { Sheet } from '../ui/sheet/Sheet';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toast';
import { StarInput } from './StarInput';

/** Indexed by the number of stars. */
const VERDICTS = ['none', 'poor', 'fair', 'okay', 'good', 'excellent'] as const;

interface RatingSheetProps {
  order: Order;
  draft: ReviewInput;
  onSubmit: (input: ReviewInput) => Promise<void>;
  onClose: (draft: ReviewInput) => void;
}

export function RatingSheet({ order, draft, onSubmit, onClose }: RatingSheetProps): ReactNode {
  const { t } = useLocale();
  const [submitError, setSubmitError] = useState<unknown>(null);
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(reviewInputSchema),
    defaultValues: draft,
  });
  const { field: starsField, fieldState: starsState } = useController({ control, name: 'stars' });
  const starsError = getFieldErrorText(starsState.error?.message, t);
  const length = getReviewLength(useWatch({ control, name: 'text' }));
  const excessLength = length - MAX_REVIEW_LENGTH;

  const submitReview = async (input: ReviewInput): Promise<void> => {
    setSubmitError(null);
    try {
      await onSubmit(input);
      showToast({ title: t('rating.thanks') });
    } catch (error) {
      setSubmitError(error);
    }
  };

  return (
    <Sheet
      title={t('rating.question', { cafeName: order.cafe.name })}
      onClose={() => onClose(getValues())}
      footer={
        <>
          <ErrorBanner error={submitError} />
          <Button
            label={t('rating.submit')}
            loading={formState.isSubmitting}
            onPress={() => void handleSubmit(submitReview)()}
          />
        </>
      }
    >
      <Card gradient="highlight" gap="xs">
        <StarInput value={starsField.value} onChange={starsField.onChange} />
        <Text variant="strong" color="secondary" align="center">
          {t(`rating.verdicts.${VERDICTS[starsField.value] ?? 'none'}`)}
        </Text>
      </Card>
      {!!starsError && <Banner tone="danger" message={starsError} />}
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('rating.textLabel')}
        placeholder={t('rating.textPlaceholder')}
        hint={t('rating.length', { length, maxLength: MAX_REVIEW_LENGTH })}
        error={excessLength > 0 ? t('rating.excessLength', { count: excessLength }) : undefined}
      />
      <Text variant="support" color="muted">
        {t('rating.publicNotice')}
      </Text>
    </Sheet>
  );
}
