import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { formatEurosShort } from '@/lib/money';
import { formatInvitationCode } from '@/lib/referrals/invitationCode';
import { useLocale } from '@/locales/useLocale';
import type { Lead } from '@/types/referral';

import { RecommendedCafeHeader } from '../../referrals/RecommendedCafeHeader';
import { REFERRAL_TONES } from '../../referrals/referralTones';
import { Badge } from '../../ui/Badge';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { StatTile } from '../../ui/StatTile';

export function LeadSummary({ lead }: { lead: Lead }): ReactNode {
  const { t, language } = useLocale();
  const { cafeName, city, region, status } = lead;
  return (
    <>
      <RecommendedCafeHeader
        cafeName={cafeName}
        location={city === region ? city : `${city}, ${region}`}
      >
        <Badge label={t(`referrals.statuses.${status}`)} tone={REFERRAL_TONES[status]} />
      </RecommendedCafeHeader>
      <Row align="stretch">
        <StatTile
          value={String(lead.senderCount)}
          caption={t('leads.detail.senderCount', { count: lead.senderCount })}
        />
        <StatTile
          value={formatEurosShort(lead.rewardCents, language)}
          caption={t('leads.detail.reward')}
        />
        <StatTile
          value={formatDate(lead.createdAt, 'dayMonth', language)}
          caption={t('leads.detail.submittedOn')}
        />
      </Row>
      {lead.cafeId === null && (
        <ListGroup>
          <ListRow
            icon="qr-code"
            title={formatInvitationCode(lead.invitationCode)}
            subtitle={t('referrals.invitation.codeLabel')}
          />
        </ListGroup>
      )}
    </>
  );
}
