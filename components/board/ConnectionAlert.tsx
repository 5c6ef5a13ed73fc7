import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Stronger than `OfflineBanner`: customers keep paying while the board cannot show their orders. */
export function ConnectionAlert(): ReactNode {
  const { t } = useLocale();
  useAnnouncement(t('board.offline'));
  return (
    <Row role="alert" aria-live="assertive" gap="md" style={styles.alert}>
      <Icon name="cloud-offline" size={28} color="onAccent" />
      <Column grow>
        <Text variant="rowTitle" color="onAccent">
          {t('board.offline')}
        </Text>
        <Text variant="support" color="onAccent">
          {t('board.offlineDetail')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  alert: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.danger },
});
