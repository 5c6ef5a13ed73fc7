import { type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/colors';
import { layout, spacing } from '@/theme/layout';

import { OfflineBanner } from './Banner';
import { OnlineContext } from './OnlineContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False if the children scroll and pad themselves, as `List` does. */
  scroll?: boolean;
  /** The width of the centred column in a wide window. */
  maxWidth?: number | '100%';
  /** False if the screen shows its own offline notice. */
  offlineBanner?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The frame of a screen: safe areas, header, offline banner, scrolling and keyboard avoidance. */
export function Screen({
  children,
  footer,
  scroll = true,
  maxWidth = layout.columnWidth,
  offlineBanner = true,
  scrollRef,
  ...headerProps
}: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isOnline = use(OnlineContext);

  return (
    // Android is edge-to-edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.column, { maxWidth }]}>
        <ScreenHeader {...headerProps} />
        {offlineBanner && !isOnline && (
          <View style={styles.banner}>
            <OfflineBanner />
          </View>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {!!footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  banner: { paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: layout.gutter, paddingTop: spacing.sm },
});
