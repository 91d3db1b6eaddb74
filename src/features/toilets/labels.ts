import type { NearbyToilet, PlaceMatch } from '@/api';
import type { IconName } from '@/design-system';

interface ToiletDetail {
  icon: IconName;
  label: string;
}

const ACCESSIBILITY_DETAILS = {
  full: { icon: 'accessible', label: 'Wheelchair access' },
  limited: { icon: 'accessible', label: 'Limited wheelchair access' },
  none: { icon: 'not-accessible', label: 'No wheelchair access' },
} satisfies Record<string, ToiletDetail>;

/** Lists what is known about `toilet`, access restrictions first. */
export function listToiletDetails(toilet: NearbyToilet): ToiletDetail[] {
  const { isCustomersOnly, hours, hasFee, feeAmount, accessibility } = toilet;
  const details: ToiletDetail[] = [];
  if (isCustomersOnly) details.push({ icon: 'storefront', label: 'Customers only' });
  if (hours) details.push({ icon: 'schedule', label: hours.replaceAll('; ', '\n') });
  if (hasFee !== null) {
    details.push({ icon: 'payments', label: hasFee ? (feeAmount ?? 'Fee charged') : 'Free' });
  }
  if (accessibility) details.push(ACCESSIBILITY_DETAILS[accessibility]);
  return details;
}

/** Returns, for example, "Munich, Bavaria, Germany", without repeating a name. */
export function describePlaceArea({ name, locality, region, country }: PlaceMatch): string {
  return [...new Set([locality, region, country])]
    .filter((part) => part && part !== name)
    .join(', ');
}
