import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import type { MenuSection } from '@/lib/menu';
import { gradients } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import type { Category, IllustrationName } from '@/types/menu';

import { Illustration } from '../illustrations/Illustration';
import { Row } from '../ui/Stack';

/** How far the content below covers the hero. */
const OVERLAP = 56;

function findIllustration(
  sections: readonly MenuSection[],
  categories: readonly Category[],
): IllustrationName | undefined {
  return sections.find(({ category }) => categories.includes(category))?.items[0]?.illustration;
}

/** Shows the first snack, drink and sweet of the café's own menu. */
export function CafeHero({ sections }: { sections: readonly MenuSection[] }): ReactNode {
  const gradientId = useId();
  const { top } = useSafeAreaInsets();
  const snack = findIllustration(sections, ['snack', 'roll']);
  const sweet = findIllustration(sections, ['cookie', 'cake']);

  return (
    <View aria-hidden style={styles.hero}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx="70%" cy="20%" r="75%">
            <Stop offset={0} stopColor={gradients.accent[0]} stopOpacity={0.75} />
            <Stop offset={1} stopColor={gradients.hero[0]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Row
        gap="xs"
        align="flex-end"
        justify="center"
        style={[styles.illustrations, { paddingTop: Math.max(top, spacing.xl) }]}
      >
        {snack && <Illustration name={snack} size={76} />}
        <Illustration name={findIllustration(sections, ['coffee']) ?? 'cappuccino'} size={116} />
        {sweet && <Illustration name={sweet} size={62} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: -OVERLAP, backgroundColor: gradients.highlight[0] },
  illustrations: { paddingBottom: OVERLAP + spacing.md },
});
