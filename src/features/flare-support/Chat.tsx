import { useState } from 'react';

import type { Flare, FlareSupportMessage } from '@/api';
import { Screen, useLeaveConfirmation } from '@/design-system';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ShortcutBar } from './ShortcutBar';
import { useConversation } from './useConversation';

export const SCREEN_TITLE = 'Flare Support';

export function Chat({ flare, messages }: { flare: Flare; messages: FlareSupportMessage[] }) {
  const conversation = useConversation(flare.id, messages);
  const [draft, setDraft] = useState('');
  const unsentTexts = conversation.unsentMessages.map((message) => message.text);
  const hasUnsentMessages = unsentTexts.length > 0;
  useLeaveConfirmation(hasUnsentMessages || draft.trim() !== '');

  function editUnsentMessages() {
    setDraft([...unsentTexts, draft].join('\n').trim());
    conversation.discardUnsentMessages();
  }

  const latestMessage = messages.at(-1);
  const composer = (
    <Composer
      draft={draft}
      quickReplies={latestMessage && !hasUnsentMessages ? latestMessage.quickReplies : []}
      onChangeDraft={setDraft}
      onSend={conversation.sendMessage}
    />
  );
  return (
    <Screen title={SCREEN_TITLE} isScrollable={false} footer={composer}>
      {/* The first reply lists every shortcut, so only those of a later reply are highlighted. */}
      <ShortcutBar suggestedShortcuts={latestMessage?.replyToId ? latestMessage.shortcuts : []} />
      <MessageList
        flare={flare}
        messages={messages}
        conversation={conversation}
        onEditUnsentMessages={editUnsentMessages}
      />
    </Screen>
  );
}
