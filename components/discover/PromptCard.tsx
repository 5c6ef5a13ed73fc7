import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radii } from '@/theme/layout';
import type { IllustrationName } from '@/types/menu';

import { Illustration } from '../illustrations/Illustration';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PromptCardProps {
  illustration: IllustrationName;
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void; loading?: boolean };
}

/** An empty state that is low enough to leave room for a list in the half-open sheet. */
export function PromptCard({
  illustration,
  icon,
  title,
  message,
  action,
}: PromptCardProps): ReactNode {
  return (
    <Card gradient="highlight" gap="md">
      <Row gap="md">
        <View>
          <Illustration name={illustration} size={60} />
          <View style={styles.icon}>
            <Icon name={icon} size={13} color="onAccent" />
          </View>
        </View>
        <Column grow>
          <Text role="heading" aria-level={2} variant="rowTitle">
            {title}
          </Text>
          <Text variant="support" color="secondary">
            {message}
          </Text>
        </Column>
      </Row>
      <Button {...action} size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 24,
    height: 24,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
});
