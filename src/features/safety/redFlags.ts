/**
 * Finds mentions of signs that need medical care, with no network. The server runs the same steps
 * on the same data file, in lovage/safety/red_flags.py. A negated mention counts.
 */
import content from '../../../server/src/lovage/content/red_flags.json';

const terms: Record<string, string> = content.terms;

/** Compiles `source` to match whole words, with each <name> replaced by that term. */
function compilePattern(source: string, flags?: string): RegExp {
  const expanded = source.replace(/<(\w+)>/g, (_, name: string) => `(?:${terms[name]})`);
  return new RegExp(`\\b(?:${expanded})\\b`, flags);
}

const rules = content.flags.map((entry) => ({
  ...entry,
  ignoredPatterns: entry.ignoredPatterns.map((source) => compilePattern(source, 'g')),
  patterns: entry.patterns.map((source) => compilePattern(source)),
}));

/** Returns `text` as lower-case ASCII words between single spaces, without apostrophes. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’`´]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function matchesRule(rule: (typeof rules)[number], normalizedText: string): boolean {
  const remainingText = rule.ignoredPatterns.reduce(
    (text, pattern) => text.replace(pattern, '_'),
    normalizedText,
  );
  return rule.patterns.some((pattern) => pattern.test(remainingText));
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
