import type { ReactNode } from 'react';

import type { AvailabilityStatus } from '@/lib/menuEditor/availability';
import { useLocale } from '@/locales/useLocale';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/sheet/Sheet';

const CHOICES = [
  { status: 'soldOutToday', icon: 'moon', tone: 'pending' },
  { status: 'off', icon: 'power', tone: 'muted' },
] as const;

interface AvailabilitySheetProps {
  name: string;
  onSelect: (status: AvailabilityStatus) => void;
  onClose: () => void;
}

/** Asks for how long an item or option is switched off. */
export function AvailabilitySheet({ name, onSelect, onClose }: AvailabilitySheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet title={name} onClose={onClose}>
      <ListGroup>
        {CHOICES.map(({ status, ...iconProps }) => (
          <ListRow
            key={status}
            {...iconProps}
            title={t(`menuEditor.status.${status}`)}
            subtitle={t(`menuEditor.statusHints.${status}`)}
            onPress={() => onSelect(status)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
