import type { LegalPages } from '@/types/legal';
import type { Company } from '@/types/settings';
import type { Language } from '@/types/user';

import { getGermanPages } from './de';
import { getEnglishPages } from './en';

/** These long texts are outside the i18next resources, so that they load only with their screen. */
export function getLegalPages(language: Language, company: Company): LegalPages {
  return language === 'de' ? getGermanPages(company) : getEnglishPages(company);
}
