import { useMutation } from '@tanstack/react-query';

import { signOut } from '@/api';
import { confirmAction, formatCount } from '@/design-system';
import { useSyncState } from '@/sync';

import { useSession } from './SessionProvider';

function describeSignOut(unsentCount: number): string {
  if (unsentCount === 0) {
    return 'Your journal is removed from this phone, and comes back when you sign in again.';
  }
  const entries = formatCount(unsentCount, "entry hasn't", "entries haven't");
  return `${entries} been sent yet, and will be lost if you sign out now.`;
}

/** Returns a function that asks first, then signs out and removes the local data. */
export function useSignOut(): () => void {
  const { endSession } = useSession();
  const unsentCount = useSyncState(
    (state) => new Set(state.queueItems.map((item) => item.recordId)).size,
  );

  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Sign out?',
        message: describeSignOut(unsentCount),
        confirmLabel: 'Sign out',
        isDestructive: unsentCount > 0,
      });
      if (!isConfirmed) return;
      // Signing out works offline too, when the token is forgotten without being revoked.
      void Promise.allSettled([signOut()]);
      await endSession('signedOut');
    },
  }).mutate;
}
