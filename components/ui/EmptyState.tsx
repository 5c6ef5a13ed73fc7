import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, gradients } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import type { IllustrationName } from '@/types/menu';

import { Illustration } from '../illustrations/Illustration';
import { Button } from './Button';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: IllustrationName;
  /** A small icon on the picture's corner. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  illustration = 'cappuccino',
  icon,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap="sm" style={styles.container}>
      <View style={styles.picture}>
        <Gradient colors={gradients.highlight} radius={radii.round} />
        <Illustration name={illustration} size={84} />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="onAccent" />
          </View>
        )}
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} size="small" style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl },
  picture: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  icon: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 38,
    height: 38,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
