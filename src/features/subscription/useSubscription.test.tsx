import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { Database } from '@/database/Database';
import { ServicesContext } from '@/services';
import { UserDataContext } from '@/sync';
import { HOUR_MS, MINUTE_MS } from '@/time/localDate';

import { useSubscription } from './useSubscription';
import { createMemorySqlite } from '../../../dev/testing/memorySqlite';

/** Returns the list to which each rendered status is appended. */
async function renderStatuses(getEntitlement) {
  const database = await Database.open(await createMemorySqlite().openDatabase('test'));
  jest.useFakeTimers();
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const statuses = [];
  renderHook(() => statuses.push(useSubscription().status), {
    wrapper: ({ children }) => (
      <ServicesContext value={{ billing: { getEntitlement } }}>
        <UserDataContext value={{ database }}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </UserDataContext>
      </ServicesContext>
    ),
  });
  return statuses;
}

afterEach(() => jest.useRealTimers());

it('unlocks by itself after a server error has passed', async () => {
  const statuses = await renderStatuses(
    jest.fn(async () => ({ active: true })).mockRejectedValueOnce(new ApiError(503, '', '')),
  );
  await waitFor(() => expect(statuses.at(-1)).toBe('locked'));

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(statuses.at(-1)).toBe('active');
});

it('never locks a subscriber who returns online after 73 hours', async () => {
  const statuses = await renderStatuses(async () => ({ active: true }));
  await waitFor(() => expect(statuses.at(-1)).toBe('active'));

  jest.setSystemTime(Date.now() + 73 * HOUR_MS);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  await waitFor(() => expect(statuses.at(-1)).toBe('active'));
  expect(statuses).not.toContain('locked');
});
