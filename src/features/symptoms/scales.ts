/** The words and colours of the scales on which users describe how they feel. */

import type { Flare } from '@/api';
import type { Tone } from '@/design-system';

export type Symptom = Flare['symptoms'][number];

export const SYMPTOM_LABELS: Record<Symptom, string> = {
  pain: 'Pain',
  bloating: 'Bloating',
  gas: 'Gas',
  diarrhoea: 'Diarrhoea',
  constipation: 'Constipation',
  urgency: 'Urgency',
  nausea: 'Nausea',
};

export const SYMPTOMS = Object.keys(SYMPTOM_LABELS) as Symptom[];

export const SEVERITY_LABELS: Record<number, string> = {
  0: 'No symptoms',
  1: 'Barely there',
  2: 'Slight',
  3: 'Mild',
  4: 'Noticeable',
  5: 'Uncomfortable',
  6: 'Hard to ignore',
  7: 'Gets in the way',
  8: 'Severe',
  9: 'Very severe',
  10: 'As bad as it gets',
};

export const STRESS_LABELS: Record<number, string> = {
  1: 'Calm',
  2: 'A little tense',
  3: 'Stressed',
  4: 'Very stressed',
  5: 'Overwhelmed',
};

export const STOOL_FORM_LABELS: Record<number, string> = {
  1: 'Hard pellets',
  2: 'Firm and lumpy',
  3: 'Firm with cracks',
  4: 'Smooth',
  5: 'Soft pieces',
  6: 'Mushy',
  7: 'Watery',
};

/** Returns, for example, "6 · Hard to ignore". */
export function describeScaleValue(
  labels: Record<number, string>,
  value: number | null | undefined,
): string | undefined {
  return typeof value === 'number' ? `${value} · ${labels[value]}` : undefined;
}

export function computeMean(values: number[]): number | null {
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
}

export function getSeverityTone(severity: number): Tone {
  if (severity <= 3) return 'low';
  return severity <= 6 ? 'moderate' : 'high';
}

export function getStressTone(level: number): Tone {
  if (level <= 2) return 'low';
  return level <= 3 ? 'moderate' : 'high';
}
