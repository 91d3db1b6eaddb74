import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import type { ForegroundColor } from '../useTheme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown opposite the title, such as the chosen value. */
  detail?: string;
  detailColor?: ForegroundColor;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A labelled group of content, or a form field with its error. */
export function Section({ title, detail, detailColor, hint, error, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row isWrapping gap="xs" justify="space-between">
        <Text variant="captionStrong" color="secondary">
          {title}
        </Text>
        {!!detail && (
          <Text variant="captionStrong" color={detailColor}>
            {detail}
          </Text>
        )}
      </Row>
      {children}
      <FieldError message={error} />
      {!!hint && !error && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function FieldError({ message }: { message?: string }) {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="captionStrong" color="high">
      {message}
    </Text>
  );
}
