import type { Cafe } from '@/types/cafe';
import type { MenuItem } from '@/types/menu';

export const SETUP_STEPS = ['address', 'hours', 'menu'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export interface StarterMenuAction {
  add: () => Promise<void>;
  isPending: boolean;
}

export interface CafeSetup {
  completedSteps: SetupStep[];
  isComplete: boolean;
  starterMenu: StarterMenuAction;
}

export function hasHours(cafe: Cafe): boolean {
  return cafe.openingHours.length > 0 || cafe.hoursExceptions.length > 0;
}

export function getCompletedSteps(cafe: Cafe | null, menu: readonly MenuItem[]): SetupStep[] {
  if (!cafe) return [];
  const isCompleted: Record<SetupStep, boolean> = {
    address: true,
    hours: hasHours(cafe),
    menu: menu.length > 0,
  };
  return SETUP_STEPS.filter((step) => isCompleted[step]);
}
