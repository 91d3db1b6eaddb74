import type { PatternFinding, Trigger } from '@/api';
import { type ExperimentDetails, formatChange, STATE_LABELS } from '@/features/experiments';
import { formatDate } from '@/time/format';
import type { LocalDate } from '@/time/localDate';

const NOTE_PREVIEW_LENGTH = 60;

export interface PlaybookEntry {
  trigger: Trigger;
  /** Newest first. */
  experiments: ExperimentDetails[];
  /** The trigger's finding in this phone's last analysis. */
  finding: PatternFinding | undefined;
}

/** The server sets `patternEvidence` during an analysis, so a newer trigger has none yet. */
export function getPatternEvidence({ trigger, finding }: PlaybookEntry): string | undefined {
  return trigger.patternEvidence ?? finding?.evidence;
}

export function describeProgress({ dayIndex }: ExperimentDetails): string {
  return dayIndex < 1 ? 'Testing from tomorrow' : `Testing now · day ${dayIndex}`;
}

function describeResult({ state, verdict, means }: ExperimentDetails): string {
  if (!verdict || !means) return STATE_LABELS[state].toLowerCase();
  if (verdict === 'trigger') return formatChange(means.change);
  if (verdict === 'unclear') return 'unclear';
  return means.change === 0 ? 'no change' : 'little change';
}

function truncateNote(note: string): string {
  const characters = [...note.replace(/\s+/g, ' ')];
  const preview = characters.slice(0, NOTE_PREVIEW_LENGTH).join('').trimEnd();
  return characters.length > NOTE_PREVIEW_LENGTH ? `${preview}…` : preview;
}

/** Returns one line: the experiment in progress, or else the strongest kind of evidence. */
export function summarizeEvidence(entry: PlaybookEntry, today: LocalDate): string {
  const { trigger, experiments } = entry;
  const activeExperiment = experiments.find(({ state }) => state === 'active');
  if (activeExperiment) return describeProgress(activeExperiment);

  const completedExperiment = experiments.find(({ state }) => state === 'completed');
  if (completedExperiment) {
    const { endDate } = completedExperiment;
    const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
    const dateText = formatDate(endDate, isThisYear ? 'long' : 'shortWithYear');
    return `Experiment: ${describeResult(completedExperiment)} · ${dateText}`;
  }

  if (getPatternEvidence(entry)) return 'From your journal';
  const [latestExperiment] = experiments;
  if (latestExperiment) return `Experiment: ${describeResult(latestExperiment)}`;
  return trigger.evidence ? truncateNote(trigger.evidence) : 'Not tested yet';
}

export function hasEvidence(entry: PlaybookEntry): boolean {
  return entry.experiments.length > 0 || !!getPatternEvidence(entry) || !!entry.trigger.evidence;
}
