import type { FodmapCheckItem } from '@/api';
import { formatCount } from '@/design-system';

import type { CheckKind } from '../checkKinds';

const SECTION_IDS = ['better', 'conflict', 'higher', 'unknown'] as const;
type SectionId = (typeof SECTION_IDS)[number];

const SECTION_TITLES: Record<SectionId, Record<CheckKind, string>> = {
  better: { menu: 'Better picks for you', plate: 'Gentler for you' },
  conflict: { menu: 'Has your triggers', plate: 'Has your triggers' },
  higher: { menu: 'Other higher-FODMAP dishes', plate: 'Other higher-FODMAP foods' },
  unknown: { menu: 'Not sure', plate: 'Not sure' },
};

const SECTION_BY_LEVEL: Record<FodmapCheckItem['level'], SectionId> = {
  low: 'better',
  moderate: 'higher',
  high: 'higher',
  unknown: 'unknown',
};

function filterItems(items: FodmapCheckItem[], sectionId: SectionId): FodmapCheckItem[] {
  return items.filter(({ conflictsTriggerIds, level }) => {
    const itemSectionId = conflictsTriggerIds.length > 0 ? 'conflict' : SECTION_BY_LEVEL[level];
    return itemSectionId === sectionId;
  });
}

/** Returns the sections that have items. Each keeps the order of the menu. */
export function groupItems(
  items: FodmapCheckItem[],
  kind: CheckKind,
): { title: string; items: FodmapCheckItem[] }[] {
  return SECTION_IDS.map((id) => ({
    title: SECTION_TITLES[id][kind],
    items: filterItems(items, id),
  })).filter((section) => section.items.length > 0);
}

function buildMenuHeadline(items: FodmapCheckItem[]): string {
  const betterCount = filterItems(items, 'better').length;
  if (betterCount === 0) return 'No clear picks here';
  return `${formatCount(betterCount, 'dish looks', 'dishes look')} gentler`;
}

function buildPlateHeadline(items: FodmapCheckItem[]): string {
  const conflictCount = filterItems(items, 'conflict').length;
  if (conflictCount > 0) {
    return `${formatCount(conflictCount, 'food has', 'foods have')} your triggers`;
  }
  const higherCount = filterItems(items, 'higher').length;
  if (higherCount > 0) return formatCount(higherCount, 'higher-FODMAP food');
  const unknownCount = filterItems(items, 'unknown').length;
  if (unknownCount > 0) return `Not sure about ${formatCount(unknownCount, 'food')}`;
  return 'This plate looks gentle';
}

export function summarizeResults(
  items: FodmapCheckItem[],
  kind: CheckKind,
): { title: string; subtitle: string } {
  if (items.length === 0) {
    return { title: 'Nothing left to check', subtitle: 'Add to it, or check another photo.' };
  }
  if (kind === 'plate') {
    const subtitle = `${items.length} checked. Tap one for details.`;
    return { title: buildPlateHeadline(items), subtitle };
  }
  const subtitle = `${items.length} checked. Tap one to log it.`;
  return { title: buildMenuHeadline(items), subtitle };
}
