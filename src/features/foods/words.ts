// Tokenising and stemming. server/src/lovage/foods/words.py has the same rules.

export const CLAUSE_SEPARATORS: ReadonlySet<string> = new Set(',;.:!?()[]|\n');

const IGNORED_CHARACTERS = /[\u0300-\u036f'’`]/g;
const EXPANSIONS: Record<string, string> = {
  '&': 'and',
  'w/o': 'without',
  gf: 'gluten free',
  df: 'dairy free',
  glutenfree: 'gluten free',
  dairyfree: 'dairy free',
  eggless: 'egg free',
};
const ABBREVIATION = /&|\b(?:w\/o|gf|df|glutenfree|dairyfree|eggless)\b/g;
/** "Not gluten-free" is read as "gluten", and "not decaf" as nothing. */
const DENIED_CLAIM =
  /\b(?:not|non|isnt|wasnt|werent)[ -]+(?:the +)?(?:([a-z]+)[ -]free|decaf|vegan|vegetarian)\b/g;
const TOKEN = /\p{L}+|\d+|[,;.:!?()[\]|\n/]/gu;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** Splits `text` into lower-case words without accents, numbers and punctuation marks. */
export function tokenize(text: string): string[] {
  const foldedText = text.toLowerCase().normalize('NFD').replace(IGNORED_CHARACTERS, '');
  const expandedText = foldedText.replace(
    ABBREVIATION,
    (match) => ` ${EXPANSIONS[match] ?? match} `,
  );
  return expandedText.replace(DENIED_CLAIM, '$1').match(TOKEN) ?? [];
}

/** Returns `text` as a key of the phrase table. */
export function normalizePhrase(text: string): string {
  return tokenize(text)
    .filter((token) => LETTER_OR_DIGIT.test(token))
    .join(' ');
}

/** Returns a stem that the singular and the plural share: "cherri" for cherry and cherries. */
function stemWord(word: string): string {
  return word
    .replace(/(..[^s])s$/, '$1')
    .replace(/(...)e$/, '$1')
    .replace(/y$/, 'i')
    .replace(/v$/, 'f');
}

export function stemPhrase(phrase: string): string {
  return phrase.split(' ').map(stemWord).join(' ');
}

/** Returns whether normalised `text` has the whole words of `phrase`, ignoring plurals. */
export function includesPhrase(text: string, phrase: string): boolean {
  return ` ${stemPhrase(text)} `.includes(` ${stemPhrase(phrase)} `);
}
