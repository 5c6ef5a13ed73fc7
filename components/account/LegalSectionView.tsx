import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { spacing } from '@/theme/layout';
import type { LegalSection } from '@/types/legal';

import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { showErrorToast } from '../ui/Toast';

export function LegalSectionView({ heading, text, link }: LegalSection): ReactNode {
  return (
    <Column gap="xs" style={styles.section}>
      <Text role="heading" aria-level={2} variant="rowTitle">
        {heading}
      </Text>
      <Text color="secondary" selectable>
        {text}
      </Text>
      {link && (
        <Button
          label={link.label}
          icon="open-outline"
          variant="secondary"
          size="small"
          style={styles.link}
          onPress={() => void Linking.openURL(link.url).catch(showErrorToast)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md },
  link: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
