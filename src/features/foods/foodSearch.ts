import type { Food } from '@/api/generated';

import type { FoodIndex } from './foodIndex';
import { normalizePhrase } from './words';

const DEFAULT_RESULT_LIMIT = 30;
const MIN_TYPO_LENGTH = 4;

/** How a phrase matches the query. A lower rank is listed first. */
const RANK = { exact: 0, nameStart: 1, aliasStart: 2, nameWord: 3, aliasWord: 4 };

type SearchEntry = {
  food: Food;
  /** The normalised phrase with a space before each word, so that " pea" finds a word's start. */
  text: string;
  isName: boolean;
  /** The number of catalog entries that use `food`, as a measure of how common it is. */
  usageCount: number;
};

type SearchTable = {
  entries: SearchEntry[];
  /** Each distinct word of `entries`, and the same word without doubled letters. */
  words: { word: string; collapsedWord: string }[];
};

// Built on the first search, so that opening the app does not wait for it.
const searchTables = new WeakMap<FoodIndex, SearchTable>();

/** Returns the foods that match a partly typed `query`, best first. */
export function searchFoods(index: FoodIndex, query: string, limit = DEFAULT_RESULT_LIMIT): Food[] {
  const phrase = normalizePhrase(query);
  if (phrase === '') return [];
  const table = searchTables.get(index) ?? buildSearchTable(index);
  searchTables.set(index, table);

  const spellingsByWord = phrase.split(' ').map((word) => listSpellings(table, word));
  const matches = table.entries
    .filter(({ text }) =>
      spellingsByWord.every((spellings) => spellings.some((spelling) => text.includes(spelling))),
    )
    .map((entry) => ({ food: entry.food, rank: rankMatch(entry, spellingsByWord) }))
    .sort((first, second) => first.rank - second.rank);
  return [...new Set(matches.map((match) => match.food))].slice(0, limit);
}

function buildSearchTable(index: FoodIndex): SearchTable {
  const usageCounts = countUsages(index);
  const namePhrases = new Set([...index.foods.keys()].map(normalizePhrase));
  const entries: SearchEntry[] = [];
  for (const [phrase, name] of index.phrases) {
    const food = index.foods.get(name);
    if (!food) continue;
    const usageCount = usageCounts.get(name) ?? 0;
    entries.push({ food, text: ` ${phrase}`, isName: namePhrases.has(phrase), usageCount });
  }
  const words = new Set([...index.phrases.keys()].join(' ').split(' '));
  return {
    entries: entries.sort(compareEntries),
    words: [...words].map((word) => ({ word, collapsedWord: collapseRepeats(word) })),
  };
}

function countUsages(index: FoodIndex): Map<string, number> {
  const usageCounts = new Map<string, number>();
  for (const food of index.foods.values()) {
    for (const name of [...food.ingredients, ...food.sources]) {
      usageCounts.set(name, (usageCounts.get(name) ?? 0) + 1);
    }
  }
  return usageCounts;
}

/** Orders entries of equal rank: plain foods before dishes, then common ones, then short names. */
function compareEntries(first: SearchEntry, second: SearchEntry): number {
  return (
    Number(first.food.isDish) - Number(second.food.isDish) ||
    second.usageCount - first.usageCount ||
    first.food.name.length - second.food.name.length
  );
}

/** Returns `typedWord` if a catalog word starts with it, or else its corrections, after a space. */
function listSpellings(table: SearchTable, typedWord: string): string[] {
  const isPrefix = table.words.some(({ word }) => word.startsWith(typedWord));
  if (isPrefix || typedWord.length < MIN_TYPO_LENGTH) return [` ${typedWord}`];
  const collapsedTypedWord = collapseRepeats(typedWord);
  return table.words
    .filter(({ collapsedWord }) => isPrefixWithinOneEdit(collapsedTypedWord, collapsedWord))
    .map(({ word }) => ` ${word}`);
}

/** Allows one inserted, omitted, substituted or transposed letter, but not in first position. */
function isPrefixWithinOneEdit(prefix: string, word: string): boolean {
  let commonLength = 0;
  while (commonLength < prefix.length && prefix[commonLength] === word[commonLength]) {
    commonLength += 1;
  }
  if (commonLength === 0) return false;
  const typed = prefix.slice(commonLength);
  const expected = word.slice(commonLength);
  return (
    expected.startsWith(typed.slice(1)) ||
    expected.startsWith(typed, 1) ||
    expected.startsWith(typed.slice(1), 1) ||
    expected.startsWith(typed.charAt(1) + typed.charAt(0) + typed.slice(2))
  );
}

function collapseRepeats(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function rankMatch(entry: SearchEntry, spellingsByWord: string[][]): number {
  const words = entry.text.split(/(?= )/);
  const isExact =
    words.length === spellingsByWord.length &&
    words.every((word, position) => spellingsByWord[position]?.includes(word));
  if (isExact) return RANK.exact;
  const isStart = spellingsByWord.every((spellings, position) =>
    spellings.some((spelling) => words[position]?.startsWith(spelling)),
  );
  if (isStart) return entry.isName ? RANK.nameStart : RANK.aliasStart;
  return entry.isName ? RANK.nameWord : RANK.aliasWord;
}
