import type { OrderLine } from '@/types/order';

import { formatLineName } from '../lineText';

/** "2 × Flat White, Oat milk · Croissant" */
export function formatOrderLines(lines: readonly OrderLine[]): string {
  return lines
    .map((line) => (line.quantity > 1 ? `${line.quantity} × ` : '') + formatLineName(line))
    .join(' · ');
}
