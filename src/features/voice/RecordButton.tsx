import { useRef } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import {
  Column,
  createStyles,
  Icon,
  playSelectionHaptic,
  radius,
  Ring,
  Text,
  useTheme,
} from '@/design-system';

const RING_DIAMETER = 100;
const BUTTON_DIAMETER = 80;
// A shorter press is a tap, which leaves the recording running until the next tap.
const MIN_HOLD_DURATION_MS = 400;
// How far the finger can move off the button before the hold ends.
const PRESS_RETENTION_OFFSET = 400;

interface RecordButtonProps {
  isRecording: boolean;
  isBusy: boolean;
  /** The part of the time limit that has elapsed, from 0 to 1. */
  elapsedFraction: number;
  onStart: () => void;
  onStop: () => void;
}

export function RecordButton(props: RecordButtonProps) {
  const { isRecording, isBusy, elapsedFraction, onStart, onStop } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  // Set during the press that started the recording.
  const holdStartTimeRef = useRef<number | null>(null);

  function toggleRecording() {
    playSelectionHaptic();
    if (isRecording) onStop();
    else onStart();
  }

  function startHold() {
    holdStartTimeRef.current = isRecording ? null : Date.now();
    if (!isRecording) toggleRecording();
  }

  /** A screen reader calls this without `startHold`. */
  function endPress() {
    const holdStartTime = holdStartTimeRef.current;
    holdStartTimeRef.current = null;
    if (holdStartTime === null) toggleRecording();
    else if (isRecording && Date.now() - holdStartTime >= MIN_HOLD_DURATION_MS) toggleRecording();
  }

  function getCaption(isPressed: boolean) {
    if (isBusy) return 'Making your draft…';
    if (!isRecording) return 'Hold to record, or tap to start';
    return isPressed ? 'Release to finish' : 'Tap to finish';
  }

  return (
    <Pressable
      role="button"
      aria-label={isRecording ? 'Finish recording' : 'Start recording'}
      aria-busy={isBusy}
      disabled={isBusy}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={startHold}
      onPress={endPress}
    >
      {({ pressed }) => (
        <Column gap="sm" align="center" style={styles.content}>
          <Ring diameter={RING_DIAMETER} strokeWidth={4} fraction={elapsedFraction} tone="selected">
            <View style={[styles.button, pressed && styles.pressedButton]}>
              {isBusy ? (
                <ActivityIndicator color={colors.onAction} />
              ) : (
                <Icon
                  name={isRecording && !pressed ? 'stop' : 'mic'}
                  size="hero"
                  color="onAction"
                />
              )}
            </View>
          </Ring>
          <Text variant="label" align="center" scaleLimit="tile">
            {getCaption(pressed)}
          </Text>
        </Column>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { pointerEvents: 'none' },
  button: {
    width: BUTTON_DIAMETER,
    height: BUTTON_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
  pressedButton: { transform: [{ scale: 0.92 }] },
}));
