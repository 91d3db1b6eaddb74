import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon, sizes, spacing, Text, Touchable } from '@/design-system';

/** Replaces the voice buttons while the permission is denied. */
export function MicrophoneOffLink() {
  return (
    <Touchable onPress={() => router.push('/settings')} style={styles.link}>
      <Icon name="mic-off" size="small" />
      <Text variant="caption" color="secondary" isFlexible>
        Voice needs the microphone
      </Text>
      <Text variant="captionStrong" color="action">
        Settings
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
