import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import {
  Badge,
  Button,
  Callout,
  Column,
  FramedArtwork,
  ListGroup,
  ListRow,
  OfflineCallout,
  Screen,
  Section,
  SegmentedControl,
  showToast,
  Text,
} from '@/design-system';
import { useServices } from '@/services';

import { PAID_FEATURES, type PaidFeature } from './paidFeatures';
import { useRestorePurchase, useSubscription } from './useSubscription';

const PLANS = [
  { value: 'lovage_plus_yearly', label: 'Yearly' },
  { value: 'lovage_plus_monthly', label: 'Monthly' },
] as const;

const UNAVAILABLE_NOTICE =
  "Buying Lovage Plus in the app isn't available yet. You haven't been charged.";
const FAILURE_NOTICE = "The purchase didn't go through. Please try again.";

export function Paywall({ feature }: { feature: PaidFeature }) {
  const { billing } = useServices();
  const { isOffline, storeEntitlement } = useSubscription();
  const restore = useRestorePurchase();
  const [productId, setProductId] = useState<string>(PLANS[0].value);
  const [notice, setNotice] = useState<string>();

  const purchase = useMutation({
    mutationFn: async () => {
      setNotice(undefined);
      const result = await billing.purchase(productId);
      if (result.outcome === 'unavailable') setNotice(UNAVAILABLE_NOTICE);
      if (result.outcome === 'purchased') {
        await storeEntitlement(result.entitlement);
        showToast('Lovage Plus is active');
      }
    },
    onError: () => setNotice(FAILURE_NOTICE),
  });

  const featured = PAID_FEATURES[feature];
  const footer = (
    <Column gap="sm">
      {notice && <Callout tone="moderate">{notice}</Callout>}
      <SegmentedControl label="Plan" options={PLANS} value={productId} onChange={setProductId} />
      <Column>
        <Button label="Get Lovage Plus" isLoading={purchase.isPending} onPress={purchase.mutate} />
        <Button
          variant="text"
          label="Restore purchase"
          isLoading={restore.isPending}
          onPress={restore.mutate}
        />
      </Column>
    </Column>
  );
  return (
    <Screen title="Lovage Plus" footer={footer}>
      {isOffline && (
        <OfflineCallout>
          If you have Lovage Plus, it unlocks as soon as you reconnect.
        </OfflineCallout>
      )}
      <Column gap="sm" align="center">
        <FramedArtwork name={featured.artwork} size="hero" tint="mint" />
        <Text role="heading" variant="heading" align="center">
          {featured.title}
        </Text>
        <Text color="secondary" align="center">
          {featured.detail}
        </Text>
        <Badge label="Part of Lovage Plus" tone="selected" />
      </Column>
      <Section
        title="Also included"
        hint="Logging, food search, Insights, Learn, Toilets and export are always free."
      >
        <ListGroup>
          {Object.values(PAID_FEATURES)
            .filter((item) => item !== featured)
            .map(({ artwork, title, detail }) => (
              <ListRow key={title} artwork={artwork} title={title} subtitle={detail} />
            ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
