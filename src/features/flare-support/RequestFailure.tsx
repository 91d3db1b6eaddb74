import { StyleSheet } from 'react-native';

import { describeError, NetworkError } from '@/api';
import { Button, Card, Icon, Row, spacing, Text } from '@/design-system';

interface RequestFailureProps {
  error: Error;
  onRetry: () => void;
  /** Null when there is no unsent message to edit. */
  onEdit: (() => void) | null;
}

export function RequestFailure({ error, onRetry, onEdit }: RequestFailureProps) {
  const isOffline = error instanceof NetworkError;
  const sentences = [
    onEdit && 'Your message is kept here.',
    isOffline ? 'A reply needs a connection.' : describeError(error),
    'If you need urgent help, call your local emergency number.',
  ];
  return (
    <Card aria-live="polite" tone="unknown" gap="xs" style={styles.card}>
      <Row gap="sm">
        <Icon name={isOffline ? 'cloud-off' : 'error-outline'} size="medium" color="unknown" />
        <Text variant="label" color="unknown" isFlexible>
          {isOffline ? "You're offline" : "Couldn't get a reply"}
        </Text>
      </Row>
      <Text color="unknown">{sentences.filter(Boolean).join(' ')}</Text>
      <Row isWrapping style={styles.actions}>
        <Button variant="link" label="Try again" onPress={onRetry} />
        {onEdit && <Button variant="link" label="Edit message" onPress={onEdit} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  actions: { columnGap: spacing.xxl },
});
