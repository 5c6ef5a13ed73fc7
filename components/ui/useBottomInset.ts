import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '@/theme/layout';

/** Returns the space that keeps content clear of the home bar and the floating tab bar. */
export function useBottomInset(): number {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const edgeInset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return edgeInset + (isInTabs ? layout.tabBarHeight + spacing.md : spacing.xs);
}
