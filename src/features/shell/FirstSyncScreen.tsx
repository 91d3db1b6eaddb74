import { Button, Column, LeafMark, Screen, StateMessage, Text } from '@/design-system';
import { useSignOut } from '@/features/accounts';
import { useIsOnline, useSyncState, useUserData } from '@/sync';

/** Shown until a phone has pulled the account once, and so knows whether it needs onboarding. */
export function FirstSyncScreen() {
  const { sync } = useUserData();
  const signOut = useSignOut();
  const isOnline = useIsOnline();
  const hasError = useSyncState((state) => state.hasError);

  if (hasError || !isOnline) {
    return (
      <Screen onBack={null} footer={<Button variant="text" label="Sign out" onPress={signOut} />}>
        <StateMessage
          artwork="satellite-antenna"
          title={isOnline ? "Couldn't reach Lovage" : "You're offline"}
          message="Lovage needs a connection once to bring your journal to this phone."
          action={{ label: 'Try again', onPress: () => sync.requestSync() }}
        />
      </Screen>
    );
  }
  return (
    <Screen onBack={null}>
      <Column isFlexible gap="lg" align="center" justify="center" aria-busy>
        <LeafMark size="poster" />
        <Text color="secondary">Getting your journal ready</Text>
      </Column>
    </Screen>
  );
}
