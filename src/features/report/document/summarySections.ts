import { computeMean } from '@/features/symptoms';
import { formatDate } from '@/time/format';
import type { LocalDate } from '@/time/localDate';

import { buildSeverityChart } from './severityChart';
import { buildSymptomCharts } from './symptomCharts';
import { type DateRange, formatRange } from '../dateRange';
import type { Statistics } from '../findings/statistics';
import { buildSummary } from '../findings/summary';
import type { Block } from '../layout/pagination';
import { buildParagraph, buildSection, escapeHtml, truncateToWidth } from '../layout/text';

export const REPORT_TITLE = 'Food and symptom report';

const HEADER_HEIGHT = 46;
const FIGURES_HEIGHT = 43;
const NAME_WIDTH = 250;

export function buildHeader(range: DateRange, personName: string, today: LocalDate): Block {
  const html = `<header class="split">
    <div><h1>${REPORT_TITLE}</h1><p class="lead">${formatRange(range)}</p></div>
    <div class="trailing">
      <p class="lead"><b>${escapeHtml(truncateToWidth(personName, 'lead', NAME_WIDTH))}</b></p>
      <p class="muted">Self-recorded in Lovage · Made ${formatDate(today, 'shortWithYear')}</p>
    </div>
  </header>`;
  return { html, height: HEADER_HEIGHT };
}

function renderFigure(label: string, value: number | string | undefined, unit = ''): string {
  const figure = value === undefined ? '–' : `${value} <small>${unit}</small>`;
  return `<div><p class="figure">${figure}</p><p class="caption">${label}</p></div>`;
}

function buildFigures(statistics: Statistics): Block[] {
  const { days, loggedDays, flares, flareDaysPerWeek, stressLevels } = statistics;
  const [firstLoggedDay] = loggedDays;
  if (!firstLoggedDay) return [];
  const severities = flares.map((flare) => flare.severity);
  const rateStart =
    firstLoggedDay === days[0] ? '' : `from ${formatDate(firstLoggedDay.date, 'short')}`;
  const figures = [
    renderFigure('Days logged', loggedDays.length, `of ${days.length}`),
    renderFigure('Flare days per week', flareDaysPerWeek?.toFixed(1), rateStart),
    renderFigure(
      'Flares',
      flares.length,
      flares.length > 0 ? `worst ${Math.max(...severities)}/10` : '',
    ),
    renderFigure('Mean flare severity', computeMean(severities)?.toFixed(1), 'of 10'),
    renderFigure('Mean stress', computeMean(stressLevels)?.toFixed(1), 'of 5'),
  ];
  return [{ html: `<div class="figures">${figures.join('')}</div>`, height: FIGURES_HEIGHT }];
}

export function buildSummarySection(statistics: Statistics): Block[] {
  return [
    ...buildFigures(statistics),
    ...buildSection('Summary', '', buildParagraph(buildSummary(statistics), 'lead')),
  ];
}

export function buildCharts(statistics: Statistics): Block[] {
  const severityChart = statistics.loggedDays.length > 0 ? buildSeverityChart(statistics.days) : [];
  return [...severityChart, ...buildSymptomCharts(statistics)];
}
