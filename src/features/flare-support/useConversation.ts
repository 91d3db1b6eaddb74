import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type FlareSupportMessage, requestFlareSupport } from '@/api';
import { useServices } from '@/services';
import { useUserData } from '@/sync';

export interface OutgoingMessage {
  messageId: string;
  text: string;
}

export interface Conversation {
  /** The user's messages that are not among the stored ones yet, oldest first. */
  unsentMessages: OutgoingMessage[];
  isAwaitingReply: boolean;
  error: Error | null;
  sendMessage: (text: string) => void;
  retryRequest: () => void;
  discardUnsentMessages: () => void;
}

/** Requests the replies that `storedMessages` lacks. They arrive through sync. */
export function useConversation(
  flareId: string,
  storedMessages: FlareSupportMessage[],
): Conversation {
  const { createUuid } = useServices();
  const { sync } = useUserData();
  const [outgoingMessages, setOutgoingMessages] = useState<OutgoingMessage[]>([]);
  const storedIds = new Set(storedMessages.map((message) => message.id));
  const unsentMessages = outgoingMessages.filter(({ messageId }) => !storedIds.has(messageId));

  // A body with no text asks for the first reply.
  const bodies = [
    ...(storedMessages.length === 0 ? [{ flareId }] : []),
    ...unsentMessages.map((message) => ({ flareId, ...message })),
  ];
  // The requests are idempotent, so a query can repeat them on reconnecting or on a retry.
  const query = useQuery({
    queryKey: ['flare-support', bodies],
    queryFn: async () => {
      await sync.syncNow();
      for (const body of bodies) {
        const { data: reply } = await requestFlareSupport({ body });
        AccessibilityInfo.announceForAccessibility(reply.text);
      }
      await sync.syncNow();
      return null;
    },
    enabled: bodies.length > 0,
    gcTime: 0,
  });
  const error = query.isFetching ? null : query.error;

  return {
    unsentMessages,
    isAwaitingReply: bodies.length > 0 && !error,
    error,
    sendMessage: (text) =>
      setOutgoingMessages([...unsentMessages, { messageId: createUuid(), text }]),
    retryRequest: () => void query.refetch(),
    discardUnsentMessages: () => setOutgoingMessages([]),
  };
}
