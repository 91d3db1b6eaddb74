import { LOG_KINDS } from '@/features/journal';
import { findRedFlags } from '@/features/safety';
import { addCalendarDays, getLocalDate, type LocalDate } from '@/time/localDate';

import type { ReportRecords } from '../reportRecords';

/** A text of the user's that mentions a red flag, even to deny it. */
export interface RedFlagMention {
  date: LocalDate;
  source: string;
  text: string;
  labels: string[];
}

/** The safety feature's own labels address the user. These are for a clinician. */
export const RED_FLAG_LABELS: Record<string, string> = {
  blood_in_stool: 'Blood in stool',
  black_stool: 'Black stool',
  weight_loss: 'Weight loss',
  fever: 'Fever',
  vomiting_blood: 'Vomiting blood',
  fluid_loss: 'Not keeping fluids down',
  fainting: 'Fainting',
};

function findLabels(text: string): string[] {
  return findRedFlags(text).map((id) => RED_FLAG_LABELS[id] ?? id);
}

function listUserTexts({ entries, experiments, supportMessages }: ReportRecords) {
  return [
    ...entries
      .filter((entry) => entry.collection !== 'meals')
      .map(({ collection, record, timestamp }) => ({
        date: getLocalDate(timestamp, record.utcOffsetMinutes),
        source: `${LOG_KINDS[collection].label} note`,
        text: record.note,
      })),
    ...experiments.flatMap(({ startDate, checkIns }) =>
      checkIns.map(({ dayIndex, note }) => ({
        date: addCalendarDays(startDate, dayIndex - 1),
        source: 'Check-in note',
        text: note,
      })),
    ),
    ...supportMessages
      .filter((message) => message.role === 'user')
      .map(({ at, text }) => ({ date: getLocalDate(at), source: 'Support chat', text })),
  ];
}

/** Returns the mentions oldest first. */
export function findRedFlagMentions(records: ReportRecords): RedFlagMention[] {
  return listUserTexts(records)
    .flatMap(({ text, ...origin }) => (text ? [{ ...origin, text, labels: findLabels(text) }] : []))
    .filter(({ labels }) => labels.length > 0)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

/** Returns the first sentence of `text` that mentions `label`, or all of it if none does alone. */
export function findMentionSentence(text: string, label: string): string {
  // A full stop before a digit is a decimal point, as in "38.5".
  const sentences = text.match(/(?:[^.!?\n]|\.\d)+[.!?]*/g) ?? [];
  return (sentences.find((sentence) => findLabels(sentence).includes(label)) ?? text).trim();
}
