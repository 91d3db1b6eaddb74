// Finding the terms that "no", "without" and "-free" negate. negation.py has the same rules.

/** A prefix negation is "no onion"; a suffix negation is "gluten-free". */
export type Negation = 'prefix' | 'suffix';

const PREFIX_WORDS = new Set(['no', 'non', 'not', 'without', 'minus', 'sans', 'hold', 'except']);
const PREFIX_PAIRS = new Set(['free from', 'free of', 'instead of', 'leave out', 'left out']);
/** Words that may stand between a prefix and the term that it negates. */
const MODIFIERS = new Set(
  'the any added raw fresh cooked fried grilled chopped red green'.split(' '),
);
const CONJUNCTIONS = new Set(['or', 'nor', 'and', '/']);
/** After "free", these show that it is no suffix: "eggs free range". */
const NON_SUFFIX_WORDS = new Set(['range', 'from', 'of']);
/** Terms of one set share a negation: "gluten and dairy free", not "eggs and dairy-free toast". */
const RELATED_TERM_SETS = [
  ['gluten', 'wheat', 'dairy', 'lactose'],
  ['onion', 'onions', 'garlic'],
];
const LETTER = /\p{L}/u;

/** Returns the negation of each negated term, by its index in `texts`. */
export function findNegations(texts: string[], dishIndexes: Set<number>): Map<number, Negation> {
  const negations = new Map<number, Negation>();
  texts.forEach((text, index) => {
    if (PREFIX_WORDS.has(text) || PREFIX_PAIRS.has(`${getText(texts, index - 1)} ${text}`)) {
      for (const target of listPrefixTargets(texts, index + 1, dishIndexes)) {
        negations.set(target, 'prefix');
      }
    } else if (text === 'free' && !NON_SUFFIX_WORDS.has(getText(texts, index + 1))) {
      for (const target of listSuffixTargets(texts, index - 1)) negations.set(target, 'suffix');
    }
  });
  return negations;
}

/**
 * Returns the indexes of the items in the list that begins at `start`.
 *
 * A comma continues the list only if "or" follows: "no onion, garlic or leek". "and" does not
 * continue it with a dish, as in "without onion and fries", nor after "no" with an unrelated
 * food, as in "no sugar and milk".
 */
function listPrefixTargets(texts: string[], start: number, dishIndexes: Set<number>): number[] {
  const targets: number[] = [];
  let itemsAfterComma: number[] = [];
  let separator = 'or';
  let index = start;
  while (separator === ',' || CONJUNCTIONS.has(separator)) {
    while (MODIFIERS.has(getText(texts, index))) index += 1;
    if (!LETTER.test(getText(texts, index))) break;
    if (separator === 'and') {
      const previousText = getText(texts, targets.at(-1) ?? start);
      const isUnrelated =
        texts[start - 1] === 'no' && !areRelated(previousText, getText(texts, index));
      if (isUnrelated || dishIndexes.has(index)) break;
    }
    if (separator === 'or' || separator === 'nor') {
      targets.push(...itemsAfterComma, index);
      itemsAfterComma = [];
    } else if (separator === ',' || itemsAfterComma.length > 0) {
      itemsAfterComma.push(index);
    } else {
      targets.push(index);
    }
    const hasSerialComma = texts[index + 1] === ',' && texts[index + 2] === 'or';
    index += hasSerialComma ? 3 : 2;
    separator = getText(texts, index - 1);
  }
  return targets;
}

function listSuffixTargets(texts: string[], last: number): number[] {
  if (!LETTER.test(getText(texts, last))) return [];
  const isJoined = CONJUNCTIONS.has(getText(texts, last - 1));
  const isShared = isJoined && areRelated(getText(texts, last - 2), getText(texts, last));
  return isShared ? [last - 2, last] : [last];
}

function areRelated(firstText: string, secondText: string): boolean {
  return RELATED_TERM_SETS.some((terms) => terms.includes(firstText) && terms.includes(secondText));
}

function getText(texts: string[], index: number): string {
  return texts[index] ?? '';
}
