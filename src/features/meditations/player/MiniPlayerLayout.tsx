import { router, usePathname } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Artwork,
  Column,
  createStyles,
  IconButton,
  Row,
  spacing,
  Text,
  Touchable,
  useToastOffset,
} from '@/design-system';

import { usePlayer } from '../MeditationsProvider';
import { getSessionPath, type SessionProps } from '../sessions';
import { formatPosition } from './timeline';
import {
  STATE_LABELS,
  usePlayAction,
  useSessionPosition,
  useSessionState,
} from './useSessionPlayback';

const BAR_HEIGHT = 60;

function MiniPlayer({ session }: SessionProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const state = useSessionState(session);
  const positionSec = useSessionPosition(session);
  const playAction = usePlayAction(session);
  const stopPlayback = usePlayer((player) => player.stopPlayback);
  useToastOffset(BAR_HEIGHT);

  const { title, durationSec } = session;
  const remainingTime = formatPosition(durationSec - Math.floor(positionSec));
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * positionSec) / durationSec}%` }]} />
      </View>
      <Row gap="xs" style={styles.bar}>
        <Touchable
          aria-label={`Open ${title}`}
          onPress={() => router.push(getSessionPath(session))}
          style={styles.summary}
        >
          <Artwork name={session.artwork} />
          <Column isFlexible>
            <Text variant="label" scaleLimit="control" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="secondary" scaleLimit="control" numberOfLines={1}>
              {state === 'playing' ? `${remainingTime} left` : STATE_LABELS[state]}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          {...playAction}
          label={`${playAction.label} ${title}`}
          variant="outlined"
          color="action"
        />
        <IconButton icon="close" label={`Stop ${title}`} onPress={stopPlayback} />
      </Row>
    </View>
  );
}

/** Lays out the current session's mini player below `children`, except on that session's screen. */
export function MiniPlayerLayout({ children }: { children: ReactNode }) {
  const session = usePlayer((player) => player.session);
  const pathname = usePathname();
  const isVisible = session !== null && pathname !== getSessionPath(session);

  // The mini player pads the bottom safe area, so the screens above it must not.
  const windowInsets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (isVisible ? { ...windowInsets, bottom: 0 } : windowInsets),
    [isVisible, windowInsets],
  );
  return (
    <Column isFlexible>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {isVisible && <MiniPlayer session={session} />}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { backgroundColor: colors.card },
  track: { backgroundColor: colors.outline },
  progress: { height: spacing.xxs, backgroundColor: colors.action },
  bar: { height: BAR_HEIGHT, paddingRight: spacing.sm },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
  },
}));
