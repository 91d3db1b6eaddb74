import { formatList } from '@/design-system';
import type { ExperimentDetails } from '@/features/experiments';
import { formatDateRange } from '@/time/format';

function describeExperiment({ state, startDate, endDate }: ExperimentDetails): string {
  return state === 'active' ? 'in progress now' : formatDateRange(startDate, endDate);
}

/** Names the experiments that are deleted with their trigger. */
export function buildRemovalMessage(experiments: ExperimentDetails[]): string {
  const journalNotice = 'Your meals and flares stay in your journal.';
  if (experiments.length === 0) return journalNotice;
  const subject = experiments.length === 1 ? 'experiment' : `${experiments.length} experiments`;
  const names = formatList(experiments.map(describeExperiment));
  return `This also deletes its ${subject} (${names}), with every check-in. ${journalNotice}`;
}
