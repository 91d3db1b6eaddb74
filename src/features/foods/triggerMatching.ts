// Matching a trigger's name against contents. trigger_matching.py has the same rules.
import type { Contents } from './contents';
import type { FoodIndex } from './foodIndex';
import { normalizePhrase, stemPhrase } from './words';
import triggerNames from '../../../server/src/lovage/content/foods/reference/trigger_names.json';

const SEPARATOR = new RegExp(triggerNames.separators);
const QUALIFIERS = new Set(triggerNames.qualifiers.split(' '));
const KEYS_BY_FAMILY_STEM = new Map(
  triggerNames.families.flatMap(({ names, keys }) => names.map((name) => [stemPhrase(name), keys])),
);

/** `triggerName` may be a food, an alias, a tag, a group id or text that the catalog lacks. */
export function containsTrigger(
  index: FoodIndex,
  contents: Contents,
  triggerName: string,
): boolean {
  const keys = listTriggerKeys(index, triggerName);
  if (keys.length === 0 || index.foods.size === 0) {
    const phrase = normalizePhrase(triggerName);
    return phrase !== '' && contents.stemmedText.includes(` ${stemPhrase(phrase)} `);
  }
  const foodNames = contents.foods.map((food) => food.name);
  return [...contents.groups, ...contents.tags, ...foodNames].some((key) => keys.includes(key));
}

/**
 * Also reads a family, a list or a qualified name: "alliums", "onion/garlic", "raw onion".
 *
 * Empty if any part is unknown, so that "chicken and leek bake" does not stand for chicken.
 */
function listTriggerKeys(index: FoodIndex, triggerName: string): string[] {
  const keys = listPhraseKeys(index, normalizePhrase(triggerName));
  if (keys.length > 0) return keys;
  const keyLists = triggerName
    .toLowerCase()
    .split(SEPARATOR)
    .map(removeQualifiers)
    .filter((phrase) => phrase !== '')
    .map((phrase) => listPhraseKeys(index, phrase));
  return keyLists.every((partKeys) => partKeys.length > 0) ? keyLists.flat() : [];
}

function listPhraseKeys(index: FoodIndex, phrase: string): string[] {
  const key = index.classPhrases.get(phrase) ?? index.phrases.get(phrase);
  return [...(KEYS_BY_FAMILY_STEM.get(stemPhrase(phrase)) ?? []), ...(key ? [key] : [])];
}

function removeQualifiers(text: string): string {
  const words = normalizePhrase(text).split(' ');
  return words.filter((word) => !QUALIFIERS.has(word)).join(' ');
}
