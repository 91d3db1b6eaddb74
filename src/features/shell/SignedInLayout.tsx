import { SheetInputContext, SheetProvider } from '@/design-system';
import { useSession } from '@/features/accounts';
import { MeditationsProvider, MiniPlayerLayout } from '@/features/meditations';
import { OnboardingScreen } from '@/features/onboarding';
import { useProfile } from '@/features/profile';
import { ReminderScheduler } from '@/features/reminders';
import { useServices } from '@/services';
import { UserDataContext, useSyncState, useSyncTriggers } from '@/sync';

import { AppStack } from './AppStack';
import { FirstSyncScreen } from './FirstSyncScreen';

function AccountScreens() {
  const profile = useProfile();
  if (profile === undefined) return null;
  if (profile === null) return <OnboardingScreen />;
  return (
    <>
      <MeditationsProvider>
        <MiniPlayerLayout>
          <AppStack />
        </MiniPlayerLayout>
      </MeditationsProvider>
      <ReminderScheduler />
    </>
  );
}

function SignedInContent() {
  useSyncTriggers();
  const hasPulled = useSyncState((state) => state.lastSyncedAt !== null);
  return hasPulled ? <AccountScreens /> : <FirstSyncScreen />;
}

export function SignedInLayout() {
  const { SheetTextInput } = useServices();
  const { userData } = useSession();
  if (!userData) return null;
  return (
    <UserDataContext value={userData}>
      <SheetInputContext value={{ Input: SheetTextInput }}>
        <SheetProvider>
          <SignedInContent />
        </SheetProvider>
      </SheetInputContext>
    </UserDataContext>
  );
}
