import type { ReactNode } from 'react';

import { Column } from '../Stack';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Translated text. It replaces the hint. */
  error?: string;
}

/** The label above a control and the hint or error below it. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="support" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="support" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="support" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
