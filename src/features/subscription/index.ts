export { openPaywall, PaywallScreen } from './PaywallScreen';
export { SubscriptionGate } from './SubscriptionGate';
export { useRestorePurchase, useSubscription } from './useSubscription';
