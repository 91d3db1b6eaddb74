import { View } from 'react-native';

import { radius, spacing } from '../tokens/metrics';
import type { Tone } from '../tokens/theme';
import { useTheme } from '../useTheme';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const pill = {
    paddingVertical: spacing.xxs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: useTheme().tones[tone].fill,
  };
  return (
    <View style={pill}>
      <Text variant="captionStrong" color={tone} scaleLimit="control">
        {label}
      </Text>
    </View>
  );
}
