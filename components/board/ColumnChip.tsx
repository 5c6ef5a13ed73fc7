import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BoardColumnName } from '@/lib/board/columns';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ColumnChipProps {
  name: BoardColumnName;
  ticketCount: number;
  lateCount: number;
  selected: boolean;
  onPress: () => void;
}

/** The count sits above the name, so that all four chips fit a 320-point window. */
export function ColumnChip({
  name,
  ticketCount,
  lateCount,
  selected,
  onPress,
}: ColumnChipProps): ReactNode {
  const { t } = useLocale();
  const title = t(`board.columns.${name}`);
  const lateText = lateCount > 0 ? `, ${t('board.lateCount', { lateCount })}` : '';
  return (
    <Touchable
      role="tab"
      label={`${title} · ${ticketCount}${lateText}`}
      aria-selected={selected}
      haptic="tick"
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      <Row gap="xs">
        <Text variant="rowTitle" color={selected ? 'onAccent' : 'text'} numeric>
          {ticketCount}
        </Text>
        {lateCount > 0 && <Icon name="alarm" size={15} color={selected ? 'onAccent' : 'danger'} />}
      </Row>
      <Text
        variant="badge"
        color={selected ? 'onAccent' : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 50,
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
});
