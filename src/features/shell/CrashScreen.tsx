import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { Button, Screen, StateMessage } from '@/design-system';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen onBack={null} footer={<Button label="Try again" onPress={retry} />}>
      <StateMessage
        artwork="fallen-leaf"
        title="Something went wrong"
        message="Everything you've logged is still saved on this phone."
      />
    </Screen>
  );
}
