import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/design-system';

export function AppStack({ children }: { children?: ReactNode }) {
  const screenOptions = {
    headerShown: false,
    contentStyle: { backgroundColor: useTheme().colors.page },
    animation: useReducedMotion() ? 'fade' : 'default',
  } as const;
  return <Stack screenOptions={screenOptions}>{children}</Stack>;
}
