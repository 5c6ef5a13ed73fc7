import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { createRange } from '@/lib/arrays';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Pulse } from './Pulse';
import { Column, Row } from './Stack';

/** Pulses the `SkeletonBlock`s inside it and reads as "Loading". */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocale();
  return (
    <Pulse accessible role="progressbar" aria-label={t('kit.loading')} style={{ gap: spacing.lg }}>
      {children}
    </Pulse>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  height,
  width,
  radius = radii.card,
}: SkeletonBlockProps): ReactNode {
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.raised }} />;
}

/** One card-shaped block for each height. */
export function CardsSkeleton({ heights }: { heights: readonly number[] }): ReactNode {
  return (
    <Skeleton>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
}

/** Rows with a picture and two lines of text. */
export function RowsSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {createRange(rowCount).map((index) => (
        <Row key={index} gap="md">
          <SkeletonBlock height={56} width={56} radius={radii.tile} />
          <Column grow gap="sm">
            <SkeletonBlock height={16} width="55%" />
            <SkeletonBlock height={12} width="80%" />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}
