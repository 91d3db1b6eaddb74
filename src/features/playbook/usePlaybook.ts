import type { Trigger } from '@/api';
import { useExperiments } from '@/features/experiments';
import { useCatalog } from '@/features/foods';
import { findTriggerFinding, usePatternAnalysis } from '@/features/patterns';
import { useRecords } from '@/sync';

import type { PlaybookEntry } from './evidence';

function compareNames(first: Trigger, second: Trigger): number {
  return first.name.localeCompare(second.name);
}

/** Returns every trigger with its evidence in alphabetical order, or undefined while loading. */
export function usePlaybook(): PlaybookEntry[] | undefined {
  const { index } = useCatalog();
  const triggers = useRecords('triggers');
  const experiments = useExperiments();
  const analysis = usePatternAnalysis();
  if (!triggers || !experiments || analysis === undefined) return undefined;
  return [...triggers].sort(compareNames).map((trigger) => ({
    trigger,
    experiments: experiments.filter((experiment) => experiment.trigger.id === trigger.id),
    finding: findTriggerFinding(index, analysis, trigger),
  }));
}
