import type { ReactNode } from 'react';

/** On a phone, a covered screen keeps its layout, so its list needs no guard. */
export function ListLayoutGuard({ children }: { children: ReactNode }): ReactNode {
  return children;
}
