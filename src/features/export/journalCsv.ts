import { unparse } from 'papaparse';

import { LOG_KINDS, type LogEntry } from '@/features/journal';
import { SYMPTOM_LABELS } from '@/features/symptoms';
import { getLocalDate, getTimeOfDay } from '@/time/localDate';

const COLUMNS = [
  'Date',
  'Time',
  'Time zone',
  'Type',
  'Meal',
  'Ingredients',
  'Left out',
  'Severity (1-10)',
  'Symptoms',
  'Stool form (1-7)',
  'Stress (1-5)',
  'Note',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// papaparse's default pattern misses a formula that contains a line break.
const FORMULA_START = /^\s*[=+\-@]/;

function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

function buildDetailFields({ collection, record }: LogEntry): CsvRow {
  switch (collection) {
    case 'meals':
      return {
        Meal: record.name,
        Ingredients: record.ingredients.join(', '),
        'Left out': record.excludedIngredients.join(', '),
      };
    case 'flares':
      return {
        'Severity (1-10)': record.severity,
        Symptoms: record.symptoms.map((symptom) => SYMPTOM_LABELS[symptom]).join(', '),
        'Stool form (1-7)': record.stoolForm,
        Note: record.note,
      };
    case 'stress-entries':
      return { 'Stress (1-5)': record.level, Note: record.note };
  }
}

function buildRow(entry: LogEntry): CsvRow {
  const { utcOffsetMinutes } = entry.record;
  return {
    Date: getLocalDate(entry.timestamp, utcOffsetMinutes),
    Time: getTimeOfDay(entry.timestamp, utcOffsetMinutes),
    'Time zone': formatUtcOffset(utcOffsetMinutes),
    Type: LOG_KINDS[entry.collection].label,
    ...buildDetailFields(entry),
  };
}

/** Where `decimalSeparator` is a comma, spreadsheets expect semicolons between fields. */
export function buildJournalCsv(entries: LogEntry[], decimalSeparator: string | null): string {
  const table = { fields: [...COLUMNS], data: entries.map(buildRow) };
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + unparse(table, { delimiter, escapeFormulae: FORMULA_START });
}
