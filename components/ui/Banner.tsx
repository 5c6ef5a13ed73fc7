import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';
import { type Tone, toneFills } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  muted: 'information-circle',
  success: 'checkmark-circle',
  pending: 'time',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline notice. Screen readers announce it when it appears or changes. */
export function Banner({
  message,
  detail,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps): ReactNode {
  useAnnouncement(message);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      align="flex-start"
      style={[styles.banner, { backgroundColor: toneFills[tone] }]}
    >
      <Icon name={icon} color={tone} />
      <Column grow gap="xs">
        <Text variant="strong" color={tone}>
          {message}
        </Text>
        {!!detail && (
          <Text variant="support" color="secondary">
            {detail}
          </Text>
        )}
        {action && <Button {...action} variant="shaded" size="small" style={styles.action} />}
      </Column>
    </Row>
  );
}

/** Words a failed request. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useLocale();
  return error ? <Banner tone="danger" message={getErrorText(error, t)} /> : null;
}

export function OfflineBanner({ detail }: { detail?: string }): ReactNode {
  const { t } = useLocale();
  return <Banner tone="pending" icon="cloud-offline" message={t('kit.offline')} detail={detail} />;
}

const styles = StyleSheet.create({
  banner: { gap: 10, borderRadius: radii.tile, paddingHorizontal: 14, paddingVertical: spacing.md },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
