import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { deleteAccount, describeError } from '@/api';
import {
  Button,
  Callout,
  Column,
  confirmAction,
  Intro,
  ListGroup,
  ListRow,
  OfflineCallout,
  Screen,
} from '@/design-system';
import { useSession } from '@/features/accounts';
import { useIsOnline } from '@/sync';

export function DeleteAccountScreen() {
  const { endSession } = useSession();
  const isOnline = useIsOnline();
  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount();
      await endSession('accountDeleted');
    },
    // The failure is shown above the button.
    onError: () => undefined,
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: "Your journal, experiments, photos and reports go with it. This can't be undone.",
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const footer = (
    <Column gap="sm">
      {!isOnline && <OfflineCallout>Deleting your account needs a connection.</OfflineCallout>}
      {isOnline && deletion.error && (
        <Callout tone="high" title="The deletion wasn't confirmed">
          {describeError(deletion.error)}
        </Callout>
      )}
      <Button
        isDestructive
        label="Delete my account"
        isDisabled={!isOnline}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </Column>
  );
  return (
    <Screen title="Delete account" footer={footer}>
      <Intro title="What happens next" />
      <ListGroup>
        <ListRow
          icon="logout"
          title="You're signed out at once"
          subtitle="On this phone and any others"
        />
        <ListRow
          icon="delete-outline"
          title="Everything is removed"
          subtitle="All records and files, within 30 days"
        />
        <ListRow
          icon="credit-card"
          title="A subscription isn't cancelled"
          subtitle="Cancel a store subscription in the App Store or Google Play"
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="ios-share"
          title="Export your data first"
          onPress={() => router.push('/export')}
        />
      </ListGroup>
    </Screen>
  );
}
