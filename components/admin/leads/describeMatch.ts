import type { TFunction } from 'i18next';

import type { LeadMatch } from '@/types/referral';

/** Two lines: the address, then why the café can or cannot be linked. */
export function describeMatch(match: LeadMatch, t: TFunction): string {
  const address = `${match.street}, ${match.postcode} ${match.city}`;
  if (match.conflict) return `${address}\n${t(`leads.detail.conflicts.${match.conflict}`)}`;
  const signUpText = match.usedInvitation
    ? t('leads.signedUp')
    : t('leads.detail.signedUpOn', { signedUpAt: match.signedUpAt });
  return `${address}\n${signUpText}`;
}
