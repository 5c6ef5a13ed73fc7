import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone, toneFills } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TimelineEntry {
  title: string;
  /** The formatted date or time. An entry without one is drawn as still to come. */
  timeLabel?: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
}

const MARKER_SIZE = 24;

function Marker({ timeLabel, tone = 'accent', icon = 'checkmark' }: TimelineEntry): ReactNode {
  if (!timeLabel) return <View style={[styles.marker, styles.upcomingMarker]} />;
  return (
    <View style={[styles.marker, { backgroundColor: toneFills[tone] }]}>
      <Icon name={icon} size={14} color={tone} />
    </View>
  );
}

/** Dated events from top to bottom, joined by a line. */
export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactNode {
  return (
    <View role="list">
      {entries.map((entry, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={index} role="listitem" accessible gap="md" align="stretch">
            <Column align="center">
              <Marker {...entry} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column grow style={[styles.content, !isLast && styles.contentSpacing]}>
              <Row align="baseline">
                <Text variant="strong" color={entry.timeLabel ? 'text' : 'muted'} grow>
                  {entry.title}
                </Text>
                <Text variant="support" color="muted" numeric>
                  {entry.timeLabel}
                </Text>
              </Row>
              {!!entry.detail && (
                <Text variant="support" color="muted">
                  {entry.detail}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  upcomingMarker: { borderWidth: 2, borderColor: colors.track },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.track },
  content: { paddingTop: 2 },
  contentSpacing: { paddingBottom: spacing.lg },
});
