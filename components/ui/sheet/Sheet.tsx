import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { layout, spacing } from '@/theme/layout';

import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Text } from '../Text';
import { SheetBackground, SheetHandle } from './SheetParts';
import { useBottomSheetLibrary } from './useBottomSheetLibrary';

interface SheetProps {
  title: string;
  /** Called by the close button, a drag down, the scrim, Escape and Android's back button. */
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

/**
 * A modal bottom sheet as tall as its content. It is open while mounted. The native Modal traps
 * focus and handles Escape and the back button, which the sheet library does not.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const { t } = useLocale();
  const library = useBottomSheetLibrary();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = Math.max(insets.bottom, spacing.lg);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {library && (
          <library.GestureHandlerRootView style={styles.root}>
            <library.BottomSheet
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              enablePanDownToClose
              topInset={insets.top + spacing.xxl}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              onClose={onClose}
            >
              <library.BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                showsVerticalScrollIndicator={false}
              >
                <View
                  style={[
                    styles.content,
                    { paddingBottom: footer ? footerHeight + spacing.lg : bottomInset },
                  ]}
                >
                  <Row>
                    <Text role="heading" aria-level={2} variant="heading" grow>
                      {title}
                    </Text>
                    <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                  </Row>
                  {children}
                </View>
              </library.BottomSheetScrollView>
            </library.BottomSheet>
            {!!footer && (
              <View
                style={[styles.footer, { paddingBottom: bottomInset }]}
                onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              >
                {footer}
              </View>
            )}
          </library.GestureHandlerRootView>
        )}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: layout.columnWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  root: { flex: 1, pointerEvents: 'box-none' },
  content: { gap: spacing.lg, paddingHorizontal: layout.gutter },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
});
