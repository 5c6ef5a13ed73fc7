import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { ItemValues } from '@/lib/menuEditor/itemForm';
import { toggleDefault } from '@/lib/menuEditor/optionGroups';
import { useLocale } from '@/locales/useLocale';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/sheet/Sheet';
import { Switch } from '../ui/Switch';
import { AllergenField, AvailabilityField, type GroupPath, VatField } from './ItemFields';
import { MoveButtons } from './MoveButtons';

interface OptionSheetProps {
  groupPath: GroupPath;
  index: number;
  today: string;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** An option's less frequent settings. It edits the form directly, so closing it loses nothing. */
export function OptionSheet({
  groupPath,
  index,
  today,
  onMove,
  onRemove,
  onClose,
}: OptionSheetProps): ReactNode {
  const { t } = useLocale();
  const { control, setValue } = useFormContext<ItemValues>();
  const group = useWatch({ control, name: groupPath });
  const option = group.options[index];
  const optionCount = group.options.length;
  const name = option?.label.trim() || t('itemEditor.optionName', { number: index + 1 });
  const prefix = `${groupPath}.options.${index}.` as const;

  const togglePreselection = (): void =>
    toggleDefault(group, index).forEach((isDefault, optionIndex) =>
      setValue(`${groupPath}.options.${optionIndex}.isDefault`, isDefault, { shouldDirty: true }),
    );

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ListGroup>
        <ListRow
          title={t('itemEditor.isDefault')}
          trailing={
            <Switch
              label={t('itemEditor.isDefault')}
              value={!!option?.isDefault}
              onChange={togglePreselection}
            />
          }
        />
        <ListRow
          title={t('itemEditor.position', { number: index + 1, total: optionCount })}
          trailing={
            <MoveButtons name={name} index={index} entryCount={optionCount} onMove={onMove} />
          }
        />
      </ListGroup>
      <Card key={prefix}>
        <AvailabilityField prefix={prefix} today={today} />
        <AllergenField prefix={prefix} />
        <VatField prefix={prefix} />
      </Card>
      {optionCount > 1 && (
        <Button
          size="small"
          variant="danger"
          icon="trash-outline"
          label={t('itemEditor.removeOption')}
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}
