import type { Services } from '@/services';
import { createNativeServices } from '@/services/nativeServices';
import { Alert } from 'react-native';

import { FakeBillingService } from './fakes/FakeBillingService';
import type { FakeSettings } from './fakes/fakeSettings';

function askPurchaseOutcome(): Promise<FakeSettings['purchaseOutcome']> {
  return new Promise((resolve) =>
    Alert.alert('Test purchase', 'Nothing is charged. Choose what the store answers.', [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve('cancel') },
      { text: 'Fail', style: 'destructive', onPress: () => resolve('fail') },
      { text: 'Succeed', onPress: () => resolve('succeed') },
    ]),
  );
}

export function createPhoneServices(apiUrl: string): Services {
  return { ...createNativeServices(apiUrl), billing: new FakeBillingService(askPurchaseOutcome) };
}
