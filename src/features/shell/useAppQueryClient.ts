import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { describeError } from '@/api';
import { showToast } from '@/design-system';
import { useServices } from '@/services';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Nothing pauses while offline: a local read must run, and a request must fail at once.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      // A mutation that shows its failure in another way passes its own `onError`.
      mutations: { networkMode: 'always', onError: (error) => showToast(describeError(error)) },
    },
  });
}

/** Creates the app's query client, and tells react-query about connectivity and the foreground. */
export function useAppQueryClient(): QueryClient {
  const { network } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => network.watchConnection((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return queryClient;
}
