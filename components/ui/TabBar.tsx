import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, toneFills } from '@/theme/colors';
import { layout, radii, shadows, spacing } from '@/theme/layout';

import { Gradient } from './Gradient';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NARROW_WINDOW_WIDTH = 360;

/** The floating capsule. Screens keep clear of it through `useBottomInset`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View
      style={[
        styles.container,
        isNarrow && styles.narrowContainer,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <Gradient colors={[colors.pageTransparent, colors.page]} direction="vertical" />
      <View role="tablist" style={styles.capsule}>
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const isFocused = state.index === index;
          const color = isFocused ? 'accent' : 'muted';
          const selectTab = (): void => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              label={title}
              role="tab"
              aria-selected={isFocused}
              haptic="tick"
              onPress={selectTab}
              style={styles.tab}
            >
              <View style={[styles.icon, isFocused && styles.focusedIcon]}>
                {tabBarIcon?.({ focused: isFocused, color: colors[color], size: 22 })}
              </View>
              <Text
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={[styles.label, isNarrow && styles.narrowLabel]}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  narrowContainer: { paddingHorizontal: spacing.sm },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 440,
    height: layout.tabBarHeight,
    paddingHorizontal: 6,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  // Tabs grow from their label's width, so that long labels fit at 320 points.
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
  },
  icon: {
    width: 44,
    height: 32,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  focusedIcon: { backgroundColor: toneFills.accent },
  label: { fontSize: 11, lineHeight: 14 },
  narrowLabel: { fontSize: 10 },
});
