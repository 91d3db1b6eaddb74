import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';

import { SheetInputContext } from '@/design-system';
import { useSession } from '@/features/accounts';
import { useServices } from '@/services';
import { UserDataContext, useSyncState, useSyncTriggers } from '@/sync';

import { AppStack } from './AppStack';
import { FirstSyncScreen } from './FirstSyncScreen';

function SignedInContent() {
  useSyncTriggers();
  const hasPulled = useSyncState((state) => state.lastSyncedAt !== null);
  if (!hasPulled) return <FirstSyncScreen />;
  return <AppStack />;
}

export function SignedInLayout() {
  const { SheetTextInput } = useServices();
  const { userData } = useSession();
  if (!userData) return null;
  return (
    <UserDataContext value={userData}>
      <SheetInputContext value={{ Input: SheetTextInput }}>
        <BottomSheetModalProvider>
          <SignedInContent />
        </BottomSheetModalProvider>
      </SheetInputContext>
    </UserDataContext>
  );
}
