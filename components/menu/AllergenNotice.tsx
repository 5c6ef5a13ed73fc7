import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { summarizeAllergens } from '@/lib/ordering/itemSelection';
import { useLocale } from '@/locales/useLocale';
import type { Allergen, MenuItem } from '@/types/menu';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Returns undefined for an empty list. */
export function formatAllergens(allergens: readonly Allergen[], t: TFunction): string | undefined {
  if (allergens.length === 0) return undefined;
  const names = allergens.map((allergen) => t(`allergens.${allergen}`)).join(', ');
  return t('itemOptions.allergens', { names });
}

interface AllergenNoticeProps {
  item: MenuItem;
  optionIds: readonly string[];
}

/** The allergens of the item with its selected options. "Not declared" never reads as "none". */
export function AllergenNotice({ item, optionIds }: AllergenNoticeProps): ReactNode {
  const { t } = useLocale();
  const { allergens, undeclaredNames } = summarizeAllergens(item, optionIds);
  const isFullyDeclared = undeclaredNames.length === 0;
  const notices = [
    formatAllergens(allergens, t),
    isFullyDeclared && allergens.length === 0 && t('itemOptions.noAllergens'),
    !isFullyDeclared && t('itemOptions.notDeclared', { names: undeclaredNames.join(', ') }),
    item.allergenNote,
  ].filter(Boolean);

  return (
    <Row accessible aria-live="polite" align="flex-start">
      <Icon
        name="information-circle-outline"
        size={18}
        color={isFullyDeclared ? 'muted' : 'pending'}
      />
      <Column grow>
        {notices.map((notice, index) => (
          <Text key={index} variant="support" color="secondary">
            {notice}
          </Text>
        ))}
      </Column>
    </Row>
  );
}
