import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { CafeRequiredState } from '@/components/cafe/CafeRequiredState';
import { PaidOrdersDialog } from '@/components/cafe/PaidOrdersDialog';
import { SetupProgress } from '@/components/cafe/SetupProgress';
import { EditorColumns } from '@/components/editor/EditorColumns';
import { EditorFallback } from '@/components/editor/EditorFallback';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { ExceptionsSection } from '@/components/hours/ExceptionsSection';
import { HolidaySection } from '@/components/hours/HolidaySection';
import { WeekOverview } from '@/components/hours/WeekOverview';
import { WeekSection } from '@/components/hours/WeekSection';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useGoBack } from '@/components/ui/useGoBack';
import { useSaveCafeHours } from '@/hooks/cafe/useSaveCafeHours';
import { useNow } from '@/hooks/useNow';
import { useOwnCafe } from '@/hooks/useOwnCafe';
import { getBerlinDate, MINUTE_MS } from '@/lib/berlinTime';
import { hasHours } from '@/lib/cafe/setup';
import { createHoursValues, hoursFormSchema } from '@/lib/hours/hoursForm';
import { useLocale } from '@/locales/useLocale';
import type { Cafe } from '@/types/cafe';

function CafeHoursForm({ cafe }: { cafe: Cafe }): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  const today = getBerlinDate(useNow(MINUTE_MS));
  const save = useSaveCafeHours();
  const [isFirstRun] = useState(!hasHours(cafe));
  const form = useForm({
    resolver: zodResolver(hoursFormSchema),
    defaultValues: createHoursValues(cafe, today),
  });

  const leaveScreen = (): void => {
    showToast({ title: t('cafeHours.saved') });
    goBack();
  };

  return (
    <EditorScreen
      title={t('cafeHours.title')}
      form={form}
      saveLabel={t(isFirstRun ? 'cafeSetup.saveAndContinue' : 'common.save')}
      onSave={save.submit}
      isSaving={save.isPending}
      error={save.error}
      isFinished={save.isSuccess}
      onFinish={leaveScreen}
    >
      {isFirstRun && <SetupProgress currentStep="hours" />}
      <WeekOverview />
      <EditorColumns>
        <WeekSection />
        <>
          <HolidaySection state={cafe.state} today={today} />
          <ExceptionsSection today={today} />
        </>
      </EditorColumns>
      {save.confirmation && <PaidOrdersDialog {...save.confirmation} />}
    </EditorScreen>
  );
}

export function CafeHoursScreen(): ReactNode {
  const { t } = useLocale();
  const query = useOwnCafe();
  const title = t('cafeHours.title');
  if (query.data === undefined) return <EditorFallback title={title} query={query} />;
  if (query.data !== null) return <CafeHoursForm cafe={query.data} />;
  return (
    <Screen title={title}>
      <CafeRequiredState />
    </Screen>
  );
}
