import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { AdminTabScreen } from '@/components/admin/AdminTabScreen';
import { AuditTrail } from '@/components/admin/AuditTrail';
import { CityFilterSheet } from '@/components/admin/leads/CityFilterSheet';
import { LeadCard } from '@/components/admin/leads/LeadCard';
import { RewardForm } from '@/components/admin/leads/RewardForm';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { HorizontalList } from '@/components/ui/HorizontalList';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { Column } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { useAuditTrail } from '@/hooks/admin/useAuditTrail';
import { useLeads } from '@/hooks/admin/useLeads';
import { useSetReward } from '@/hooks/admin/useSetReward';
import { usePlaceSuggestions } from '@/hooks/places/usePlaceSuggestions';
import { useRewardCents } from '@/hooks/referrals/useRewardCents';
import { collectionPaths } from '@/lib/collectionPaths';
import { REFERRAL_SETTINGS_ID } from '@/lib/referrals/settings';
import { useLocale } from '@/locales/useLocale';
import type { Place } from '@/types/place';
import { LEAD_QUEUES, type LeadQueue } from '@/types/referral';

function RewardSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const reward = useRewardCents();
  const rewardChange = useSetReward();
  const auditTrail = useAuditTrail(`${collectionPaths.settings}/${REFERRAL_SETTINGS_ID}`);

  const handleSaved = (): void => {
    onClose();
    showToast({ title: t('common.saved') });
  };

  return (
    <Sheet title={t('leads.reward.title')} onClose={onClose}>
      <QueryView query={reward}>
        {(rewardCents) => (
          <RewardForm
            rewardCents={rewardCents}
            loading={rewardChange.isPending}
            error={rewardChange.error}
            onSubmit={(cents) => rewardChange.mutate(cents, { onSuccess: handleSaved })}
          />
        )}
      </QueryView>
      <AuditTrail query={auditTrail} />
    </Sheet>
  );
}

export function AdminLeadsScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [selectedQueue, setSelectedQueue] = useState<LeadQueue>('submitted');
  const [selectedCity, setSelectedCity] = useState<Place | null>(null);
  const [cityText, setCityText] = useState('');
  const [openSheet, setOpenSheet] = useState<'city' | 'reward' | null>(null);
  const citySuggestions = usePlaceSuggestions(cityText, { citiesOnly: true });
  const leads = useLeads(selectedQueue, selectedCity?.cityId ?? null);
  const rewardCents = useRewardCents().data;

  const closeSheet = (): void => {
    setOpenSheet(null);
    setCityText('');
  };

  const selectCity = (city: Place | null): void => {
    setSelectedCity(city);
    closeSheet();
  };

  const filters = (
    <Column gap="xs">
      <HorizontalList>
        {LEAD_QUEUES.map((queue) => (
          <Chip
            key={queue}
            label={t(`leads.filters.${queue}`)}
            selected={queue === selectedQueue}
            onPress={() => setSelectedQueue(queue)}
          />
        ))}
      </HorizontalList>
      <HorizontalList>
        <Chip
          role="button"
          label={selectedCity?.name ?? t('leads.allCities')}
          trailingIcon="chevron-down"
          selected={selectedCity !== null}
          onPress={() => setOpenSheet('city')}
        />
        <Chip
          role="button"
          label={rewardCents ? t('leads.reward.chip', { rewardCents }) : t('leads.detail.reward')}
          trailingIcon="pencil"
          onPress={() => setOpenSheet('reward')}
        />
      </HorizontalList>
    </Column>
  );

  return (
    <AdminTabScreen title={t('leads.title')} scroll={false}>
      <List
        query={leads}
        header={filters}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LeadCard
            lead={item}
            onPress={() => navigation.navigate('AdminLeadDetail', { leadId: item.id })}
          />
        )}
        empty={
          <EmptyState icon="gift" title={t('leads.emptyTitle')} message={t('leads.emptyMessage')} />
        }
      />
      {openSheet === 'city' && (
        <CityFilterSheet
          searchText={cityText}
          suggestions={citySuggestions}
          onSearch={setCityText}
          onSelect={selectCity}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reward' && <RewardSheet onClose={closeSheet} />}
    </AdminTabScreen>
  );
}
