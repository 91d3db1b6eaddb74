import { TextCard } from '@/design-system';

import { DISCLAIMER } from './disclaimer';

export function DisclaimerCards() {
  return (
    <>
      <TextCard artwork="herb" title="A journal, not a diagnosis" paragraphs={[DISCLAIMER]} />
      <TextCard
        artwork="stethoscope"
        title="When to seek care"
        paragraphs={[
          "Seek medical care for blood in your stool, black stool, weight loss you can't explain, a fever, vomiting blood, fainting, or if you can't keep fluids down.",
        ]}
      />
    </>
  );
}
