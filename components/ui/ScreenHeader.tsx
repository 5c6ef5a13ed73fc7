import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { layout, spacing } from '@/theme/layout';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

export interface ScreenHeaderProps {
  title?: string;
  /** `large` for a tab's own screen, `back` for a pushed screen. */
  header?: 'large' | 'back' | 'none';
  /** Controls at the right of the title. */
  actions?: ReactNode;
}

function BackButton(): ReactNode {
  const { t } = useLocale();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={useGoBack()} />;
}

export function ScreenHeader({ title, header = 'back', actions }: ScreenHeaderProps): ReactNode {
  if (header === 'none') return null;
  const isLarge = header === 'large';
  return (
    <Row justify="space-between" style={[styles.header, isLarge && styles.large]}>
      {!isLarge && <BackButton />}
      {!!title && (
        <Text
          role="heading"
          variant={isLarge ? 'title' : 'rowTitle'}
          align={isLarge ? undefined : 'center'}
          numberOfLines={2}
          grow
        >
          {title}
        </Text>
      )}
      <Row justify="flex-end" style={!isLarge && styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
  large: { minHeight: 72, paddingTop: spacing.lg },
  // As wide as the back button, which centres the title.
  actions: { minWidth: layout.touchTarget },
});
