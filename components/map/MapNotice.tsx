import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/colors';
import { layout, radii, spacing } from '@/theme/layout';

import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The space that the notice takes at the map's lower edge, at the default text size. */
export const MAP_NOTICE_HEIGHT = 76;

interface MapNoticeProps {
  message: string;
  action: { label: string; onPress: () => void };
}

export function MapNotice({ message, action }: MapNoticeProps): ReactNode {
  return (
    <Row style={styles.notice}>
      <Text variant="caption" color="secondary" grow>
        {message}
      </Text>
      <Button {...action} size="small" variant="secondary" />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: layout.gutter,
    right: layout.gutter,
    bottom: spacing.sm,
    maxWidth: 440,
    padding: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.floating,
  },
});
