import { type FodmapCheck, type FodmapCheckItem, zFoodItemInput } from '@/api';

/** The text from which an item is rated. */
export type ItemText = Pick<FodmapCheckItem, 'name' | 'description'>;

const { name: nameSchema, description: descriptionSchema } = zFoodItemInput.shape;

export const MAX_NAME_LENGTH = Number(nameSchema.maxLength);
// The generated string schema is wrapped in default, optional and nullable.
export const MAX_DESCRIPTION_LENGTH = Number(
  descriptionSchema.unwrap().unwrap().unwrap().maxLength,
);

/** Items have no id, so their text identifies them. */
export function hasSameText(first: ItemText, second: ItemText): boolean {
  return first.name === second.name && first.description === second.description;
}

export function joinItemText({ name, description }: ItemText): string {
  return `${name}\n${description ?? ''}`;
}

/** True until the user has chosen the foods, including for a plate with no items. */
export function isUnconfirmedPlate({ kind, items }: Pick<FodmapCheck, 'kind' | 'items'>): boolean {
  return kind === 'plate' && items.every((item) => !item.isConfirmed);
}
