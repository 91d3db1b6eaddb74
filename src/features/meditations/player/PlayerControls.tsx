import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import {
  createStyles,
  Icon,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design-system';

import { usePlayer } from '../MeditationsProvider';
import type { SessionProps } from '../sessions';
import { formatPosition } from './timeline';
import { usePlayAction, useSessionPosition, useSessionState } from './useSessionPlayback';

const SKIP_SEC = 15;
// An anticlockwise arrow. Material's `replay` icon has no space for two legible digits.
const SKIP_ARROW_PATH = 'M9 14.5A15 15 0 1 0 22 7H18M22 3L18 7L22 11';
const PLAY_BUTTON_DIAMETER = 72;

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = Math.floor(draggedSec ?? positionSec);
  // A screen reader's adjustment never calls `onSlidingComplete`, so the parent view handles it.
  return (
    <View
      accessible
      // iOS derives the adjustable trait from this role, and not from `slider`.
      accessibilityRole="adjustable"
      aria-label="Position"
      aria-valuetext={`${formatPosition(shownSec)} of ${formatPosition(durationSec)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(positionSec + (actionName === 'increment' ? SKIP_SEC : -SKIP_SEC))
      }
    >
      <View aria-hidden>
        <Slider
          testID="seek-slider"
          tapToSeek
          value={draggedSec ?? positionSec}
          maximumValue={durationSec}
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.action}
          onSlidingStart={setDraggedSec}
          onValueChange={(value) => setDraggedSec((previous) => (previous === null ? null : value))}
          onSlidingComplete={(value) => {
            onSeek(value);
            setDraggedSec(null);
          }}
          style={styles.slider}
        />
      </View>
      <Row justify="space-between">
        <Text variant="caption" color="secondary" scaleLimit="control" style={styles.time}>
          {formatPosition(shownSec)}
        </Text>
        <Text variant="caption" color="secondary" scaleLimit="control" style={styles.time}>
          {`−${formatPosition(durationSec - shownSec)}`}
        </Text>
      </Row>
    </View>
  );
}

function SkipButton({ isForward, onPress }: { isForward?: boolean; onPress: () => void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${isForward ? 'Forward' : 'Back'} ${SKIP_SEC} seconds`}
      onPress={onPress}
      style={styles.skipButton}
    >
      <View style={isForward && styles.mirrored}>
        <Svg width={sizes.touchTarget} height={sizes.touchTarget} viewBox="0 0 44 44">
          <Path
            d={SKIP_ARROW_PATH}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="captionStrong" allowFontScaling={false} style={styles.skipLabel}>
        {SKIP_SEC}
      </Text>
    </Touchable>
  );
}

function PlayButton({ session }: SessionProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isBuffering = useSessionState(session) === 'buffering';
  const { icon, label, onPress } = usePlayAction(session);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBuffering}
      onPress={onPress}
      style={styles.playButton}
    >
      {isBuffering ? (
        <ActivityIndicator color={colors.onAction} />
      ) : (
        <Icon name={icon} size="hero" color="onAction" />
      )}
    </Touchable>
  );
}

export function PlayerControls({ session }: SessionProps) {
  const positionSec = useSessionPosition(session);
  const seekSession = usePlayer((player) => player.seekSession);
  const seekTo = (targetSec: number) => seekSession(session, targetSec);
  return (
    <View>
      <SeekBar positionSec={positionSec} durationSec={session.durationSec} onSeek={seekTo} />
      <Row gap="xxl" justify="center">
        <SkipButton onPress={() => seekTo(positionSec - SKIP_SEC)} />
        <PlayButton session={session} />
        <SkipButton isForward onPress={() => seekTo(positionSec + SKIP_SEC)} />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slider: { height: sizes.touchTarget, marginVertical: -spacing.sm },
  time: { fontVariant: ['tabular-nums'] },
  skipButton: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  skipLabel: { position: 'absolute' },
  playButton: {
    width: PLAY_BUTTON_DIAMETER,
    height: PLAY_BUTTON_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
}));
