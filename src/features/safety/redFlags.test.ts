import { buildRedFlagPrompt, findRedFlags } from './redFlags';
import promptCases from '../../../fixtures/red-flag-prompts.json';
import textCases from '../../../fixtures/red-flags.json';

describe('findRedFlags', () => {
  it.each(textCases)('returns $expectedFlags for $text', ({ text, expectedFlags }) => {
    expect(findRedFlags(text)).toEqual(expectedFlags);
  });
});

describe('buildRedFlagPrompt', () => {
  it.each(promptCases)('returns the expected prompt for $flags', ({ flags, expectedPrompt }) => {
    expect(buildRedFlagPrompt(flags)).toBe(expectedPrompt);
  });
});
