import { router, useLocalSearchParams } from 'expo-router';

import { Column, Screen, Skeleton, StateMessage } from '@/design-system';
import { SubscriptionGate } from '@/features/subscription';
import { useRecord, useRecords } from '@/sync';

import { Chat, SCREEN_TITLE } from './Chat';

function StoredConversation({ flareId }: { flareId: string }) {
  const flare = useRecord('flares', flareId);
  const messages = useRecords('flare-support-messages', { parentId: flareId });

  if (flare && messages) return <Chat key={flare.id} flare={flare} messages={messages} />;
  return (
    <Screen title={SCREEN_TITLE}>
      {flare === null ? (
        <StateMessage
          artwork="fallen-leaf"
          title="This flare is no longer in your log"
          message="Open another flare to get support."
          action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <Column accessible aria-busy aria-label="Loading" gap="md">
          <Skeleton height={44} shape="pill" />
          <Skeleton height={240} />
        </Column>
      )}
    </Screen>
  );
}

export function FlareSupportScreen() {
  const { flareId } = useLocalSearchParams<{ flareId: string }>();
  return (
    <SubscriptionGate feature="flareSupport">
      <StoredConversation flareId={flareId} />
    </SubscriptionGate>
  );
}
