import { formatCount } from '@/design-system/wording';
import { STOOL_FORM_LABELS, SYMPTOM_LABELS } from '@/features/symptoms';

import { renderLabel, renderRectangle, renderSvg } from './svg';
import type { Statistics } from '../findings/statistics';
import type { Block } from '../layout/pagination';
import { renderTitle } from '../layout/text';

const HEIGHT = 106;
const CHART_WIDTH = 242;
const ROW_HEIGHT = 11.25;
const BAR_HEIGHT = 6;
const BAR_RIGHT = CHART_WIDTH - 44;

/** Draws each count as a share of `total`. */
function renderBars(rows: { label: string; count: number }[], total: number, barLeft: number) {
  const shapes = rows.flatMap(({ label, count }, index) => {
    const y = (index + 1) * ROW_HEIGHT - 2;
    const share = total > 0 ? count / total : 0;
    const track = { x: barLeft, y: y - BAR_HEIGHT, width: BAR_RIGHT - barLeft, height: BAR_HEIGHT };
    const percentage = count > 0 ? `${Math.round(share * 100)}%` : '';
    return [
      renderLabel(label, { x: 0, y, className: 'label' }),
      renderRectangle('track', track),
      renderRectangle('bar', { ...track, width: track.width * share }),
      renderLabel(String(count), { x: BAR_RIGHT + 19, y, anchor: 'end', className: 'count' }),
      renderLabel(percentage, { x: CHART_WIDTH, y, anchor: 'end' }),
    ];
  });
  return renderSvg({ width: CHART_WIDTH, height: rows.length * ROW_HEIGHT }, shapes);
}

/** Symptoms and stool forms, side by side. */
export function buildSymptomCharts({ flares, symptomCounts, stoolForms }: Statistics): Block[] {
  if (flares.length === 0 && stoolForms.length === 0) return [];
  const symptomRows = symptomCounts.map(({ symptom, count }) => ({
    label: SYMPTOM_LABELS[symptom],
    count,
  }));
  const stoolRows = Object.entries(STOOL_FORM_LABELS).map(([form, label]) => ({
    label: `${form} · ${label}`,
    count: stoolForms.filter((value) => value === Number(form)).length,
  }));
  const html = `<div class="split">
    <div>
      ${renderTitle('Symptoms', `In ${formatCount(flares.length, 'flare')}`)}
      ${renderBars(symptomRows, flares.length, 62)}
    </div>
    <div>
      ${renderTitle('Stool form', `Bristol type; ${stoolForms.length} from flares and check-ins`)}
      ${renderBars(stoolRows, stoolForms.length, 88)}
    </div>
  </div>`;
  return [{ html, height: HEIGHT }];
}
