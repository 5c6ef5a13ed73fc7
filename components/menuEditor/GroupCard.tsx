import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { ItemValues } from '@/lib/menuEditor/itemForm';
import { useLocale } from '@/locales/useLocale';
import { layout, spacing } from '@/theme/layout';

import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { GroupEditor } from './GroupEditor';
import { MoveButtons } from './MoveButtons';

interface GroupCardProps {
  index: number;
  groupCount: number;
  today: string;
  onMove: (toIndex: number) => void;
  onCopy?: () => void;
  onRemove: () => void;
}

/** An option group's summary, which expands to its fields. A new or invalid group is expanded. */
export function GroupCard({
  index,
  groupCount,
  today,
  onMove,
  onCopy,
  onRemove,
}: GroupCardProps): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<ItemValues>();
  const path = `optionGroups.${index}` as const;
  const group = useWatch({ control, name: path });
  const { errors, defaultValues } = useFormState({ control, name: path });
  const isSaved = defaultValues?.optionGroups?.some((savedGroup) => savedGroup?.id === group.id);
  const [isExpanded, setIsExpanded] = useState(!isSaved);
  if (errors.optionGroups?.[index] && !isExpanded) setIsExpanded(true);

  const name = group.label.trim() || t('itemEditor.newGroup');
  const summary = group.options
    .map(({ label }) => label.trim())
    .filter(Boolean)
    .join(' · ');

  return (
    <Card role="group" aria-label={name} style={!isExpanded && styles.collapsed}>
      <Touchable
        label={`${name}: ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Column grow>
          <Text variant="rowTitle">{name}</Text>
          {!isExpanded && (
            <Text variant="support" color="muted" numberOfLines={1}>
              {summary}
            </Text>
          )}
        </Column>
        {group.minSelections > 0 && <Badge tone="accent" label={t('itemEditor.required')} />}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Touchable>
      {isExpanded && (
        <>
          <GroupEditor path={path} today={today} />
          {onCopy && (
            <Button
              size="small"
              variant="secondary"
              icon="copy-outline"
              label={t('itemEditor.copyGroup')}
              onPress={onCopy}
            />
          )}
          <Row>
            <Button
              size="small"
              variant="danger"
              label={t('common.remove')}
              accessibilityLabel={t('itemEditor.removeGroup')}
              onPress={onRemove}
              style={styles.removeButton}
            />
            {groupCount > 1 && (
              <MoveButtons name={name} index={index} entryCount={groupCount} onMove={onMove} />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  collapsed: { paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.touchTarget,
  },
  removeButton: { flex: 1 },
});
