import { defaultClient, zEntitlement } from '@/api';
import { type BillingService, type PurchaseResult, serverBilling } from '@/services/billing';

import type { FakeSettings } from './fakeSettings';

/** A store whose successful purchase is recorded on the dev server. */
export class FakeBillingService implements BillingService {
  readonly getEntitlement = serverBilling.getEntitlement;
  readonly restore = serverBilling.restore;

  constructor(private readonly getOutcome: () => Promise<FakeSettings['purchaseOutcome']>) {}

  async purchase(productId: string): Promise<PurchaseResult> {
    const outcome = await this.getOutcome();
    if (outcome === 'cancel') return { outcome: 'cancelled' };
    if (outcome === 'fail') throw new Error(`fake purchase of productId=${productId} failed`);
    const { data } = await defaultClient.post({
      url: '/dev/entitlement',
      security: [{ type: 'http', scheme: 'bearer' }],
      body: { active: true, productId },
    });
    return { outcome: 'purchased', entitlement: zEntitlement.parse(data) };
  }
}
