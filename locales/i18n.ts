import { createInstance } from 'i18next';

import { formatDate, formatTime } from '@/lib/dateFormat';
import { formatEuros, formatEurosShort } from '@/lib/money';
import type { Language } from '@/types/user';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Maps a BCP 47 tag to a supported language. */
export function toLanguage(languageTag: string | null | undefined): Language {
  return languageTag?.startsWith('de') ? 'de' : 'en';
}

/** The app switches this instance's language; the server uses `getFixedT` per recipient. */
export const i18n = createInstance();

void i18n.init({
  resources: { de: { translation: de }, en: { translation: en } },
  lng: 'de',
  initAsync: false,
  // Texts are rendered by React or sent as plain text. HTML documents escape their own values.
  interpolation: { escapeValue: false },
});

/** Formats for use in texts, such as `{{totalCents, euros}}`. */
const VALUE_FORMATS: Record<string, (value: number, language: Language) => string> = {
  euros: formatEuros,
  eurosShort: formatEurosShort,
  time: formatTime,
  date: (value, language) => formatDate(value, 'dayMonth', language),
};

for (const [name, formatValue] of Object.entries(VALUE_FORMATS)) {
  i18n.services.formatter?.add(name, (value, tag) => formatValue(value, toLanguage(tag)));
}
