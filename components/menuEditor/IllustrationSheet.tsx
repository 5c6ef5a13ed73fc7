import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CATEGORY_ILLUSTRATIONS } from '@/lib/menuEditor/illustrations';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/layout';
import { type Category, categorySchema, type IllustrationName } from '@/types/menu';

import { ItemTile } from '../illustrations/ItemTile';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/sheet/Sheet';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const OUTLINE_WIDTH = 2;

interface IllustrationSheetProps {
  /** Its illustrations are listed first. */
  category: Category;
  selected: IllustrationName;
  onSelect: (illustration: IllustrationName) => void;
  onClose: () => void;
}

export function IllustrationSheet({
  category,
  selected,
  onSelect,
  onClose,
}: IllustrationSheetProps): ReactNode {
  const { t } = useLocale();
  const categories = [...new Set([category, ...categorySchema.options])];
  return (
    <Sheet title={t('itemEditor.picture')} onClose={onClose}>
      {categories.map((sectionCategory) => (
        <Section key={sectionCategory} title={t(`categories.${sectionCategory}`)}>
          <Row wrap gap="xs">
            {CATEGORY_ILLUSTRATIONS[sectionCategory].map((illustration) => (
              <Touchable
                key={illustration}
                role="radio"
                aria-checked={illustration === selected}
                label={t(`illustrationNames.${illustration}`)}
                haptic="tick"
                onPress={() => onSelect(illustration)}
                style={[styles.tile, illustration === selected && styles.selected]}
              >
                <ItemTile illustration={illustration} size={64} />
              </Touchable>
            ))}
          </Row>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.tile + OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
});
