import { type ReactNode, useState } from 'react';

import { CafeFallbackScreen } from '@/components/statements/CafeFallbackScreen';
import { StatementDetails } from '@/components/statements/StatementDetails';
import { StatementSummary } from '@/components/statements/StatementSummary';
import { PeriodStepper } from '@/components/statistics/PeriodStepper';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { showErrorToast } from '@/components/ui/Toast';
import { useMonthDays } from '@/hooks/statements/useMonthDays';
import { useSettleStatement } from '@/hooks/statements/useSettleStatement';
import { useStatementExport } from '@/hooks/statements/useStatementExport';
import { useStatements } from '@/hooks/statements/useStatements';
import { useCafe } from '@/hooks/useCafe';
import { formatDate } from '@/lib/dateFormat';
import type { Statement } from '@/lib/statements/statements';
import { useLocale } from '@/locales/useLocale';
import { useSessionStore } from '@/store/sessionStore';
import type { Cafe } from '@/types/cafe';
import type { ScreenProps } from '@/types/routes';

interface CafeStatementProps {
  cafe: Cafe;
  statement: Statement;
}

function SettleButton({ cafe, statement: { month, payoutCents } }: CafeStatementProps): ReactNode {
  const { t, language } = useLocale();
  const settleStatement = useSettleStatement();
  // Fixed when the dialog opens, so that a change during the transfer is refused, not confirmed.
  const [expectedPayoutCents, setExpectedPayoutCents] = useState<number | null>(null);

  const closeDialog = (): void => {
    setExpectedPayoutCents(null);
    settleStatement.reset();
  };

  return (
    <>
      <Button label={t('statement.settle')} onPress={() => setExpectedPayoutCents(payoutCents)} />
      {expectedPayoutCents !== null && (
        <Dialog
          title={t('statement.settleTitle', { month: formatDate(month, 'monthYear', language) })}
          message={t('statement.settleMessage', {
            payoutCents: expectedPayoutCents,
            cafeName: cafe.name,
          })}
          confirmLabel={t('statement.settle')}
          loading={settleStatement.isPending}
          error={settleStatement.error}
          onConfirm={() =>
            settleStatement.mutate(
              { cafeId: cafe.id, month, expectedPayoutCents },
              { onSuccess: closeDialog },
            )
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

function CafeStatement({
  cafe,
  statement,
  monthStepper,
}: CafeStatementProps & { monthStepper: ReactNode }): ReactNode {
  const { t } = useLocale();
  const isAdmin = useSessionStore((state) => state.isAdmin);
  const days = useMonthDays(cafe.id, statement.month);
  const csvExport = useStatementExport();

  const exportCsv = (): void =>
    csvExport.mutate(
      { cafeName: cafe.name, statement, days: days.data ?? [] },
      { onError: showErrorToast },
    );

  return (
    <Screen
      title={isAdmin ? cafe.name : t('statement.title')}
      actions={
        <IconButton
          icon="share-outline"
          label={t('statement.export')}
          disabled={!days.data}
          loading={csvExport.isPending}
          onPress={exportCsv}
        />
      }
      footer={
        isAdmin && statement.status === 'open' && <SettleButton cafe={cafe} statement={statement} />
      }
    >
      {monthStepper}
      <StatementSummary statement={statement} />
      <QueryView query={days} skeleton={<CardsSkeleton heights={[220, 280]} />}>
        {(data) => <StatementDetails statement={statement} days={data} />}
      </QueryView>
    </Screen>
  );
}

export function CafeStatementScreen({
  route,
  navigation,
}: ScreenProps<'CafeStatement'>): ReactNode {
  const { t, language } = useLocale();
  const cafe = useCafe(route.params.cafeId);
  const query = useStatements(cafe.data?.id);
  const statements = query.data ?? [];
  const statement = statements.find(({ month }) => month === route.params.month) ?? statements[0];

  if (!cafe.data || !statement) {
    return <CafeFallbackScreen title={t('statement.title')} query={cafe.data ? query : cafe} />;
  }
  const index = statements.indexOf(statement);
  return (
    <CafeStatement
      cafe={cafe.data}
      statement={statement}
      monthStepper={
        <PeriodStepper
          unit="month"
          title={formatDate(statement.month, 'monthYear', language)}
          previous={statements[index + 1]?.month}
          next={statements[index - 1]?.month}
          onSelect={(month) => navigation.setParams({ month })}
        />
      }
    />
  );
}
