import { router, useLocalSearchParams } from 'expo-router';

import { Screen, StateMessage } from '@/design-system';
import { SubscriptionGate } from '@/features/subscription';
import { useRecord } from '@/sync';

import { isUnconfirmedPlate } from './items/itemText';
import { PlatePicker } from './plate/PlatePicker';
import { CheckResults } from './results/CheckResults';
import { ResultsSkeleton } from './results/ResultsSkeleton';

function StoredCheck({ checkId }: { checkId: string }) {
  const check = useRecord('fodmap-checks', checkId);
  if (check === undefined) return <ResultsSkeleton />;
  if (check === null) {
    return (
      <Screen title="Snap Check">
        <StateMessage
          artwork="fallen-leaf"
          title="This check has been deleted"
          message="Meals that you logged from it are still in your journal."
          action={{ label: 'Check a photo', onPress: () => router.dismissTo('/snap-check') }}
        />
      </Screen>
    );
  }
  return isUnconfirmedPlate(check) ? <PlatePicker check={check} /> : <CheckResults check={check} />;
}

export function CheckScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SubscriptionGate feature="snapCheck">
      <StoredCheck key={id} checkId={id} />
    </SubscriptionGate>
  );
}
