// Matching a trigger's name against contents. trigger_matching.py has the same rules.
import type { Contents } from './contents';
import type { FoodIndex } from './foodIndex';
import { normalizePhrase, stemPhrase } from './words';

/** `triggerName` may be a food, an alias, a tag, a group id or text that the catalog lacks. */
export function containsTrigger(
  index: FoodIndex,
  contents: Contents,
  triggerName: string,
): boolean {
  const phrase = normalizePhrase(triggerName);
  const key = index.classPhrases.get(phrase) ?? index.phrases.get(phrase);
  if (key === undefined) {
    return phrase !== '' && contents.stemmedText.includes(` ${stemPhrase(phrase)} `);
  }
  const classIds: string[] = [...contents.groups, ...contents.tags];
  return classIds.includes(key) || contents.foods.some((food) => food.name === key);
}
