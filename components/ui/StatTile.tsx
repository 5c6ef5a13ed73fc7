import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatTileProps {
  value: string;
  caption: string;
  icon?: IconName;
  onPress?: () => void;
}

/** A figure above its caption. Tiles in a row share its width. */
export function StatTile({ value, caption, icon, onPress }: StatTileProps): ReactNode {
  const content = (
    <>
      <Row gap="xs" justify="center">
        {icon && <Icon name={icon} size={14} />}
        <Text variant="rowTitle" align="center" style={styles.value}>
          {value}
        </Text>
      </Row>
      <Text variant="caption" color="muted" align="center">
        {caption}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.tile}>
        {content}
      </View>
    );
  return (
    <Touchable label={`${value}, ${caption}`} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 54,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
  value: { flexShrink: 1 },
});
