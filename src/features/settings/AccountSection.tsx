import { Badge, ListGroup, ListRow, Section } from '@/design-system';
import { openPaywall, useRestorePurchase, useSubscription } from '@/features/subscription';
import { useUserData } from '@/sync';
import { formatDate } from '@/time/format';
import { getLocalDate } from '@/time/localDate';

function SubscriptionRow() {
  const { status, entitlement, isCacheExpired } = useSubscription();
  const expiryDate =
    entitlement?.expiresAt && formatDate(getLocalDate(entitlement.expiresAt), 'shortWithYear');
  const rowProps = { icon: 'eco', title: 'Lovage Plus' } as const;

  if (status === 'loading') return <ListRow {...rowProps} value="Checking" />;
  if (status === 'active') {
    const subtitle = expiryDate ? `Until ${expiryDate}` : undefined;
    return (
      <ListRow {...rowProps} subtitle={subtitle} trailing={<Badge label="Active" tone="low" />} />
    );
  }
  const inactiveLabel = expiryDate ? `Ended ${expiryDate}` : 'Not subscribed';
  const value = isCacheExpired ? 'Connect to check' : inactiveLabel;
  return <ListRow {...rowProps} value={value} onPress={() => openPaywall('experiments')} />;
}

export function AccountSection() {
  const { session } = useUserData();
  const restore = useRestorePurchase();
  return (
    <Section title="Account">
      <ListGroup>
        <ListRow icon="person-outline" title={session.user.email} />
        <SubscriptionRow />
        <ListRow
          icon="restore"
          title="Restore purchase"
          value={restore.isPending ? 'Checking' : undefined}
          trailing={false}
          onPress={restore.mutate}
        />
      </ListGroup>
    </Section>
  );
}
