import { type ReactNode, useState } from 'react';

import { formatWeekday } from '@/lib/dateFormat';
import { WEEKDAYS } from '@/lib/hours/windowRules';
import { toggleValue } from '@/lib/toggleValue';
import { useLocale } from '@/locales/useLocale';

import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { Sheet } from '../ui/sheet/Sheet';

const SATURDAY = 6;

interface CopyHoursSheetProps {
  sourceWeekday: number;
  onCopy: (weekdays: number[]) => void;
  onClose: () => void;
}

function isWeekend(weekday: number): boolean {
  return weekday >= SATURDAY;
}

export function CopyHoursSheet({ sourceWeekday, onCopy, onClose }: CopyHoursSheetProps): ReactNode {
  const { t, language } = useLocale();
  const otherWeekdays = WEEKDAYS.filter((weekday) => weekday !== sourceWeekday);
  const [selectedWeekdays, setSelectedWeekdays] = useState(
    otherWeekdays.filter((weekday) => isWeekend(weekday) === isWeekend(sourceWeekday)),
  );
  return (
    <Sheet
      title={t('cafeHours.copyTitle', { day: formatWeekday(sourceWeekday, 'weekday', language) })}
      onClose={onClose}
      footer={
        <Button
          label={t('cafeHours.copyConfirm')}
          disabled={selectedWeekdays.length === 0}
          onPress={() => onCopy(selectedWeekdays)}
        />
      }
    >
      <ListGroup>
        {otherWeekdays.map((weekday) => (
          <ChoiceRow
            key={weekday}
            role="checkbox"
            title={formatWeekday(weekday, 'weekday', language)}
            selected={selectedWeekdays.includes(weekday)}
            onPress={() => setSelectedWeekdays(toggleValue(selectedWeekdays, weekday))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
