import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { durationsMs, radius, sizes, spacing } from '../tokens/metrics';
import { useKeyboardHeight } from '../useKeyboardHeight';
import { createStyles } from '../useTheme';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;
// Clears a sheet's footer button.
const MIN_CLEARANCE = sizes.button + spacing.xxl;

const useToastStore = create<{ toast: { message: string; action?: Action } | null }>(() => ({
  toast: null,
}));

const useOffsetStore = create(() => ({ offset: 0, clearance: 0 }));

export function showToast(message: string, action?: Action): void {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Raises toasts by `offset` while the caller, a bar below the screens, is mounted. */
export function useToastOffset(offset: number): void {
  useEffect(() => {
    useOffsetStore.setState({ offset });
    return () => useOffsetStore.setState({ offset: 0 });
  }, [offset]);
}

/** Keeps toasts above the bottom `clearance` points of the caller's screen while it has focus. */
export function useToastClearance(clearance: number): void {
  useFocusEffect(useCallback(() => useOffsetStore.setState({ clearance }), [clearance]));
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const toast = useToastStore((state) => state.toast);
  const { offset, clearance } = useOffsetStore();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const screenBottom = insets.bottom + Math.max(offset, keyboardHeight);
  const bottom = screenBottom + Math.max(clearance, MIN_CLEARANCE) + spacing.sm;
  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(durationsMs.transition)}
      style={[styles.toast, { bottom, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Text variant="label" color="page" scaleLimit="control" isFlexible numberOfLines={3}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" color="page" scaleLimit="control" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.tile,
    backgroundColor: colors.text,
    boxShadow: shadow,
  },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
