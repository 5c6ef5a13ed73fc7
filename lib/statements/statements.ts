import type { Correction, MonthlyBalance } from '@/types/statistics';

import { sumBy } from '../arrays';
import { addMonths } from '../berlinTime';

export interface Statement {
  month: string;
  /** A month is `running` until it is over, and then `open` until an admin settles it. */
  status: 'running' | 'open' | 'settled';
  orderCount: number;
  /** The month's current earnings, including `lateChangeCents`. */
  earnedCents: number;
  /** How `earnedCents` changed after the month was settled. A later statement carries it. */
  lateChangeCents: number;
  /** The late changes of settled months that this statement carries. */
  corrections: Correction[];
  /** What the platform pays the café, or has paid it. Negative if the café owes money. */
  payoutCents: number;
  settledAt: number | null;
}

/** The month after the latest settled one carries every correction that is still unpaid. */
function getOpenCorrections(balances: readonly MonthlyBalance[], month: string): Correction[] {
  const settledBalances = balances.filter((balance) => balance.settlement);
  if (settledBalances.at(-1)?.month !== addMonths(month, -1)) return [];
  return settledBalances
    .map((balance) => ({
      month: balance.month,
      cents: balance.earnedCents - (balance.settledCents ?? 0),
    }))
    .filter((correction) => correction.cents !== 0);
}

/** `balances` are the café's, oldest first. */
export function createStatement(
  balances: readonly MonthlyBalance[],
  month: string,
  currentMonth: string,
): Statement {
  const balance = balances.find((candidate) => candidate.month === month);
  const { orderCount = 0, earnedCents = 0, settlement } = balance ?? {};
  const payableCents = settlement?.earnedCents ?? earnedCents;
  const corrections = settlement?.corrections ?? getOpenCorrections(balances, month);
  const unsettledStatus = month < currentMonth ? 'open' : 'running';
  return {
    month,
    status: settlement ? 'settled' : unsettledStatus,
    orderCount,
    earnedCents,
    lateChangeCents: earnedCents - payableCents,
    corrections,
    payoutCents: payableCents + sumBy(corrections, (correction) => correction.cents),
    settledAt: settlement?.settledAt ?? null,
  };
}

/** Returns the statements newest first, without past months that have nothing to settle. */
export function listStatements(
  balances: readonly MonthlyBalance[],
  currentMonth: string,
): Statement[] {
  const statements = [createStatement(balances, currentMonth, currentMonth)];
  const firstMonth = balances[0]?.month ?? currentMonth;
  for (let month = addMonths(currentMonth, -1); month >= firstMonth; month = addMonths(month, -1)) {
    statements.push(createStatement(balances, month, currentMonth));
  }
  return statements.filter(
    ({ status, orderCount, corrections }) =>
      status !== 'open' || orderCount > 0 || corrections.length > 0,
  );
}
