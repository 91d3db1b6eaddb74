import type { FodmapCheckItem } from '@/api';

export function buildCheckItem(fields: Partial<FodmapCheckItem> = {}): FodmapCheckItem {
  return {
    name: 'Rice',
    description: null,
    level: 'low',
    groups: [],
    ingredients: [],
    usualIngredients: [],
    unreadWords: [],
    conflicts: [],
    conflictsTriggerIds: fields.conflicts?.map((conflict) => conflict.triggerId) ?? [],
    question: null,
    isConfirmed: true,
    ...fields,
  };
}
