import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import type { FlareSupportMessage } from '@/api';
import { Card, Column, Divider, Icon, radius, Row, spacing, Text, useTheme } from '@/design-system';

import { CrisisLineList } from './CrisisLineList';

const BULLET_SEPARATOR = '\n• ';

export function UserBubble({ text }: { text: string }) {
  return (
    <Card accessible aria-label={`You: ${text}`} tone="selected" style={styles.userBubble}>
      <Text selectable color="selected">
        {text}
      </Text>
    </Card>
  );
}

/** Sets a prompt to seek help apart from the rest of the conversation. */
function AlertBubble({ title, paragraphs }: { title: string; paragraphs: string[] }) {
  const borderColor = useTheme().tones.high.graphic;
  return (
    <Card accessible role="alert" tone="high" style={[styles.alertBubble, { borderColor }]}>
      <Row gap="sm">
        <Icon name="local-hospital" size="medium" color="high" />
        <Text variant="headline" color="high" isFlexible>
          {title}
        </Text>
      </Row>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable color="high">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export function RedFlagBubble({ prompt }: { prompt: string }) {
  return <AlertBubble title="When to seek care" paragraphs={[prompt]} />;
}

function Paragraph({ text }: { text: string }) {
  const [introduction, ...items] = text.split(BULLET_SEPARATOR);
  return (
    <Column gap="sm">
      <Text selectable variant={items.length > 0 ? 'label' : 'body'}>
        {introduction}
      </Text>
      {items.map((item, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Text aria-hidden variant="label" color="action">
            •
          </Text>
          <Text selectable isFlexible>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

function splitReply({ text, redFlags }: FlareSupportMessage) {
  const paragraphs = text.split('\n\n');
  const clinicianLine = paragraphs.pop();
  const redFlagPrompt = redFlags.length > 0 ? paragraphs.shift() : undefined;
  return { redFlagPrompt, paragraphs, clinicianLine };
}

function ReplyBubble({ reply }: { reply: FlareSupportMessage }) {
  const { redFlagPrompt, paragraphs, clinicianLine } = splitReply(reply);
  return (
    <Column gap="sm" style={styles.reply}>
      {!!redFlagPrompt && <RedFlagBubble prompt={redFlagPrompt} />}
      {reply.isCrisis && <AlertBubble title="Please get help now" paragraphs={paragraphs} />}
      <CrisisLineList replyText={reply.text} />
      <Card gap="md" style={styles.replyBubble}>
        {!reply.isCrisis && (
          <>
            {paragraphs.map((paragraph, index) => (
              <Paragraph key={index} text={paragraph} />
            ))}
            <Divider />
          </>
        )}
        <Text variant="caption" color="secondary">
          {clinicianLine}
        </Text>
      </Card>
    </Column>
  );
}

interface StoredBubbleProps extends Pick<ViewProps, 'onLayout'> {
  message: FlareSupportMessage;
}

/** Memoised, since the list renders again on each keystroke in the composer. */
export const StoredBubble = memo(function StoredBubble({ message, onLayout }: StoredBubbleProps) {
  return (
    <View onLayout={onLayout}>
      {message.role === 'user' ? (
        <UserBubble text={message.text} />
      ) : (
        <ReplyBubble reply={message} />
      )}
    </View>
  );
});

export function PendingReplyBubble() {
  const { colors } = useTheme();
  return (
    <Card accessible aria-busy style={[styles.replyBubble, styles.pendingBubble]}>
      <Row gap="md">
        <ActivityIndicator color={colors.action} />
        <Text color="secondary">One moment…</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  userBubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomRightRadius: radius.small,
  },
  reply: { marginRight: spacing.lg },
  replyBubble: { borderBottomLeftRadius: radius.small },
  alertBubble: { borderWidth: 1 },
  pendingBubble: { alignSelf: 'flex-start' },
});
