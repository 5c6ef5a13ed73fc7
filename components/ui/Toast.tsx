import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { getErrorText } from '@/locales/errorText';
import { i18n } from '@/locales/i18n';
import { colors, type Tone } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/layout';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const VISIBLE_MS = 3500;
const VISIBLE_WITH_ACTION_MS = 7000;

interface ToastContent {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** A button, such as "Undo". */
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  ToastMessage.show({
    type: 'notice',
    props: content,
    visibilityTime: content.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}

export function hideToast(): void {
  ToastMessage.hide();
}

export function showErrorToast(error: unknown): void {
  showToast({ title: getErrorText(error, i18n.t), tone: 'danger', icon: 'alert-circle' });
}

function ToastCard({
  title,
  message,
  tone = 'success',
  icon = 'checkmark-circle',
  action,
}: ToastContent): ReactNode {
  useAnnouncement(title);
  const runAction = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <Row role="status" aria-live="polite" gap="md" style={styles.toast}>
      <Icon name={icon} size={24} color={tone} />
      <Column grow>
        <Text variant="strong">{title}</Text>
        {!!message && (
          <Text variant="support" color="secondary">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button label={action.label} variant="shaded" size="small" onPress={runAction} />}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where it would still take focus.
  notice: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactNode {
  return (
    <ToastMessage
      type="notice"
      config={TOAST_CONFIG}
      topOffset={useSafeAreaInsets().top + spacing.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 440,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
});
