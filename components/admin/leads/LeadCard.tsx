import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';
import type { Lead } from '@/types/referral';

import { Monogram } from '../../illustrations/Monogram';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function LeadCard({ lead, onPress }: { lead: Lead; onPress: () => void }): ReactNode {
  const { t } = useLocale();
  const senderCountText = t('leads.senderCount', { count: lead.senderCount });
  return (
    <Touchable label={`${lead.cafeName}, ${lead.city}, ${senderCountText}`} onPress={onPress}>
      <Card>
        <Row gap="md">
          <Monogram name={lead.cafeName} size={48} />
          <Column grow>
            <Text variant="rowTitle" numberOfLines={2}>
              {lead.cafeName}
            </Text>
            <Text variant="support" color="muted">
              {lead.city}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        {lead.note && (
          <Text variant="support" color="secondary" numberOfLines={2}>
            {lead.note.text}
          </Text>
        )}
        <Row wrap>
          <Badge
            label={senderCountText}
            icon="people"
            tone={lead.senderCount > 1 ? 'accent' : 'muted'}
          />
          {lead.awaitsConfirmation && <Badge label={t('leads.signedUp')} tone="success" />}
          <Text variant="caption" color="muted">
            {t('leads.since', { createdAt: lead.createdAt })}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}
