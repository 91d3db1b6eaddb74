import { useState } from 'react';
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
const HOLD_DELAY_MS = 400;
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
  const [isHeld, setIsHeld] = useState(false);

  function toggleRecording() {
    playSelectionHaptic();
    if (isRecording) onStop();
    else onStart();
  }

  function endPress() {
    if (isHeld && isRecording) toggleRecording();
    setIsHeld(false);
  }

  function getCaption() {
    if (isBusy) return 'Making your draft…';
    if (!isRecording) return 'Hold to record, or tap to start';
    return isHeld ? 'Release to finish' : 'Tap to finish';
  }

  return (
    <Column gap="sm" align="center">
      <Pressable
        role="button"
        aria-label={isRecording ? 'Finish recording' : 'Start recording'}
        aria-busy={isBusy}
        disabled={isBusy}
        delayLongPress={HOLD_DELAY_MS}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPressIn={toggleRecording}
        onLongPress={() => setIsHeld(true)}
        onPressOut={endPress}
        // A screen reader can activate the button without touch events.
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={isBusy ? undefined : toggleRecording}
      >
        {({ pressed }) => (
          <Ring diameter={RING_DIAMETER} strokeWidth={4} fraction={elapsedFraction} tone="selected">
            <View style={[styles.button, pressed && styles.pressedButton]}>
              {isBusy ? (
                <ActivityIndicator color={colors.onAction} />
              ) : (
                <Icon name={isRecording && !isHeld ? 'stop' : 'mic'} size="hero" color="onAction" />
              )}
            </View>
          </Ring>
        )}
      </Pressable>
      <Text variant="label" align="center" scaleLimit="tile">
        {getCaption()}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: BUTTON_DIAMETER,
    height: BUTTON_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.action,
    pointerEvents: 'none',
  },
  pressedButton: { transform: [{ scale: 0.92 }] },
}));
