import { zodResolver } from '@hookform/resolvers/zod';
import { type StackActionType, StackActions } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { type ScrollView, View } from 'react-native';

import { HowItWorks } from '@/components/referrals/HowItWorks';
import { PartnerCafeDialog } from '@/components/referrals/PartnerCafeDialog';
import { ReferralFields } from '@/components/referrals/ReferralFields';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { AmountCard } from '@/components/wallet/AmountCard';
import { AmountCardFallback } from '@/components/wallet/AmountCardFallback';
import { usePlaceSuggestions } from '@/hooks/places/usePlaceSuggestions';
import { useRewardCents } from '@/hooks/referrals/useRewardCents';
import { useSubmitReferral } from '@/hooks/referrals/useSubmitReferral';
import type { CallableResponse } from '@/lib/api/callables';
import { referralRequests } from '@/lib/api/referrals';
import { RequestError } from '@/lib/api/requestError';
import { formatEurosShort } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { ScreenProps } from '@/types/routes';

function isCityError(error: unknown): error is RequestError {
  return error instanceof RequestError && error.params.field === 'city';
}

export function NewReferralScreen({ navigation, route }: ScreenProps<'NewReferral'>): ReactNode {
  const { t, language } = useLocale();
  const reward = useRewardCents();
  const submission = useSubmitReferral();
  const form = useForm({
    resolver: zodResolver(referralRequests.submitReferral),
    defaultValues: { cafeName: '', city: String(route.params?.city ?? ''), cityId: null, note: '' },
  });
  const [cityText, cityId] = useWatch({ control: form.control, name: ['city', 'cityId'] });
  const { dirtyFields, errors, isDirty } = form.formState;
  const needsSuggestions = !cityId && (dirtyFields.city || errors.city);
  const suggestions = usePlaceSuggestions(needsSuggestions ? cityText : '', { citiesOnly: true });
  const scrollRef = useRef<ScrollView>(null);
  const [fieldsOffset, setFieldsOffset] = useState(0);

  // The screen is replaced in an effect, after the render that has disabled the guard.
  const [exitAction, setExitAction] = useState<StackActionType | null>(null);
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  const handleResponse = (response: CallableResponse<'submitReferral'>): void => {
    if (response.outcome === 'already_partner') return;
    const title = t(`referrals.outcomes.${response.outcome}`);
    if (response.outcome === 'created') {
      playHaptic('success');
      showToast({ title });
    } else {
      showToast({ title, tone: 'accent', icon: 'information-circle' });
    }
    setExitAction(StackActions.replace('ReferralDetail', { referralId: response.referral.id }));
  };

  const handleError = (error: Error): void => {
    if (isCityError(error)) form.setError('city', { message: error.reason }, { shouldFocus: true });
  };

  const submitForm = form.handleSubmit((values) =>
    submission.mutate(
      { ...values, expectedRewardCents: reward.data },
      { onSuccess: handleResponse, onError: handleError },
    ),
  );

  const openPartnerCafe = (cafeId: string): void => {
    submission.reset();
    setExitAction(StackActions.replace('CafeDetail', { cafeId }));
  };
  const partnerCafe = submission.data?.outcome === 'already_partner' ? submission.data.cafe : null;

  return (
    <Screen
      title={t('referrals.recommend')}
      scrollRef={scrollRef}
      footer={
        <>
          {!isCityError(submission.error) && <ErrorBanner error={submission.error} />}
          <Button
            label={t('referrals.form.send')}
            loading={submission.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {reward.data === undefined ? (
        <AmountCardFallback query={reward} height={154} />
      ) : (
        <AmountCard
          label={t('referrals.form.rewardLabel')}
          amount={formatEurosShort(reward.data, language)}
          caption={t('referrals.form.rewardCondition')}
          illustration="latteMacchiato"
        />
      )}
      <View onLayout={(event) => setFieldsOffset(event.nativeEvent.layout.y)}>
        <FormProvider {...form}>
          <ReferralFields
            suggestedCities={suggestions.places}
            // Keeps the suggestions above the keyboard.
            onCityFocus={() => scrollRef.current?.scrollTo({ y: fieldsOffset })}
          />
        </FormProvider>
      </View>
      <HowItWorks />
      {partnerCafe && (
        <PartnerCafeDialog
          cafe={partnerCafe}
          onOpenCafe={() => openPartnerCafe(partnerCafe.id)}
          onClose={submission.reset}
        />
      )}
      <UnsavedChangesGuard isDirty={isDirty && exitAction === null} />
    </Screen>
  );
}
