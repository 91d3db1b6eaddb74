import type { Flare, Meal } from '@/api';
import { capitalizeText } from '@/design-system/wording';
import type { LogEntry } from '@/features/journal';
import {
  describeScaleValue,
  STOOL_FORM_LABELS,
  STRESS_LABELS,
  SYMPTOM_LABELS,
} from '@/features/symptoms';
import { formatDate, formatTime } from '@/time/format';

import type { Day } from '../findings/statistics';
import { addHeading, type Block } from '../layout/pagination';
import { buildRow, buildTable, type Cell, emphasizeText, muteText } from '../layout/table';
import { buildSection } from '../layout/text';

const COLUMNS = [
  { label: 'Time', width: 56 },
  { label: 'Entry', width: 66 },
  { label: 'Details', width: 154 },
  { label: 'Ingredients or note', width: 234 },
];
const DAY_HEADING_HEIGHT = 22;

function listMealCells({ name, ingredients, excludedIngredients }: Meal): Cell[] {
  const omissions = excludedIngredients.map((ingredient) => `no ${ingredient}`);
  return ['Meal', name, muteText([...ingredients, ...omissions].join(', '))];
}

function listFlareCells({ severity, symptoms, stoolForm, note }: Flare): Cell[] {
  const symptomText = symptoms.map((symptom) => SYMPTOM_LABELS[symptom].toLowerCase()).join(', ');
  const stoolText = describeScaleValue(STOOL_FORM_LABELS, stoolForm);
  return [
    emphasizeText(`Flare ${severity}/10`),
    [
      emphasizeText(capitalizeText(symptomText)),
      muteText(stoolText ? `Stool form ${stoolText}` : ''),
    ],
    note ?? '',
  ];
}

function listEntryCells({ collection, record }: LogEntry): Cell[] {
  switch (collection) {
    case 'meals':
      return listMealCells(record);
    case 'flares':
      return listFlareCells(record);
    case 'stress-entries':
      return [`Stress ${record.level}/5`, STRESS_LABELS[record.level] ?? '', record.note ?? ''];
  }
}

function buildDay({ date, entries }: Day): Block[] {
  const title = formatDate(date, 'longWithWeekday');
  const heading = {
    html: `<h3>${title}</h3>`,
    continuedHtml: `<h3>${title} <small>continued</small></h3>`,
    height: DAY_HEADING_HEIGHT,
  };
  const rows = entries.flatMap((entry) => {
    const time = muteText(formatTime(entry.timestamp, entry.record.utcOffsetMinutes));
    const appearance = entry.collection === 'flares' ? 'shaded' : 'plain';
    return buildRow(COLUMNS, [time, ...listEntryCells(entry)], appearance);
  });
  return addHeading(heading, rows);
}

export function buildJournal(loggedDays: Day[]): Block[] {
  return buildSection(
    'Journal',
    'Every meal, flare and stress entry, at the local time where it was logged',
    buildTable(COLUMNS, loggedDays.flatMap(buildDay)),
  );
}
