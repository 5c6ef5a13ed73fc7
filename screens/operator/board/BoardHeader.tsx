import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ConnectionAlert } from '@/components/board/ConnectionAlert';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column, Row } from '@/components/ui/Stack';
import { useIsWide } from '@/components/ui/useIsWide';
import { useAppSettings } from '@/contexts/AppSettingsContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/locales/useLocale';
import { layout, spacing } from '@/theme/layout';
import type { Cafe } from '@/types/cafe';

import { AvailabilityControls } from './AvailabilityControls';

interface BoardHeaderProps {
  cafe: Cafe;
  now: number;
  onEnterCode: () => void;
  /** Further notices, shown last. */
  children: ReactNode;
}

export function BoardHeader({ cafe, now, onEnterCode, children }: BoardHeaderProps): ReactNode {
  const { t } = useLocale();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const { email } = useAppSettings().company;
  const controls = !cafe.suspended && (
    <Row wrap>
      <AvailabilityControls cafe={cafe} now={now} />
    </Row>
  );

  return (
    <>
      <ScreenHeader
        header="large"
        title={isWide ? t('board.title', { cafeName: cafe.name }) : t('common.today')}
        actions={
          <>
            {isWide && controls}
            <Button
              label={t(isWide ? 'handOver.open' : 'handOver.openShort')}
              accessibilityLabel={t('handOver.open')}
              icon="qr-code"
              variant="light"
              size="small"
              onPress={onEnterCode}
            />
          </>
        }
      />
      <Column gap="sm" style={styles.notices}>
        {!isWide && controls}
        {!isOnline && <ConnectionAlert />}
        {cafe.suspended && (
          <Banner
            tone="danger"
            icon="ban"
            message={t('board.suspended')}
            detail={t('board.suspendedDetail', { email })}
          />
        )}
        {children}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: layout.gutter, paddingBottom: spacing.md },
});
