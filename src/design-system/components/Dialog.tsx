import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { radius, spacing } from '../tokens/metrics';
import { createStyles } from '../useTheme';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const useDialogStore = create<{
  dialog: (Question & { resolve: (isConfirmed: boolean) => void }) | null;
}>(() => ({ dialog: null }));

/** Asks a yes-or-no question, and resolves with the answer. */
export function confirmAction(question: Question): Promise<boolean> {
  // The keyboard would cover the dialog's buttons.
  Keyboard.dismiss();
  closeDialog();
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...question, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard changes?',
    message: "What you've entered here hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

export function closeDialog(isConfirmed = false): void {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

export function DialogHost() {
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => closeDialog()}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container} bounces={false}>
        <View role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
          <Column gap="sm">
            <Text role="heading" variant="subheading">
              {dialog.title}
            </Text>
            <Text color="secondary">{dialog.message}</Text>
          </Column>
          <Column gap="xs">
            <Button
              label={dialog.confirmLabel}
              isDestructive={dialog.isDestructive}
              onPress={() => closeDialog(true)}
            />
            <Button variant="text" label={dialog.cancelLabel ?? 'Cancel'} onPress={closeDialog} />
          </Column>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.xl,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
