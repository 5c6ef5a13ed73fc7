import type { Language } from '@/types/user';

import { formatDate, formatTime } from '../dateFormat';

/** "5 Jan 2027, 08:15". */
export function formatInstant(instant: number, language: Language): string {
  return `${formatDate(instant, 'full', language)}, ${formatTime(instant)}`;
}

export function preventLineBreaks(dateText: string): string {
  return dateText.replaceAll(' ', '\u00a0');
}
