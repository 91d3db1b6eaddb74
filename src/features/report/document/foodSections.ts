import { describeOutcome } from '@/features/experiments';
import { formatDate } from '@/time/format';

import type { FoodFinding } from '../findings/foodFindings';
import type { Block } from '../layout/pagination';
import { buildRow, buildTable, emphasizeText, muteText, renderCellLines } from '../layout/table';
import { buildSection } from '../layout/text';

const STATUSES = [
  { status: 'confirmed', label: 'Avoided: trigger' },
  { status: 'suspected', label: 'Avoided: suspected' },
  { status: 'tolerated', label: 'Tolerated' },
];

const LIST_COLUMN = { label: 'Tested in an experiment', width: 204 };
const OVERVIEW_COLUMNS = [
  { label: 'Status', width: 102 },
  LIST_COLUMN,
  { ...LIST_COLUMN, label: 'Self-reported' },
];
const DETAIL_COLUMNS = [
  { label: 'Food', width: 120 },
  { label: 'Status', width: 94 },
  { label: 'Basis', width: 68 },
  { label: 'Evidence', width: 228 },
];

/** Names as many of `foods` as fit in `lineCount` lines, and counts the rest. */
function summarizeFoods(foods: FoodFinding[], lineCount: number): string {
  const labels = foods.map(({ label }) => label);
  for (let count = labels.length; count > 0; count -= 1) {
    const remainder = count < labels.length ? ` and ${labels.length - count} more` : '';
    const text = labels.slice(0, count).join(', ') + remainder;
    if (renderCellLines(text, LIST_COLUMN).length <= lineCount) return text;
  }
  return labels.length > 0 ? `${labels.length} in the food list` : '–';
}

export function buildFoodOverview(findings: FoodFinding[], lineCount: number): Block[] {
  const rows = STATUSES.flatMap(({ status, label }) => {
    const foods = findings.filter(({ trigger }) => trigger.status === status);
    const testedFoods = foods.filter(({ isTested }) => isTested);
    const selfReportedFoods = foods.filter(({ isTested }) => !isTested);
    return buildRow(OVERVIEW_COLUMNS, [
      emphasizeText(label),
      summarizeFoods(testedFoods, lineCount),
      summarizeFoods(selfReportedFoods, lineCount),
    ]);
  });
  const detail = 'As listed on the day this report was made';
  return buildSection('Foods avoided and tolerated', detail, buildTable(OVERVIEW_COLUMNS, rows));
}

function describeExperiment({ experiment }: FoodFinding): string {
  if (!experiment) return 'No completed experiment.';
  const result = describeOutcome(experiment).label.toLowerCase();
  return `Experiment of ${formatDate(experiment.startDate, 'shortWithYear')}: ${result}.`;
}

export function buildFoodDetails(findings: FoodFinding[]): Block[] {
  const rows = STATUSES.flatMap(({ status, label }) =>
    findings
      .filter(({ trigger }) => trigger.status === status)
      .flatMap((finding) =>
        buildRow(DETAIL_COLUMNS, [
          emphasizeText(finding.label),
          label,
          finding.isTested ? 'Tested' : 'Self-reported',
          [describeExperiment(finding), finding.trigger.patternEvidence ?? ''].map(muteText),
        ]),
      ),
  );
  const detail = 'Tested means that the latest completed experiment agrees with the status';
  return buildSection('Food list', detail, buildTable(DETAIL_COLUMNS, rows));
}
