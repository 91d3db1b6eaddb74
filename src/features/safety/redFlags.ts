/**
 * Finds mentions of signs that need medical care, with no network. The server runs the same steps
 * on the same data file, in lovage/safety/red_flags.py. A negated mention counts.
 */
import content from '../../../server/src/lovage/content/red_flags.json';

const terms: Record<string, string> = content.terms;
const MIN_CORRECTED_LENGTH = 4;
/** English words that are one edit from a corrected word: "fewer" must not become "fever". */
const uncorrectedWords = new Set(
  `${content.correctedWords} ${content.uncorrectedWords}`.split(' '),
);

/** Compiles `source` to match whole words, with each <name> replaced by that term. */
function compilePattern(source: string, flags?: string): RegExp {
  const expanded = source.replace(/<(\w+)>/g, (_, name: string) => `(?:${terms[name]})`);
  return new RegExp(`\\b(?:${expanded})\\b`, flags);
}

const rules = content.flags.map((entry) => ({
  ...entry,
  ignoredPatterns: entry.ignoredPatterns.map((source) => compilePattern(source, 'g')),
  patterns: entry.patterns.map((source) => compilePattern(source)),
  // A pair matches when both of its patterns do, in any order and at any distance.
  patternPairs: entry.patternPairs.map((pair) => pair.map((source) => compilePattern(source))),
}));

/** Matches `word` with one letter after the first added, dropped, replaced or transposed. */
function compileTypoPattern(word: string): RegExp {
  const sources = [`${word}.`];
  for (let index = 1; index < word.length; index += 1) {
    const [head, letter, tail] = [word.slice(0, index), word.charAt(index), word.slice(index + 1)];
    sources.push(
      `${head}.?${letter}?${tail}`,
      `${head}${tail.slice(0, 1)}${letter}${tail.slice(1)}`,
    );
  }
  return new RegExp(`^(?:${sources.join('|')})$`);
}

const typoPatterns = content.correctedWords
  .split(' ')
  .map((word) => ({ word, pattern: compileTypoPattern(word) }));

function correctTypo(word: string): string {
  if (word.length < MIN_CORRECTED_LENGTH || uncorrectedWords.has(word)) return word;
  return typoPatterns.find(({ pattern }) => pattern.test(word))?.word ?? word;
}

/** Returns `text` as corrected lower-case ASCII words between spaces, without apostrophes. */
function normalizeText(text: string): string {
  const words = Object.entries(content.emoji)
    .reduce((result, [emoji, word]) => result.replaceAll(emoji, ` ${word} `), text)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’`´]/g, '')
    .match(/[0-9]+[a-z]*|[a-z]+/g);
  return (words ?? []).map(correctTypo).join(' ');
}

function matchesRule(rule: (typeof rules)[number], normalizedText: string): boolean {
  const remainingText = rule.ignoredPatterns.reduce(
    (text, pattern) => text.replace(pattern, '_'),
    normalizedText,
  );
  const isMatch = (pattern: RegExp) => pattern.test(remainingText);
  return rule.patterns.some(isMatch) || rule.patternPairs.some((pair) => pair.every(isMatch));
}

/** Returns the ids of the red flags that `text` mentions. */
export function findRedFlags(text: string): string[] {
  const normalizedText = normalizeText(text);
  return rules.filter((rule) => matchesRule(rule, normalizedText)).map((rule) => rule.id);
}

/** Returns the prompt to seek medical care, or null if `flags` is empty. */
export function buildRedFlagPrompt(flags: readonly string[]): string | null {
  const matchedRules = rules.filter((rule) => flags.includes(rule.id));
  const labels = matchedRules.map((rule) => rule.label);
  const lastLabel = labels.pop();
  if (lastLabel === undefined) return null;
  const signs = labels.length > 0 ? `${labels.join(', ')} or ${lastLabel}` : lastLabel;
  const isUrgent = matchedRules.some((rule) => rule.isUrgent);
  const timing = isUrgent ? content.urgentTiming : content.routineTiming;
  return content.prompt.replace('{signs}', signs).replace('{timing}', timing);
}
