// Finding catalog phrases in text. mentions.py has the same rules.
import type { Food } from '@/api/generated';

import type { FoodIndex } from './foodIndex';
import { findNegations, type Negation } from './negation';
import { tokenize } from './words';

const MAX_PHRASE_WORD_COUNT = 5;

/** A catalog phrase, or a single token outside any phrase. `text` is normalised. */
export type Term = { text: string; food?: Food; negation?: Negation };

export function parseTerms(index: FoodIndex, text: string): Term[] {
  const texts = joinPhrases(tokenize(text), index.phrases);
  const foods = texts.map((phrase) => index.foods.get(index.phrases.get(phrase) ?? ''));
  const dishIndexes = new Set(foods.flatMap((food, termIndex) => (food?.isDish ? termIndex : [])));
  const negations = findNegations(texts, dishIndexes);
  return texts.map((phrase, termIndex) => ({
    text: phrase,
    food: foods[termIndex],
    negation: negations.get(termIndex),
  }));
}

/** Joins each run of `tokens` that is a key of `phrases`: longest first, then leftmost. */
function joinPhrases(tokens: string[], phrases: FoodIndex['phrases']): string[] {
  const texts = [...tokens];
  for (let wordCount = MAX_PHRASE_WORD_COUNT; wordCount > 1; wordCount -= 1) {
    for (let start = 0, end = wordCount; end <= tokens.length; start += 1, end += 1) {
      const words = tokens.slice(start, end);
      const phrase = words.join(' ');
      if (phrases.has(phrase) && words.every((word, offset) => texts[start + offset] === word)) {
        texts.fill('', start, end);
        texts[start] = phrase;
      }
    }
  }
  return texts.filter((text) => text !== '');
}
