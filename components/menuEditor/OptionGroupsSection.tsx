import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  createOptionValues,
  groupFormSchema,
  type GroupValues,
  type ItemValues,
  toGroupValues,
} from '@/lib/menuEditor/itemForm';
import { cloneGroup } from '@/lib/menuEditor/optionGroups';
import {
  createOptionGroup,
  EXTRAS_GROUP,
  type GroupTemplate,
  MILK_GROUP,
  SIZE_GROUP,
} from '@/lib/starterMenu/optionGroups';
import { useLocale } from '@/locales/useLocale';
import { MAX_OPTION_GROUPS, type OptionGroup } from '@/types/menu';
import type { Language } from '@/types/user';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Section } from '../ui/Section';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { GroupCard } from './GroupCard';

/** Null stands for an empty group. */
const TEMPLATES = [SIZE_GROUP, MILK_GROUP, EXTRAS_GROUP, null];

interface OptionGroupsSectionProps {
  today: string;
  /** Omit it if the menu has no other item. */
  onCopyGroup?: (group: OptionGroup) => void;
}

function createGroupValues(template: GroupTemplate | null, language: Language): GroupValues {
  if (template) {
    return toGroupValues(cloneGroup(createOptionGroup(template, language), randomUUID), language);
  }
  const options = [createOptionValues(randomUUID())];
  return {
    id: randomUUID(),
    label: '',
    kind: 'extra',
    minSelections: 0,
    maxSelections: 1,
    options,
  };
}

export function OptionGroupsSection({ today, onCopyGroup }: OptionGroupsSectionProps): ReactNode {
  const { t, language } = useLocale();
  const { control, getValues, trigger } = useFormContext<ItemValues>();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'optionGroups' });
  const [indexToRemove, setIndexToRemove] = useState<number | null>(null);

  const copyGroup = (index: number): void => {
    const group = groupFormSchema.safeParse(getValues(`optionGroups.${index}`)).data;
    if (group) onCopyGroup?.(group);
    else void trigger(`optionGroups.${index}`);
  };

  const removeGroup = (index: number): void => {
    remove(index);
    setIndexToRemove(null);
  };

  return (
    <Section title={t('itemEditor.options')}>
      {fields.length === 0 && (
        <Text variant="support" color="muted">
          {t('itemEditor.optionsHint')}
        </Text>
      )}
      {fields.map(({ id }, index) => (
        <GroupCard
          key={id}
          index={index}
          groupCount={fields.length}
          today={today}
          onMove={(toIndex) => move(index, toIndex)}
          onCopy={onCopyGroup && (() => copyGroup(index))}
          onRemove={() => setIndexToRemove(index)}
        />
      ))}
      <Row wrap>
        {TEMPLATES.map((template) => {
          const name = template?.label[language] ?? t('itemEditor.customGroup');
          return (
            <Button
              key={name}
              size="small"
              variant="secondary"
              icon="add"
              label={name}
              accessibilityLabel={t('itemEditor.addGroup', { name })}
              disabled={fields.length >= MAX_OPTION_GROUPS}
              onPress={() =>
                append(createGroupValues(template, language), { shouldFocus: template === null })
              }
              style={styles.addButton}
            />
          );
        })}
      </Row>
      {indexToRemove !== null && (
        <Dialog
          destructive
          title={t('itemEditor.removeGroupTitle')}
          message={t('itemEditor.removeGroupMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removeGroup(indexToRemove)}
          onCancel={() => setIndexToRemove(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ addButton: { flexGrow: 1, flexBasis: '40%' } });
