import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { durationsMs } from '../tokens/metrics';
import type { Tone } from '../tokens/theme';
import { useTheme } from '../useTheme';

const AnimatedCircle = createAnimatedComponent(Circle);

interface RingProps {
  diameter: number;
  strokeWidth: number;
  /** From 0 to 1. */
  fraction: number;
  tone: Tone;
  children?: ReactNode;
}

export function Ring({ diameter, strokeWidth, fraction, tone, children }: RingProps) {
  const { colors, tones } = useTheme();
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  const shownFraction = useSharedValue(0);
  useEffect(() => {
    shownFraction.set(withTiming(fraction, { duration: durationsMs.fill }));
  }, [fraction, shownFraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
  }));

  return (
    <View style={[styles.container, { width: diameter, height: diameter }]}>
      <View style={styles.drawing}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.track} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={tones[tone].graphic}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
