import { type CafeSetup, getCompletedSteps, SETUP_STEPS } from '@/lib/cafe/setup';

import { useOwnMenu } from '../menuEditor/useOwnMenu';
import { useStarterMenu } from '../menuEditor/useStarterMenu';
import { useOwnCafe } from '../useOwnCafe';

/** The operator's progress through the first run; undefined while loading. */
export function useCafeSetup(): CafeSetup | undefined {
  const { data: cafe } = useOwnCafe();
  const { data: menu } = useOwnMenu();
  const starterMenu = useStarterMenu();
  if (cafe === undefined || menu === undefined) return undefined;

  const completedSteps = getCompletedSteps(cafe, menu);
  return { completedSteps, isComplete: completedSteps.length === SETUP_STEPS.length, starterMenu };
}
