import { type CafeSetup, getCompletedSteps, SETUP_STEPS } from '@/lib/cafe/setup';

import { useOwnMenu } from '../menuEditor/useOwnMenu';
import { useStarterMenu } from '../menuEditor/useStarterMenu';
import type { LiveResult } from '../useLiveQuery';
import { useOwnCafe } from '../useOwnCafe';

/** The operator's progress through the first run. The caller has already loaded the café. */
export function useCafeSetup(): LiveResult<CafeSetup> {
  const { data: cafe } = useOwnCafe();
  const menu = useOwnMenu();
  const starterMenu = useStarterMenu();
  if (cafe === undefined || menu.data === undefined) return { ...menu, data: undefined };

  const completedSteps = getCompletedSteps(cafe, menu.data);
  const isComplete = completedSteps.length === SETUP_STEPS.length;
  return { ...menu, data: { completedSteps, isComplete, starterMenu } };
}
