import { useAppSettings } from '@/contexts/AppSettingsContext';
import { buildInvitationUrl, formatInvitationCode } from '@/lib/referrals/invitationCode';
import { useLocale } from '@/locales/useLocale';
import { shareMessage } from '@/services/shareMessage';
import type { Referral } from '@/types/referral';

interface Invitation {
  code: string;
  url: string;
  shareInvitation: () => Promise<void>;
}

export function useInvitation({ cafeName, invitationCode }: Referral): Invitation {
  const { t } = useLocale();
  const code = formatInvitationCode(invitationCode);
  const url = buildInvitationUrl(useAppSettings().webAppUrl, invitationCode);
  return {
    code,
    url,
    shareInvitation: () => shareMessage(t('referrals.invitation.message', { cafeName, code, url })),
  };
}
