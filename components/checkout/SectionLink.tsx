import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';

interface SectionLinkProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A link beside a section's title, flush with the page's gutter. */
export function SectionLink(props: SectionLinkProps): ReactNode {
  return <Button {...props} variant="link" size="small" style={styles.link} />;
}

const styles = StyleSheet.create({ link: { paddingHorizontal: 0, marginVertical: -8 } });
