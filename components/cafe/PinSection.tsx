import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPinStatus, type PinStatus } from '@/lib/cafe/pin';
import { formatDistance, getDistanceMeters } from '@/lib/geo';
import { useLocale } from '@/locales/useLocale';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import type { Coordinates } from '@/types/geo';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Row } from '../ui/Stack';

const STATUS_TONES: Record<PinStatus, Tone> = {
  missing: 'muted',
  approximate: 'pending',
  unverified: 'accent',
  exact: 'success',
  tooFar: 'danger',
};

interface PinSectionProps {
  pin: Coordinates | null;
  geocodedPosition: Coordinates | undefined;
  isLocating: boolean;
  hasLocatingFailed: boolean;
  onMove: () => void;
  onLocate: () => void;
  onReset: () => void;
}

export function PinSection({
  pin,
  geocodedPosition,
  isLocating,
  hasLocatingFailed,
  onMove,
  onLocate,
  onReset,
}: PinSectionProps): ReactNode {
  const { t, language } = useLocale();
  const status = getPinStatus(pin, geocodedPosition);
  const distanceMeters = pin && geocodedPosition ? getDistanceMeters(pin, geocodedPosition) : 0;
  const resetButton = (status === 'exact' || status === 'tooFar') && (
    <IconButton plain icon="refresh" label={t('cafeProfile.resetPin')} onPress={onReset} />
  );

  return (
    <Section title={t('cafeProfile.pin')}>
      <Card gap="sm" outline={status === 'tooFar' ? 'danger' : undefined} style={styles.card}>
        <ListRow
          icon="location"
          tone={STATUS_TONES[status]}
          title={t(`cafeProfile.pinStatus.${status}.title`)}
          subtitle={t(`cafeProfile.pinStatus.${status}.detail`, {
            distance: formatDistance(distanceMeters, language),
          })}
          trailing={resetButton}
        />
        <Row wrap>
          <Button
            size="small"
            variant="secondary"
            icon="move"
            label={t('cafeProfile.movePin')}
            disabled={status === 'missing'}
            onPress={onMove}
            style={styles.button}
          />
          <Button
            size="small"
            variant="secondary"
            icon="navigate"
            label={t('cafeProfile.usePosition')}
            loading={isLocating}
            onPress={onLocate}
            style={styles.button}
          />
        </Row>
        {hasLocatingFailed && <Banner tone="danger" message={t('cafeProfile.positionFailed')} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm }, button: { flexGrow: 1 } });
