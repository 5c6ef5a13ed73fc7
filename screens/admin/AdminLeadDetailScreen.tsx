import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { AuditTrail } from '@/components/admin/AuditTrail';
import { JoinDialog } from '@/components/admin/leads/JoinDialog';
import { LeadActions } from '@/components/admin/leads/LeadActions';
import { LeadMatches } from '@/components/admin/leads/LeadMatches';
import { LeadSenders } from '@/components/admin/leads/LeadSenders';
import { LeadSummary } from '@/components/admin/leads/LeadSummary';
import { RejectDialog } from '@/components/admin/leads/RejectDialog';
import { ReferralNotFound } from '@/components/referrals/ReferralNotFound';
import { ReferralTimeline } from '@/components/referrals/ReferralTimeline';
import { ErrorBanner } from '@/components/ui/Banner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useAuditTrail } from '@/hooks/admin/useAuditTrail';
import { useLead } from '@/hooks/admin/useLead';
import { useLeadMatches } from '@/hooks/admin/useLeadMatches';
import { useLeadReferrals } from '@/hooks/admin/useLeadReferrals';
import { useSetLeadStatus } from '@/hooks/admin/useSetLeadStatus';
import type { CallableInput } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import { useLocale } from '@/locales/useLocale';
import type { Lead, ReferralStatus } from '@/types/referral';
import type { ScreenProps } from '@/types/routes';

function LeadDetail({ lead }: { lead: Lead }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const leadId = lead.id;
  const [statusToConfirm, setStatusToConfirm] = useState<'joined' | 'rejected' | null>(null);
  const [searchText, setSearchText] = useState('');
  const matches = useLeadMatches(lead, searchText);
  const referrals = useLeadReferrals(leadId);
  const auditTrail = useAuditTrail(`${collectionPaths.leads}/${leadId}`);
  const statusChange = useSetLeadStatus();

  const closeDialog = (): void => {
    setStatusToConfirm(null);
    setSearchText('');
    statusChange.reset();
  };

  const saveStatus = (request: CallableInput<'setLeadStatus'>): void =>
    statusChange.mutate(request, { onSuccess: closeDialog });

  const selectStatus = (status: ReferralStatus): void => {
    if (status === 'joined' || status === 'rejected') setStatusToConfirm(status);
    else saveStatus({ leadId, status });
  };

  const { isPending, error, variables } = statusChange;
  const dialogProps = { loading: isPending, error, onCancel: closeDialog };
  const footer = lead.cafeId === null && (
    <>
      {statusToConfirm === null && <ErrorBanner error={error} />}
      <LeadActions
        lead={lead}
        pendingStatus={isPending ? variables.status : null}
        onSelect={selectStatus}
      />
    </>
  );

  return (
    <Screen title={t('leads.detail.title')} footer={footer}>
      <LeadSummary lead={lead} />
      <LeadMatches
        lead={lead}
        query={matches}
        onOpenCafe={(cafeId) => navigation.navigate('AdminCafeDetail', { cafeId })}
      />
      <LeadSenders query={referrals} />
      <ReferralTimeline progress={lead} />
      <AuditTrail query={auditTrail} />
      {statusToConfirm === 'joined' && (
        <JoinDialog
          {...dialogProps}
          lead={lead}
          matchesQuery={matches}
          onSearch={setSearchText}
          onConfirm={(cafeId) => saveStatus({ leadId, status: 'joined', cafeId })}
        />
      )}
      {statusToConfirm === 'rejected' && (
        <RejectDialog
          {...dialogProps}
          onConfirm={(rejectionReason) =>
            saveStatus({ leadId, status: 'rejected', rejectionReason })
          }
        />
      )}
    </Screen>
  );
}

export function AdminLeadDetailScreen({ route }: ScreenProps<'AdminLeadDetail'>): ReactNode {
  const { t } = useLocale();
  const query = useLead(route.params.leadId);
  if (query.data) return <LeadDetail lead={query.data} />;
  return (
    <Screen title={t('leads.detail.title')}>
      <QueryView query={query} skeleton={<CardsSkeleton heights={[72, 54, 140, 140]} />}>
        {() => <ReferralNotFound />}
      </QueryView>
    </Screen>
  );
}
