import { createContext, type ReactNode, use, useState } from 'react';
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

// The library renders its handle without our props, and remounts a handle that is defined inline.
const HeaderContext = createContext<Pick<SheetProps, 'title' | 'onClose'> | null>(null);

function SheetHeader(): ReactNode {
  const { t } = useLocale();
  const header = use(HeaderContext);
  if (!header) return null;
  return (
    <View style={styles.header}>
      <SheetHandle />
      <Row>
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} grow>
          {header.title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={header.onClose} />
      </Row>
    </View>
  );
}

/**
 * A modal bottom sheet as tall as its content. It is open while mounted. The native Modal traps
 * focus and handles Escape and the back button, which the sheet library does not.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactNode {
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
        tabIndex={-1}
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {library && (
          <library.GestureHandlerRootView style={styles.root}>
            <HeaderContext value={{ title, onClose }}>
              <library.BottomSheet
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
                enablePanDownToClose
                // Over-drag adds padding below the sheet, which a browser scrolls to on focus.
                enableOverDrag={false}
                overDragResistanceFactor={0}
                topInset={insets.top + spacing.xxl}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHeader}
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
                    {children}
                  </View>
                </library.BottomSheetScrollView>
              </library.BottomSheet>
            </HeaderContext>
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
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.scrim,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: layout.columnWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  root: { flex: 1, pointerEvents: 'box-none' },
  header: { paddingHorizontal: layout.gutter, paddingBottom: spacing.md },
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
