import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FindCafeState } from '@/components/menu/FindCafeState';
import { SpendingByCafe } from '@/components/spending/SpendingByCafe';
import { SpendingChart } from '@/components/spending/SpendingChart';
import { SpendingHero } from '@/components/spending/SpendingHero';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { type Spending, useSpending } from '@/hooks/history/useSpending';
import { formatDate } from '@/lib/dateFormat';
import type { HistoryFilter } from '@/lib/history/historyFilter';
import { getMonthTotals, getPeriodMonths, sumTotals } from '@/lib/history/spending';
import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { CustomerTabParams } from '@/types/routes';
import type { MonthlyTotals } from '@/types/spending';

interface SpendingOverviewProps {
  spending: Spending;
  storedTotals: MonthlyTotals[];
}

function SpendingOverview({ spending, storedTotals }: SpendingOverviewProps): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation<BottomTabNavigationProp<CustomerTabParams>>();
  const { currentMonth, lastMonth, selectedMonth, hasEarlierPeriod, hasLaterPeriod } = spending;
  const months = getPeriodMonths(storedTotals, lastMonth);
  const monthTotals = getMonthTotals(storedTotals, selectedMonth);
  const periodTotals = sumTotals(months);
  const showOrders = (filter: HistoryFilter): void => navigation.navigate('Orders', filter);

  if (periodTotals.orderCount === 0 && !hasEarlierPeriod && !hasLaterPeriod) {
    return (
      <FindCafeState
        illustration="latteMacchiato"
        icon="stats-chart"
        title={t('spending.emptyTitle')}
        message={t('spending.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SpendingHero
        title={
          selectedMonth === currentMonth
            ? t('spending.thisMonth')
            : formatDate(selectedMonth, 'monthYear', language)
        }
        totals={monthTotals}
        onShowOrders={() => showOrders({ status: 'collected', month: selectedMonth })}
        onShowSavings={() => showOrders({ status: 'discounted', month: selectedMonth })}
      />
      <SpendingChart
        months={months}
        lastMonth={lastMonth}
        selectedMonth={selectedMonth}
        hasEarlierPeriod={hasEarlierPeriod}
        hasLaterPeriod={hasLaterPeriod}
        onSelectMonth={spending.selectMonth}
        onShiftPeriod={spending.shiftPeriod}
      >
        <StatTile
          value={formatEuros(periodTotals.spentCents, language)}
          caption={t('spending.periodTotal')}
          onPress={() => showOrders({ status: 'collected', month: lastMonth })}
        />
        <StatTile
          icon="pricetag"
          value={formatEuros(periodTotals.savedCents, language)}
          caption={t('spending.periodSavings')}
          onPress={() => showOrders({ status: 'discounted', month: lastMonth })}
        />
      </SpendingChart>
      <SpendingByCafe
        monthTotals={monthTotals}
        periodTotals={periodTotals}
        onShowOrders={(filter) => showOrders({ status: 'collected', ...filter })}
      />
      <Text variant="caption" color="muted" align="center">
        {t('spending.footnote')}
      </Text>
    </>
  );
}

export function SpendingScreen(): ReactNode {
  const { t } = useLocale();
  const spending = useSpending();
  return (
    <Screen title={t('spending.title')} header="large">
      <QueryView query={spending.totals} skeleton={<CardsSkeleton heights={[176, 290, 160]} />}>
        {(storedTotals) => <SpendingOverview spending={spending} storedTotals={storedTotals} />}
      </QueryView>
      {/* Earlier periods are not saved, and without data the chart's own buttons are absent. */}
      {!spending.totals.data && spending.hasLaterPeriod && (
        <Button
          variant="link"
          size="small"
          label={t('spending.laterMonths')}
          onPress={() => spending.shiftPeriod(1)}
        />
      )}
    </Screen>
  );
}
