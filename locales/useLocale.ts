import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/types/user';

import { i18n, toLanguage } from './i18n';

/** Returns the translate function, and the language that the `format*` functions take. */
export function useLocale(): { t: TFunction; language: Language } {
  const { t } = useTranslation(undefined, { i18n });
  return { t, language: toLanguage(i18n.language) };
}
