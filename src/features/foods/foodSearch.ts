import type { Food } from '@/api/generated';

import type { FoodIndex } from './foodIndex';
import { normalizePhrase } from './words';

const DEFAULT_RESULT_LIMIT = 30;
const MIN_TYPO_LENGTH = 4;

/** How a phrase matches the query. A lower rank is listed first. */
const RANK = { exact: 0, nameStart: 1, aliasStart: 2, nameWord: 3, aliasWord: 4 };

type SearchEntry = {
  food: Food;
  /** The words of one normalised name or alias of `food`. */
  words: string[];
  isName: boolean;
  /** The number of catalog entries that use `food`, as a measure of how common it is. */
  usageCount: number;
};

type SearchTable = {
  entries: SearchEntry[];
  /** Each distinct word of `entries`, and the same word without doubled letters. */
  vocabulary: { word: string; collapsedWord: string }[];
};

/** The catalog words that one typed word may stand for. */
type WordMatch = { typedWord: string; words: Set<string> };

// Built by the first search, even with an empty query, so that neither app start nor the first
// keystroke waits for it.
const searchTables = new WeakMap<FoodIndex, SearchTable>();

/** Returns the foods that match a partly typed `query`, best first. */
export function searchFoods(index: FoodIndex, query: string, limit = DEFAULT_RESULT_LIMIT): Food[] {
  const table = searchTables.get(index) ?? buildSearchTable(index);
  searchTables.set(index, table);
  const phrase = normalizePhrase(query);
  if (phrase === '') return [];

  const wordMatches = phrase.split(' ').map((typedWord) => matchWord(table, typedWord));
  const matches = table.entries
    .filter(({ words }) =>
      wordMatches.every((match) => words.some((word) => match.words.has(word))),
    )
    .map((entry) => ({ food: entry.food, rank: rankEntry(entry, wordMatches) }))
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
    entries.push({
      food,
      words: phrase.split(' '),
      isName: namePhrases.has(phrase),
      usageCount: usageCounts.get(name) ?? 0,
    });
  }
  const words = new Set(entries.flatMap((entry) => entry.words));
  return {
    entries: entries.sort(compareEntries),
    vocabulary: [...words].map((word) => ({ word, collapsedWord: collapseRepeats(word) })),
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

/** Matches the words that start with `typedWord` or, if none does, with a correction of it. */
function matchWord({ vocabulary }: SearchTable, typedWord: string): WordMatch {
  let matches = vocabulary.filter(({ word }) => word.startsWith(typedWord));
  if (matches.length === 0 && typedWord.length >= MIN_TYPO_LENGTH) {
    const prefix = collapseRepeats(typedWord);
    matches = vocabulary.filter(({ collapsedWord }) =>
      isPrefixWithinOneEdit(prefix, collapsedWord),
    );
  }
  return { typedWord, words: new Set(matches.map(({ word }) => word)) };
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

function rankEntry({ words, isName }: SearchEntry, wordMatches: WordMatch[]): number {
  const isExact =
    words.length === wordMatches.length &&
    wordMatches.every((match, position) => match.typedWord === words[position]);
  if (isExact) return RANK.exact;
  const isStart = wordMatches.every((match, position) => match.words.has(words[position] ?? ''));
  if (isStart) return isName ? RANK.nameStart : RANK.aliasStart;
  return isName ? RANK.nameWord : RANK.aliasWord;
}
