import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, toneFills } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A picture in place of `icon`. */
  leading?: ReactNode;
  /** Right-aligned text. */
  value?: string;
  /** A separate control, such as a switch. It replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.icon, { backgroundColor: toneFills[tone] }]}>
          <Icon name={icon} size={18} color={tone} />
        </View>
      )}
      <Column grow>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="support" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {!!value && (
        <Text variant="strong" color="secondary" numeric>
          {value}
        </Text>
      )}
      {onPress && !trailing && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  return (
    <Row gap="md">
      {onPress ? (
        <Touchable
          label={[title, subtitle, value].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  icon: { width: 36, height: 36, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
