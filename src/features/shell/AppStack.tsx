import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/design-system';

export function AppStack({ children }: { children?: ReactNode }) {
  const screenOptions = {
    headerShown: false,
    // Since iOS 26 a swipe anywhere goes back by default, which competes with sliders.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: useTheme().colors.page },
    animation: useReducedMotion() ? 'fade' : 'default',
  } as const;
  return <Stack screenOptions={screenOptions}>{children}</Stack>;
}
