import { layout } from '@/theme/layout';

import { useIsWide } from '../ui/useIsWide';

const TWO_COLUMN_WIDTH = 980;

/** The operator's forms and lists use two columns on a tablet. */
export function useColumnLayout(): { columnCount: 1 | 2; maxWidth: number } {
  return useIsWide()
    ? { columnCount: 2, maxWidth: TWO_COLUMN_WIDTH }
    : { columnCount: 1, maxWidth: layout.columnWidth };
}
