import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  Artwork,
  createStyles,
  radius,
  spacing,
  Text,
  type Tint,
  type Tone,
  useTheme,
} from '@/design-system';

import { PURPOSE_TINTS, type SessionProps } from '../sessions';
import { findBreath } from './timeline';
import { STATE_LABELS, useSessionPosition, useSessionState } from './useSessionPlayback';

const PHASE_LABELS = { inhale: 'Breathe in', exhale: 'Breathe out', unpaced: 'Breathe naturally' };
const CIRCLE_TONES: Record<Tint, Tone> = { mint: 'selected', sand: 'moderate', rose: 'high' };
const CIRCLE_ANGLES_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const BREATH_ROTATION_DEG = 45;
const MAX_DIAMETER = 340;
const LARGE_ARTWORK_MIN_DIAMETER = 240;
/** The figure's size after an exhale, as a fraction of its size after an inhale. */
const MIN_SCALE = 0.66;
// Longer than the interval between position reports, so that the motion never stops between them.
const LOOKAHEAD_MS = 500;

interface FigureProps {
  artwork: string;
  tint: Tint;
  diameter: number;
  expansion: SharedValue<number>;
}

/** A ring of overlapping circles around the artwork, which grows and turns with `expansion`. */
function BreathingFigure({ artwork, tint, diameter, expansion }: FigureProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[CIRCLE_TONES[tint]].graphic;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: MIN_SCALE + (1 - MIN_SCALE) * expansion.get() },
      { rotate: `${BREATH_ROTATION_DEG * expansion.get()}deg` },
    ],
  }));
  const getSize = (fraction: number) => ({
    width: diameter * fraction,
    height: diameter * fraction,
  });
  return (
    <>
      <Animated.View testID="breathing-figure" style={[styles.layer, getSize(1), animatedStyle]}>
        {CIRCLE_ANGLES_DEG.map((angleDeg) => {
          const transform = [{ rotate: `${angleDeg}deg` }, { translateY: diameter * 0.24 }];
          return (
            <View
              key={angleDeg}
              style={[styles.circle, getSize(0.52), { backgroundColor, transform }]}
            />
          );
        })}
      </Animated.View>
      <View style={[styles.layer, styles.artworkFrame, getSize(0.36)]}>
        <Artwork name={artwork} size={diameter < LARGE_ARTWORK_MIN_DIAMETER ? 'medium' : 'hero'} />
      </View>
    </>
  );
}

export function BreathingGuide({ session }: SessionProps) {
  const styles = useStyles();
  const tint = PURPOSE_TINTS[session.purpose];
  const backgroundColor = useTheme().tints[tint];
  const isMotionReduced = useReducedMotion();
  const state = useSessionState(session);
  const positionSec = useSessionPosition(session);
  const [diameter, setDiameter] = useState(0);

  // Each report animates towards where the audio will be when that animation ends.
  const targetSec = state === 'playing' ? positionSec + LOOKAHEAD_MS / 1000 : positionSec;
  const targetExpansion = findBreath(session.breathing, targetSec)?.expansion ?? 0;
  const expansion = useSharedValue(0);
  useEffect(() => {
    if (isMotionReduced) return;
    expansion.set(withTiming(targetExpansion, { duration: LOOKAHEAD_MS, easing: Easing.linear }));
  }, [expansion, isMotionReduced, targetExpansion]);

  const phase = findBreath(session.breathing, positionSec)?.phase ?? 'unpaced';
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View
        style={styles.figureArea}
        onLayout={({ nativeEvent: { layout } }) =>
          setDiameter(Math.min(layout.width, layout.height, MAX_DIAMETER))
        }
      >
        <BreathingFigure
          artwork={session.artwork}
          tint={tint}
          diameter={diameter}
          expansion={expansion}
        />
      </View>
      <Text variant="headline" align="center" scaleLimit="control">
        {state === 'playing' ? PHASE_LABELS[phase] : STATE_LABELS[state]}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.lg, borderRadius: radius.card },
  figureArea: { flexGrow: 1, minHeight: 148, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderRadius: radius.pill, opacity: 0.16 },
  artworkFrame: { borderRadius: radius.pill, backgroundColor: colors.card },
}));
