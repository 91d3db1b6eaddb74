import { describeError } from '@/api';
import { FieldError } from '@/design-system';
import { useIsOnline } from '@/sync';

const OFFLINE_MESSAGE = "You're offline. Try again once you reconnect.";

export function RatingError({ error }: { error: Error | null }) {
  const isOnline = useIsOnline();
  if (!error) return null;
  return <FieldError message={isOnline ? describeError(error) : OFFLINE_MESSAGE} />;
}
