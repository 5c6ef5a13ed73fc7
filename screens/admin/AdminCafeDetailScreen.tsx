import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { AuditTrail } from '@/components/admin/AuditTrail';
import { CafeOverview } from '@/components/admin/CafeOverview';
import { CafeFallbackScreen } from '@/components/statements/CafeFallbackScreen';
import { StatementList } from '@/components/statements/StatementList';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { useAuditTrail } from '@/hooks/admin/useAuditTrail';
import { useCafeSuspension } from '@/hooks/admin/useCafeSuspension';
import { useMatchingOrders } from '@/hooks/admin/useMatchingOrders';
import { useStatements } from '@/hooks/statements/useStatements';
import { useCafe } from '@/hooks/useCafe';
import { collectionPaths } from '@/lib/collectionPaths';
import { useLocale } from '@/locales/useLocale';
import type { Cafe } from '@/types/cafe';
import type { ScreenProps } from '@/types/routes';

import { AdminOrderList } from './orders/AdminOrderList';

function SuspensionButton({ cafe }: { cafe: Cafe }): ReactNode {
  const { t } = useLocale();
  const suspension = useCafeSuspension(cafe.id);
  const [isConfirming, setIsConfirming] = useState(false);

  const suspendCafe = (): void =>
    suspension.mutate(true, {
      onSuccess: ({ refundedCount }) => {
        setIsConfirming(false);
        showToast({ title: t('adminCafes.suspendDone', { count: refundedCount }) });
      },
    });

  const reinstateCafe = (): void =>
    suspension.mutate(false, {
      onSuccess: () => showToast({ title: t('adminCafes.reinstateDone') }),
      onError: showErrorToast,
    });

  return (
    <>
      <Button
        label={t(cafe.suspended ? 'adminCafes.reinstate' : 'adminCafes.suspend')}
        variant={cafe.suspended ? 'light' : 'danger'}
        size="small"
        loading={suspension.isPending}
        onPress={cafe.suspended ? reinstateCafe : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          destructive
          title={t('adminCafes.suspendTitle', { cafeName: cafe.name })}
          message={t('adminCafes.suspendMessage')}
          confirmLabel={t('adminCafes.suspend')}
          loading={suspension.isPending}
          error={suspension.error}
          onConfirm={suspendCafe}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface SectionProps {
  cafeId: string;
  header: ReactNode;
}

function CafeStatements({ cafeId, header }: SectionProps): ReactNode {
  const navigation = useNavigation();
  const statements = useStatements(cafeId);
  const auditTrail = useAuditTrail(`${collectionPaths.cafes}/${cafeId}`);
  const openStatement = (month: string): void =>
    navigation.navigate('CafeStatement', { cafeId, month });
  return (
    <>
      {header}
      <QueryView query={statements}>
        {(data) => <StatementList statements={data} onOpen={openStatement} />}
      </QueryView>
      <AuditTrail query={auditTrail} />
    </>
  );
}

function CafeOrders({ cafeId, header }: SectionProps): ReactNode {
  const { t } = useLocale();
  return (
    <AdminOrderList
      query={useMatchingOrders({ field: 'cafeId', values: [cafeId] })}
      header={header}
      empty={<EmptyState icon="receipt" title={t('adminCafes.noOrders')} />}
    />
  );
}

export function AdminCafeDetailScreen({ route }: ScreenProps<'AdminCafeDetail'>): ReactNode {
  const { t } = useLocale();
  const query = useCafe(route.params.cafeId);
  const [section, setSection] = useState<'statements' | 'orders'>('statements');
  const cafe = query.data;
  if (!cafe) return <CafeFallbackScreen title={t('adminCafes.detailTitle')} query={query} />;

  const header = (
    <>
      <CafeOverview cafe={cafe}>
        {cafe.ownerId !== null && <SuspensionButton cafe={cafe} />}
      </CafeOverview>
      <SegmentedControl
        label={cafe.name}
        options={[
          { value: 'statements', label: t('statement.listTitle') },
          { value: 'orders', label: t('statistics.orders') },
        ]}
        value={section}
        onChange={setSection}
      />
    </>
  );
  return (
    <Screen title={t('adminCafes.detailTitle')} scroll={section === 'statements'}>
      {section === 'statements' ? (
        <CafeStatements cafeId={cafe.id} header={header} />
      ) : (
        <CafeOrders cafeId={cafe.id} header={header} />
      )}
    </Screen>
  );
}
