import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/layout';

import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null hides the cancel button, for a dialog that only informs. */
  cancelLabel?: string | null;
  onConfirm: () => void;
  /** Also called by Escape and Android's back button. */
  onCancel: () => void;
  destructive?: boolean;
  loading?: boolean;
  error?: unknown;
  children?: ReactNode;
}

/**
 * A confirmation. It is open while mounted. Inside a `Sheet`, never unmount both in one render:
 * iOS dismisses only the inner Modal.
 */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive,
  loading,
  error,
  children,
}: DialogProps): ReactNode {
  const { t } = useLocale();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Card style={styles.dialog}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {!!message && <Text color="secondary">{message}</Text>}
            {children}
            <ErrorBanner error={error} />
            <Column gap="sm" style={styles.buttons}>
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                loading={loading}
                onPress={onConfirm}
              />
              {cancelLabel !== null && (
                <Button
                  label={cancelLabel ?? t('common.cancel')}
                  variant="secondary"
                  onPress={onCancel}
                />
              )}
            </Column>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 56,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  buttons: { marginTop: spacing.sm },
});
