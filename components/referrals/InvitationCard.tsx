import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { QrCode } from '../ui/QrCode';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface InvitationCardProps {
  code: string;
  url: string;
  onShare: () => void;
}

export function InvitationCard({ code, url, onShare }: InvitationCardProps): ReactNode {
  const { t } = useLocale();
  return (
    <Section title={t('referrals.invitation.title')}>
      <Card gradient="highlight">
        <Text variant="support" color="secondary" align="center">
          {t('referrals.invitation.hint')}
        </Text>
        <View style={styles.qrCode}>
          <QrCode value={url} label={t('referrals.invitation.qrLabel')} size={156} />
        </View>
        <Column>
          <Text variant="label" color="muted" align="center">
            {t('referrals.invitation.codeLabel')}
          </Text>
          <Text selectable variant="subtitle" color="accent" align="center" style={styles.code}>
            {code}
          </Text>
          <Text selectable variant="caption" color="muted" align="center">
            {url}
          </Text>
        </Column>
        <Button label={t('referrals.invitation.share')} icon="share-outline" onPress={onShare} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
  code: { letterSpacing: 2 },
});
