import { type Entitlement, getEntitlement } from '@/api';

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' }
  | { outcome: 'unavailable' };

export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
  /** Rejects when the purchase fails. */
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
}

async function fetchEntitlement(): Promise<Entitlement> {
  return (await getEntitlement()).data;
}

/** There is no store billing: an operator grants access on the server. */
export const serverBilling: BillingService = {
  getEntitlement: fetchEntitlement,
  purchase: async () => ({ outcome: 'unavailable' }),
  restore: fetchEntitlement,
};
