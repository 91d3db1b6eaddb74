// Deciding which foods a negation or a substitute applies to. omissions.py has the same rules.
import type { Food } from '@/api/generated';

import type { Term } from './terms';
import { CLAUSE_SEPARATORS, includesPhrase } from './words';

/** These end the noun phrase that "gluten-free" describes. */
const PHRASE_SEPARATORS = new Set([
  ...CLAUSE_SEPARATORS,
  ...['and', 'or', 'with', 'w', 'on', 'in', 'plus', 'then'],
]);
/** A clause with one of these offers a change and does not state it: "gluten-free on request". */
const OFFER_WORDS = new Set('available option options optional request ask can'.split(' '));
const GROUP_IDS = ['fructans', 'gos', 'lactose', 'fructose', 'sorbitol', 'mannitol'];
/** Each diet omits these keys from the noun phrase that it describes: "vegan lasagne". */
const DIET_OMISSIONS = new Map([
  ['vegan', ['meat', 'seafood', 'egg', 'dairy', 'honey']],
  ['vegetarian', ['meat', 'seafood']],
  ['low fodmap', ['onion', 'garlic', 'wheat', ...GROUP_IDS]],
]);

/** A food that the text names, and the food names, group ids and tag ids left out of it. */
export type StatedFood = {
  food: Food;
  text: string;
  termIndex: number;
  clauseIndex: number;
  /** "no onion": removed from a dish's usual ingredients. */
  omittedKeys: string[];
  /** "gluten-free": also removed from the food itself. */
  freeFromKeys: string[];
  /** "with oat milk": the usual ingredients that a substitute replaces, by exact name. */
  replacedNames: string[];
};

type IndexedTerm = Term & { termIndex: number; clauseIndex: number };

export function listStatedFoods(terms: Term[]): StatedFood[] {
  const indexedTerms = indexTerms(terms);
  const offerClauses = new Set(
    indexedTerms.filter((term) => OFFER_WORDS.has(term.text)).map((term) => term.clauseIndex),
  );
  const statedFoods = indexedTerms.flatMap(({ food, negation, ...position }): StatedFood[] =>
    food && !negation
      ? [{ ...position, food, omittedKeys: [], freeFromKeys: [], replacedNames: [] }]
      : [],
  );
  for (const term of indexedTerms) {
    if (offerClauses.has(term.clauseIndex)) continue;
    const dietKeys = findDietOmissions(terms, term);
    if (term.negation || term.food?.replaces.length) {
      const others = statedFoods.filter((stated) => stated.termIndex !== term.termIndex);
      const isPrefix = term.negation === 'prefix';
      const described = isPrefix ? [] : listDescribedFoods(terms, term.termIndex, others);
      applyChange(term, described.length ? described : listFoodsInScope(term, others));
    } else if (dietKeys) {
      for (const stated of listDescribedFoods(terms, term.termIndex, statedFoods)) {
        stated.freeFromKeys.push(...dietKeys);
      }
    }
  }
  return statedFoods;
}

function indexTerms(terms: Term[]): IndexedTerm[] {
  let clauseIndex = 0;
  return terms.map(({ text, food, negation }, termIndex) => {
    if (CLAUSE_SEPARATORS.has(text)) clauseIndex += 1;
    return { text, food, negation, termIndex, clauseIndex };
  });
}

/** Returns the keys of the diet whose one-word or two-word name ends with `term`. */
function findDietOmissions(terms: Term[], term: IndexedTerm): string[] | undefined {
  const previousText = terms[term.termIndex - 1]?.text ?? '';
  return DIET_OMISSIONS.get(term.text) ?? DIET_OMISSIONS.get(`${previousText} ${term.text}`);
}

/** Returns the `candidates` in the noun phrase that the term at `start` describes. */
function listDescribedFoods(terms: Term[], start: number, candidates: StatedFood[]): StatedFood[] {
  // In "gluten and dairy free", the "and" does not end the phrase.
  const hasSharedSuffix = terms[start + 2]?.negation === 'suffix';
  let end = hasSharedSuffix ? start + 2 : start;
  while (end < terms.length && !PHRASE_SEPARATORS.has(terms[end]?.text ?? '')) end += 1;
  return candidates.filter((stated) => start < stated.termIndex && stated.termIndex < end);
}

/** Prefers the `candidates` before the term in its clause, then the clause, then earlier ones. */
function listFoodsInScope(
  { termIndex, clauseIndex }: IndexedTerm,
  candidates: StatedFood[],
): StatedFood[] {
  const inClause = candidates.filter((stated) => stated.clauseIndex === clauseIndex);
  const beforeTerm = inClause.filter((stated) => stated.termIndex < termIndex);
  if (beforeTerm.length > 0) return beforeTerm;
  if (inClause.length > 0) return inClause;
  const beforeClause = candidates.filter((stated) => stated.clauseIndex < clauseIndex);
  return beforeClause.length > 0 ? beforeClause : candidates;
}

function applyChange(term: Term, targets: StatedFood[]): void {
  const key = term.food?.name ?? term.text;
  for (const target of targets) {
    if (term.negation === 'suffix') {
      target.freeFromKeys.push(key);
    } else if (term.negation === 'prefix') {
      // "Burger and onion rings, no onion" leaves the onion in the rings.
      if (!includesPhrase(target.text, term.text)) target.omittedKeys.push(key);
    } else if (term.food) {
      target.replacedNames.push(...term.food.replaces);
    }
  }
}
