import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FramedArtwork } from './Artwork';
import { type Action, Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';
import { spacing } from '../tokens/metrics';

interface StateMessageProps {
  artwork: string;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show: empty, failed, offline or denied. */
export function StateMessage({ artwork, title, message, action, children }: StateMessageProps) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <FramedArtwork name={artwork} size="hero" />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button variant="outlined" {...action} />}
      {children}
    </Column>
  );
}

interface FailureMessageProps {
  isOffline: boolean;
  /** What the user should know while offline, such as "Snap Check needs a connection." */
  offlineMessage: string;
  onRetry: () => void;
}

export function FailureMessage({ isOffline, offlineMessage, onRetry }: FailureMessageProps) {
  const action = { label: 'Try again', onPress: onRetry };
  return isOffline ? (
    <StateMessage
      artwork="satellite-antenna"
      title="You're offline"
      message={offlineMessage}
      action={action}
    />
  ) : (
    <StateMessage
      artwork="fallen-leaf"
      title="That didn't load"
      message="Nothing you've logged is affected."
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  text: { alignSelf: 'stretch' },
});
