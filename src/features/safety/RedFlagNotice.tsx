import { Callout } from '@/design-system';

import { buildRedFlagPrompt, findRedFlags } from './redFlags';

/** Prompts the user to seek care when `text` mentions a red flag. */
export function RedFlagNotice({ text }: { text: string }) {
  const prompt = buildRedFlagPrompt(findRedFlags(text));
  if (!prompt) return null;
  return (
    <Callout tone="high" icon="local-hospital">
      {prompt}
    </Callout>
  );
}
