import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to VoiceOver alone. */
  hidesLabel?: boolean;
  detail?: ReactNode;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a form control, and its hint or error below. */
export function Field({ label, hidesLabel, detail, hint, error, children }: FieldProps) {
  useAnnouncement(error);

  return (
    <Column gap="sm">
      {!hidesLabel && (
        <Row justify="space-between">
          <Text variant="overline" color="muted">
            {label}
          </Text>
          {detail}
        </Row>
      )}
      {children}
      {error || hint ? (
        <Text variant="caption" color={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </Text>
      ) : null}
    </Column>
  );
}
