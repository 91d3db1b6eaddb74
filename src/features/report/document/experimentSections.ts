import type { ExperimentDay } from '@/api';
import { capitalizeText } from '@/design-system/wording';
import {
  DAY_COUNT,
  DAY_INDEXES,
  describeOutcome,
  type ExperimentDetails,
  formatChange,
  formatMean,
  getPhase,
} from '@/features/experiments';
import { describeScaleValue, STOOL_FORM_LABELS } from '@/features/symptoms';
import { formatDate } from '@/time/format';
import { addCalendarDays } from '@/time/localDate';

import { formatRange } from '../dateRange';
import { getFoodLabel } from '../findings/foodFindings';
import type { Block } from '../layout/pagination';
import {
  buildRow,
  buildTable,
  type Cell,
  emphasizeText,
  muteText,
  truncateCell,
} from '../layout/table';
import { buildParagraph, buildSection, truncateToWidth } from '../layout/text';

const METHOD =
  'Unblinded, 7 days: the food is left out on days 1–3, eaten on days 4–5 and left out on days 6–7. Means are of daily severity, 0–10. Trigger: a rise of 2 or more. Tolerated: within ±1. Unclear: anything else, or more than one day off plan. Inconclusive: two or more days missed.';

const FOOD_COLUMN = { label: 'Food', width: 104 };
const OVERVIEW_COLUMNS = [
  FOOD_COLUMN,
  { label: 'Result', width: 68 },
  { label: 'Started', width: 48 },
  { label: 'Days 1–3', width: 56, isNumeric: true },
  { label: 'Days 4–7', width: 56, isNumeric: true },
  { label: 'Change', width: 54, isNumeric: true },
  { label: 'Check-ins', width: 62, isNumeric: true },
  { label: 'Adherence', width: 62, isNumeric: true },
];
const DAY_COLUMNS = [
  { label: 'Day', width: 88 },
  { label: 'Phase', width: 62 },
  { label: 'Severity', width: 48, isNumeric: true },
  { label: 'Stool form', width: 96 },
  { label: 'Adhered', width: 42 },
  { label: 'Note', width: 174 },
];
const TITLE_FOOD_WIDTH = 220;

function buildOverviewRow(experiment: ExperimentDetails): Block[] {
  const { trigger, startDate, means, checkIns, nonAdherentDayCount } = experiment;
  const checkInCount = checkIns.length;
  return buildRow(OVERVIEW_COLUMNS, [
    truncateCell(emphasizeText(getFoodLabel(trigger)), FOOD_COLUMN),
    describeOutcome(experiment).label,
    formatDate(startDate, 'short'),
    means ? formatMean(means.baseline) : '–',
    means ? formatMean(means.challenge) : '–',
    means ? emphasizeText(formatChange(means.change)) : '–',
    `${checkInCount} of ${DAY_COUNT}`,
    checkInCount > 0 ? `${checkInCount - nonAdherentDayCount} of ${checkInCount}` : '–',
  ]);
}

/** Lists the first `rowCount` of `experiments`, which are newest first. */
export function buildExperimentOverview(
  experiments: ExperimentDetails[],
  rowCount: number,
): Block[] {
  const title = 'Experiment results';
  if (experiments.length === 0) {
    return buildSection(title, '', buildParagraph('No experiments in this range.', 'body'));
  }
  const detail =
    rowCount < experiments.length
      ? `The latest ${rowCount} of ${experiments.length}. The following pages have them all.`
      : 'Mean severity before and after the food was brought back';
  return buildSection(title, detail, [
    ...buildTable(OVERVIEW_COLUMNS, experiments.slice(0, rowCount).flatMap(buildOverviewRow)),
    ...buildParagraph(METHOD, 'caption'),
  ]);
}

function listCheckInCells({ severity, stoolForm, adhered, note }: ExperimentDay): Cell[] {
  return [
    emphasizeText(String(severity)),
    describeScaleValue(STOOL_FORM_LABELS, stoolForm) ?? 'No bowel movement',
    adhered ? 'Yes' : emphasizeText('No'),
    note ?? '',
  ];
}

function buildDayRow(experiment: ExperimentDetails, dayIndex: number): Block[] {
  const checkIn = experiment.checkIns.find((day) => day.dayIndex === dayIndex);
  const date = addCalendarDays(experiment.startDate, dayIndex - 1);
  const phase = getPhase(dayIndex);
  const isPending = experiment.state === 'active' && dayIndex >= experiment.dayIndex;
  const emptyCells = ['–', '–', '–', muteText(isPending ? 'Still to come' : 'No check-in')];
  const cells = [
    `${dayIndex} · ${formatDate(date, 'shortWithWeekday')}`,
    capitalizeText(phase),
    ...(checkIn ? listCheckInCells(checkIn) : emptyCells),
  ];
  return buildRow(DAY_COLUMNS, cells, phase === 'reintroduce' ? 'shaded' : 'plain');
}

function describeResult(experiment: ExperimentDetails): string {
  const { means } = experiment;
  const result = `Result: ${describeOutcome(experiment).label.toLowerCase()}.`;
  if (!means) return result;
  return `${result} Mean severity ${formatMean(means.baseline)} on days 1–3 and ${formatMean(means.challenge)} on days 4–7 (${formatChange(means.change)}).`;
}

export function buildExperimentDetails(experiment: ExperimentDetails): Block[] {
  const { trigger, startDate, endDate, summary } = experiment;
  const food = truncateToWidth(getFoodLabel(trigger), 'strong', TITLE_FOOD_WIDTH);
  const rows = DAY_INDEXES.flatMap((dayIndex) => buildDayRow(experiment, dayIndex));
  return buildSection(`Experiment: ${food}`, formatRange({ from: startDate, to: endDate }), [
    ...buildTable(DAY_COLUMNS, rows),
    ...buildParagraph(describeResult(experiment), 'strong'),
    ...buildParagraph(summary ? `Summary shown in the app: ${summary}` : '', 'muted'),
  ]);
}
