import type { ReactNode } from 'react';

import { SETUP_STEPS, type SetupStep } from '@/lib/cafe/setup';
import { useLocale } from '@/locales/useLocale';

import { ProgressSteps } from '../ui/ProgressSteps';

export function SetupProgress({ currentStep }: { currentStep: SetupStep }): ReactNode {
  const { t } = useLocale();
  return (
    <ProgressSteps
      labels={SETUP_STEPS.map((step) => t(`cafeSetup.steps.${step}`))}
      currentIndex={SETUP_STEPS.indexOf(currentStep)}
    />
  );
}
