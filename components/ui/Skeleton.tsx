import { type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, View } from 'react-native';

import { createRange } from '@/lib/arrays';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { isMotionReduced, USE_NATIVE_DRIVER } from './motion';
import { Column, Row } from './Stack';

const PULSE_MS = 700;

/** Pulses the `SkeletonBlock`s inside it and reads as "Loading". */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced()) return undefined;
    const steps = [0.45, 1].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        useNativeDriver: USE_NATIVE_DRIVER,
        isInteraction: false,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('kit.loading')}
      style={{ opacity, gap: spacing.lg }}
    >
      {children}
    </Animated.View>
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
