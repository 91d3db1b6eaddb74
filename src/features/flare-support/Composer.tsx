import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { zFlareSupportMessage } from '@/api';
import { Chip, IconButton, spacing, TextBox } from '@/design-system';

const MAX_MESSAGE_LENGTH = Number(zFlareSupportMessage.shape.text.maxLength);

interface ComposerProps {
  draft: string;
  quickReplies: string[];
  onChangeDraft: (draft: string) => void;
  onSend: (text: string) => void;
}

export function Composer({ draft, quickReplies, onChangeDraft, onSend }: ComposerProps) {
  const text = draft.trim();

  function sendText(message: string) {
    // A reply is taller than the space above the keyboard.
    Keyboard.dismiss();
    onSend(message);
    onChangeDraft('');
  }

  return (
    <>
      {text === '' && quickReplies.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.quickReplies}
          contentContainerStyle={styles.quickReplyContent}
        >
          {quickReplies.map((quickReply) => (
            <Chip key={quickReply} label={quickReply} onPress={() => sendText(quickReply)} />
          ))}
        </ScrollView>
      )}
      <TextBox
        multiline
        label="Message"
        placeholder="How are you feeling now?"
        value={draft}
        maxLength={MAX_MESSAGE_LENGTH}
        onChangeText={onChangeDraft}
        numberOfLines={draft === '' ? 1 : undefined}
        style={styles.input}
        trailing={
          <IconButton
            variant="filled"
            icon="arrow-upward"
            label="Send"
            isDisabled={text === ''}
            onPress={() => sendText(text)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  quickReplies: { marginHorizontal: -spacing.lg },
  quickReplyContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  input: { minHeight: 0, maxHeight: 120 },
});
