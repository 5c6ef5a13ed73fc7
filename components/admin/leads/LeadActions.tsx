import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import type { Lead, ReferralStatus } from '@/types/referral';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';

interface LeadActionsProps {
  lead: Lead;
  /** The status that is being saved. */
  pendingStatus: ReferralStatus | null;
  onSelect: (status: ReferralStatus) => void;
}

/** The first status is the main action. `joined` on a joined lead links its café. */
function getOfferedStatuses({ status, awaitsConfirmation, cafeId }: Lead): ReferralStatus[] {
  switch (status) {
    case 'submitted':
      return awaitsConfirmation
        ? ['joined', 'rejected', 'contacted']
        : ['contacted', 'rejected', 'joined'];
    case 'contacted':
      return ['joined', 'rejected'];
    case 'rejected':
      return ['submitted'];
    case 'joined':
      return cafeId === null ? ['joined'] : [];
  }
}

export function LeadActions({ lead, pendingStatus, onSelect }: LeadActionsProps): ReactNode {
  const { t } = useLocale();
  const [mainStatus, ...otherStatuses] = getOfferedStatuses(lead);
  if (!mainStatus) return null;
  return (
    <>
      {otherStatuses.length > 0 && (
        <Row align="stretch">
          {otherStatuses.map((status) => (
            <Button
              key={status}
              label={t(`leads.actions.${status}`)}
              variant={status === 'rejected' ? 'danger' : 'secondary'}
              size="small"
              loading={status === pendingStatus}
              onPress={() => onSelect(status)}
              style={styles.otherAction}
            />
          ))}
        </Row>
      )}
      <Button
        label={t(lead.status === 'joined' ? 'leads.actions.link' : `leads.actions.${mainStatus}`)}
        loading={mainStatus === pendingStatus}
        onPress={() => onSelect(mainStatus)}
      />
    </>
  );
}

const styles = StyleSheet.create({ otherAction: { flex: 1 } });
