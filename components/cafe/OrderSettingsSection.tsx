import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { type CafeProfile, MAX_PREP_MINUTES, MAX_SLOT_CAPACITY } from '@/lib/api/cafes';
import { useLocale } from '@/locales/useLocale';

import { FormStepperRow } from '../editor/FormControls';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Switch } from '../ui/Switch';

const DEFAULT_SLOT_CAPACITY = 4;

export function OrderSettingsSection(): ReactNode {
  const { t } = useLocale();
  const { field: slotCapacity } = useController<CafeProfile>({ name: 'slotCapacity' });
  const isLimited = slotCapacity.value !== null;
  return (
    <Section title={t('cafeProfile.orders')}>
      <ListGroup>
        <FormStepperRow
          name="prepMinutes"
          title={t('cafeProfile.prepMinutes')}
          subtitle={t('cafeProfile.prepMinutesHint')}
          min={1}
          max={MAX_PREP_MINUTES}
        />
        <ListRow
          title={t('cafeProfile.limitSlots')}
          subtitle={t('cafeProfile.limitSlotsHint')}
          trailing={
            <Switch
              label={t('cafeProfile.limitSlots')}
              value={isLimited}
              onChange={(isOn) => slotCapacity.onChange(isOn ? DEFAULT_SLOT_CAPACITY : null)}
            />
          }
        />
        {isLimited && (
          <FormStepperRow
            name="slotCapacity"
            title={t('cafeProfile.slotCapacity')}
            min={1}
            max={MAX_SLOT_CAPACITY}
          />
        )}
      </ListGroup>
    </Section>
  );
}
