import { formatDate } from '@/time/format';

import { renderLabel, renderRectangle, renderSvg } from './svg';
import { countFlareDays, type Day, WEEK_DAY_COUNT } from '../findings/statistics';
import type { Block } from '../layout/pagination';
import { CONTENT_WIDTH } from '../layout/paper';
import { buildSection } from '../layout/text';

const HEIGHT = 92;
const PLOT_LEFT = 40;
const PLOT_WIDTH = CONTENT_WIDTH - PLOT_LEFT;
const BASELINE_Y = 64;
const SEVERITY_STEP = 6;
const MAX_BAR_WIDTH = 14;
const WEEK_ROW = { y: 68, height: 13, textY: 77.2 };
const DATE_LABEL_WIDTH = 32;
// A narrower week is labelled "2" instead of "2 of 7".
const MIN_FULL_COUNT_WIDTH = 24;

/** Splits `days` into weeks that end on the last day, so only the first can be short. */
function splitIntoWeeks(days: Day[]): { startIndex: number; days: Day[] }[] {
  const weeks = [];
  for (let endIndex = days.length; endIndex > 0; endIndex -= WEEK_DAY_COUNT) {
    const startIndex = Math.max(0, endIndex - WEEK_DAY_COUNT);
    weeks.unshift({ startIndex, days: days.slice(startIndex, endIndex) });
  }
  return weeks;
}

function renderGrid(): string[] {
  return [0, 5, 10].flatMap((severity) => {
    const y = BASELINE_Y - severity * SEVERITY_STEP;
    return [
      renderRectangle('grid', { x: PLOT_LEFT, y, width: PLOT_WIDTH, height: 0.5 }),
      renderLabel(String(severity), { x: PLOT_LEFT - 5, y: y + 2.5, anchor: 'end' }),
    ];
  });
}

function renderDays(days: Day[], dayWidth: number): string[] {
  const width = Math.min(dayWidth * 0.7, MAX_BAR_WIDTH);
  return days.map(({ entries, worstSeverity }, index) => {
    if (entries.length === 0) return '';
    const centerX = PLOT_LEFT + (index + 0.5) * dayWidth;
    if (worstSeverity === 0) {
      return `<circle cx="${centerX}" cy="${BASELINE_Y - 2}" r="${Math.min(1.2, width / 3)}"/>`;
    }
    const height = worstSeverity * SEVERITY_STEP;
    return renderRectangle('bar', {
      x: centerX - width / 2,
      y: BASELINE_Y - height,
      width,
      height,
    });
  });
}

function renderWeekCounts(days: Day[], dayWidth: number): string[] {
  const { y, height, textY } = WEEK_ROW;
  return splitIntoWeeks(days).flatMap((week) => {
    const x = PLOT_LEFT + week.startIndex * dayWidth;
    const width = week.days.length * dayWidth - 1;
    const isLogged = week.days.some((day) => day.entries.length > 0);
    const count = isLogged ? String(countFlareDays(week.days)) : '–';
    const text =
      isLogged && width > MIN_FULL_COUNT_WIDTH ? `${count} of ${week.days.length}` : count;
    return [
      renderRectangle('track', { x, y, width, height }),
      renderLabel(text, { x: x + width / 2, y: textY, anchor: 'middle', className: 'count' }),
    ];
  });
}

/** Labels the first day of each week, unless the label would overlap or overflow. */
function renderDates(days: Day[], dayWidth: number): string[] {
  const labels = [];
  let minimumX = 0;
  for (const week of splitIntoWeeks(days)) {
    const [firstDay] = week.days;
    const x = PLOT_LEFT + week.startIndex * dayWidth;
    if (!firstDay || x < minimumX || x + DATE_LABEL_WIDTH > CONTENT_WIDTH) continue;
    labels.push(renderLabel(formatDate(firstDay.date, 'short'), { x, y: HEIGHT - 2 }));
    minimumX = x + DATE_LABEL_WIDTH - 1;
  }
  return labels;
}

export function buildSeverityChart(days: Day[]): Block[] {
  const dayWidth = PLOT_WIDTH / days.length;
  const html = renderSvg({ width: CONTENT_WIDTH, height: HEIGHT }, [
    ...renderGrid(),
    ...renderDays(days, dayWidth),
    renderLabel('Flare days', { x: 0, y: WEEK_ROW.textY }),
    ...renderWeekCounts(days, dayWidth),
    ...renderDates(days, dayWidth),
  ]);
  return buildSection(
    'Severity and flare days per week',
    'Bar: the day’s worst flare, 1–10. Dot: logged, no flare. Blank: nothing logged.',
    [{ html, height: HEIGHT }],
  );
}
