import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// React Native's own ScrollView loses a horizontal drag to the sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { sizes, spacing, Text } from '@/design-system';

/** One line of chips. Its height is constant, so that the sheet doesn't move with each keystroke. */
export function SuggestionRow({ children }: { children: ReactNode[] }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
      {children.length === 0 && (
        <Text variant="caption" color="secondary" scaleLimit="tile">
          No suggestions. Your own words are fine.
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xl },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
  },
});
