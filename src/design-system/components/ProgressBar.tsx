import { View } from 'react-native';

import { radius, spacing } from '../tokens/metrics';
import type { Tone } from '../tokens/theme';
import { useTheme } from '../useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'selected' }: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const percentage = Math.round(fraction * 100);
  const bar = { height: spacing.sm, borderRadius: radius.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[bar, { backgroundColor: colors.track }]}
    >
      <View style={[bar, { width: `${percentage}%`, backgroundColor: tones[tone].graphic }]} />
    </View>
  );
}
