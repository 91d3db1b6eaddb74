import type { PatternAnalysis, PatternFinding, PatternSubject, Trigger } from '@/api';
import type { FoodIndex } from '@/features/foods';
import { findTrigger } from '@/features/triggers';

/** Lists the findings about foods and groups, strongest first. */
export function listFoodFindings(analysis: PatternAnalysis | null): PatternFinding[] {
  return analysis?.findings.filter((finding) => finding.kind !== 'stress') ?? [];
}

/** Also matches by name, because `triggerId` is null for a trigger added after the analysis. */
export function findSubjectTrigger(
  index: FoodIndex,
  triggers: readonly Trigger[],
  subject: PatternSubject,
): Trigger | undefined {
  return (
    triggers.find(({ id }) => id === subject.triggerId) ??
    findTrigger(index, triggers, subject.name)
  );
}

export function findTriggerFinding(
  index: FoodIndex,
  analysis: PatternAnalysis | null,
  trigger: Trigger,
): PatternFinding | undefined {
  return listFoodFindings(analysis).find((finding) =>
    findSubjectTrigger(index, [trigger], finding),
  );
}

/** Prefers the strongest finding that the user has not already confirmed. */
export function selectFeaturedFinding(
  index: FoodIndex,
  analysis: PatternAnalysis,
  triggers: readonly Trigger[],
): PatternFinding | undefined {
  const findings = listFoodFindings(analysis);
  const unconfirmedFinding = findings.find(
    (finding) => findSubjectTrigger(index, triggers, finding)?.status !== 'confirmed',
  );
  return unconfirmedFinding ?? findings[0];
}
