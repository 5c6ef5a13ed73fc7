import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/**
 * Pauses a FlashList's effects while its screen is covered. Under `display: none` the list would
 * measure every row as 0 high, mount all of them and lose its scroll position.
 */
export function ListLayoutGuard({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
