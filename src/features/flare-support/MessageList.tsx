import { ScrollView, StyleSheet, View } from 'react-native';

import type { Flare, FlareSupportMessage } from '@/api';
import { Badge, Row, spacing, Text } from '@/design-system';
import { buildRedFlagPrompt, findRedFlags } from '@/features/safety';
import { getSeverityTone } from '@/features/symptoms';
import { formatRelativeDateTime } from '@/time/format';
import { useToday } from '@/time/useClock';

import { PendingReplyBubble, RedFlagBubble, StoredBubble, UserBubble } from './MessageBubbles';
import { RequestFailure } from './RequestFailure';
import type { Conversation } from './useConversation';
import { useScrollAnchor } from './useScrollAnchor';

function FlareCaption({ flare: { startedAt, utcOffsetMinutes, severity } }: { flare: Flare }) {
  const today = useToday();
  return (
    <Row isWrapping gap="sm" justify="center">
      <Badge label={`Flare · ${severity} of 10`} tone={getSeverityTone(severity)} />
      <Text variant="caption" color="secondary">
        {formatRelativeDateTime(startedAt, today, utcOffsetMinutes)}
      </Text>
    </Row>
  );
}

interface MessageListProps {
  flare: Flare;
  messages: FlareSupportMessage[];
  conversation: Conversation;
  onEditUnsentMessages: () => void;
}

export function MessageList({ flare, messages, conversation, ...props }: MessageListProps) {
  const { unsentMessages, isAwaitingReply, error } = conversation;
  const { scrollRef, setAnchor, scrollToAnchor } = useScrollAnchor();
  const isReplyMissing = isAwaitingReply || error !== null;

  // The flare's note may have been edited since the replies were written.
  const promptedFlags = messages.flatMap((message) => message.redFlags);
  const redFlagPrompt = buildRedFlagPrompt([
    ...findRedFlags(flare.note ?? '').filter(
      (flag) => !promptedFlags.some((prompted) => prompted === flag),
    ),
    ...unsentMessages.flatMap((message) => findRedFlags(message.text)),
  ]);
  const hasStatus = isReplyMissing || redFlagPrompt !== null;
  const anchorMessage = hasStatus ? undefined : messages.at(-1);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToAnchor}
      contentContainerStyle={styles.content}
    >
      <FlareCaption flare={flare} />
      {messages.map((message) => (
        <StoredBubble
          key={message.id}
          message={message}
          onLayout={message === anchorMessage ? setAnchor : undefined}
        />
      ))}
      {unsentMessages.map(({ messageId, text }) => (
        <UserBubble key={messageId} text={text} />
      ))}
      {hasStatus && (
        <View key={unsentMessages.length} onLayout={setAnchor} style={styles.status}>
          {!!redFlagPrompt && <RedFlagBubble prompt={redFlagPrompt} />}
          {error ? (
            <RequestFailure
              error={error}
              onRetry={conversation.retryRequest}
              onEdit={unsentMessages.length > 0 ? props.onEditUnsentMessages : null}
            />
          ) : (
            isAwaitingReply && <PendingReplyBubble />
          )}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  status: { gap: spacing.sm, marginRight: spacing.lg },
});
