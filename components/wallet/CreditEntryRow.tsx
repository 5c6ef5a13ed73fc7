import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { formatEuros } from '@/lib/money';
import { preventLineBreaks } from '@/lib/referrals/dateText';
import { useLocale } from '@/locales/useLocale';
import type { CreditEntry, CreditEntryKind } from '@/types/credit';

import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const ICONS: Record<CreditEntryKind, IconName> = {
  reward: 'gift',
  order: 'cafe',
  order_return: 'arrow-undo',
  payout: 'logo-paypal',
  payout_return: 'arrow-undo',
};

interface CreditEntryRowProps {
  entry: CreditEntry;
  onPress: () => void;
}

export function CreditEntryRow({ entry, onPress }: CreditEntryRowProps): ReactNode {
  const { t, language } = useLocale();
  const kind = t(`wallet.entryKinds.${entry.kind}`);
  const date = preventLineBreaks(formatDate(entry.createdAt, 'full', language));
  const amount = formatEuros(entry.amountCents, language);
  const isIncoming = entry.amountCents > 0;
  return (
    <ListGroup>
      <ListRow
        icon={ICONS[entry.kind]}
        tone={isIncoming ? 'success' : 'accent'}
        title={entry.cafeName ?? kind}
        subtitle={entry.cafeName ? `${kind} · ${date}` : date}
        value={isIncoming ? `+${amount}` : amount}
        onPress={onPress}
      />
    </ListGroup>
  );
}
