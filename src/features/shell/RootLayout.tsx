import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DialogHost, ToastHost, useAppFonts } from '@/design-system';
import { SessionProvider, useSession } from '@/features/accounts';
import { AppearanceProvider } from '@/features/appearance';

import { AppStack } from './AppStack';
import { useAppQueryClient } from './useAppQueryClient';

function RootStack() {
  const { isRestored, userData } = useSession();
  const isReady = useAppFonts() && isRestored;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppStack>
      <Stack.Protected guard={userData !== null}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={userData === null}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
    </AppStack>
  );
}

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={useAppQueryClient()}>
        <AppearanceProvider>
          <SessionProvider>
            <RootStack />
          </SessionProvider>
          <ToastHost />
          <DialogHost />
        </AppearanceProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
