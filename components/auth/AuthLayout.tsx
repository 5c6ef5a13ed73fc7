import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import mark from '@/assets/mark.png';
import { spacing } from '@/theme/layout';

import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { LegalLinks } from './LegalLinks';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
  children: ReactNode;
}

/** One form under the app's mark, above the legal links. */
export function AuthLayout({
  title,
  subtitle,
  hasBackButton,
  children,
}: AuthLayoutProps): ReactNode {
  return (
    <Screen header={hasBackButton ? 'back' : 'none'} maxWidth={440}>
      <Column justify="center" gap="lg" style={styles.form}>
        <Column align="center" gap="xs" style={styles.heading}>
          <Image
            source={mark}
            accessibilityLabel=""
            style={hasBackButton ? styles.smallMark : styles.mark}
          />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center">
            {subtitle}
          </Text>
        </Column>
        {children}
      </Column>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1 },
  heading: { marginBottom: spacing.sm },
  mark: { width: 104, height: 104, marginTop: spacing.xxl },
  smallMark: { width: 56, height: 56 },
});
