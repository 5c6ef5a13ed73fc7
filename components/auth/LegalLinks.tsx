import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { layout, spacing } from '@/theme/layout';

import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PAGES = ['notice', 'privacy', 'terms'] as const;

export function LegalLinks(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Row justify="center" wrap>
      {PAGES.map((page) => (
        <Touchable
          key={page}
          label={t(`legalPages.${page}`)}
          onPress={() => navigation.navigate('Legal', { page })}
          style={styles.link}
        >
          <Text variant="support" color="muted">
            {t(`legalPages.${page}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: layout.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
