import { DISCLAIMER } from '@/features/safety';
import type { LocalDate } from '@/time/localDate';

import { buildExperimentDetails, buildExperimentOverview } from './experimentSections';
import { buildFoodDetails, buildFoodOverview } from './foodSections';
import { buildJournal } from './journalSection';
import { buildRedFlagDetails, buildRedFlagOverview } from './redFlagSections';
import { buildCharts, buildHeader, buildSummarySection, REPORT_TITLE } from './summarySections';
import { formatRange } from '../dateRange';
import { listFoodFindings } from '../findings/foodFindings';
import { findRedFlagMentions } from '../findings/redFlagMentions';
import { computeStatistics } from '../findings/statistics';
import { type Block, type Box, paginateBlocks } from '../layout/pagination';
import { getContentHeight, type Paper, PAPER_SIZES } from '../layout/paper';
import { buildStylesheet } from '../layout/stylesheet';
import { escapeHtml, renderLines, truncateToWidth } from '../layout/text';
import type { ReportRecords } from '../reportRecords';

interface ReportOptions {
  paper: Paper;
  /** Identifies the user on every page. */
  personName: string;
  today: LocalDate;
}

// On page 1: the number of experiments, and of lines in each list of foods.
const MAX_LIST_LENGTH = 12;
const DISCLAIMER_WIDTH = 340;
const FOOTER_NAME_WIDTH = 150;
const PREVIEW_MARGIN = 26;
const PIXELS_PER_POINT = 96 / 72;

/** Paginates `buildBlocks(listLength)` with the largest `listLength` that needs only one page. */
function fitToOnePage(buildBlocks: (listLength: number) => Block[], pageHeight: number): Box[][] {
  for (let listLength = MAX_LIST_LENGTH; listLength > 1; listLength -= 1) {
    const pages = paginateBlocks(buildBlocks(listLength), pageHeight);
    if (pages.length === 1) return pages;
  }
  return paginateBlocks(buildBlocks(1), pageHeight);
}

function buildPages(records: ReportRecords, { paper, personName, today }: ReportOptions): Box[][] {
  const { range, experiments } = records;
  const statistics = computeStatistics(records);
  const mentions = findRedFlagMentions(records);
  const foods = listFoodFindings(records);

  const symptomOverview = [
    buildHeader(range, personName, today),
    ...buildSummarySection(statistics),
    ...buildRedFlagOverview(mentions),
    ...buildCharts(statistics),
  ];
  const buildOverview = (listLength: number) => [
    ...symptomOverview,
    ...buildExperimentOverview(experiments, listLength),
    ...buildFoodOverview(foods, listLength),
  ];
  const details = [
    ...buildRedFlagDetails(mentions),
    ...[...experiments].reverse().flatMap(buildExperimentDetails),
    ...buildFoodDetails(foods),
    ...buildJournal(statistics.loggedDays),
  ];

  const pageHeight = getContentHeight(paper);
  return [...fitToOnePage(buildOverview, pageHeight), ...paginateBlocks(details, pageHeight)];
}

/** Returns the report as one HTML document, already split into pages, for print and preview. */
export function buildReportHtml(records: ReportRecords, options: ReportOptions): string {
  const { paper, personName } = options;
  const disclaimerHtml = renderLines(DISCLAIMER, 'caption', DISCLAIMER_WIDTH).join('');
  const nameHtml = escapeHtml(truncateToWidth(personName, 'caption', FOOTER_NAME_WIDTH));
  const pagesHtml = buildPages(records, options).map(
    (boxes, index, pages) => `<section class="page">
<main>${boxes.map(({ html, height }) => `<div style="height:${height}pt">${html}</div>`).join('\n')}</main>
<footer>
  <div>${disclaimerHtml}</div>
  <div class="trailing">
    <p class="caption">${nameHtml}</p>
    <p class="caption"><b>Page ${index + 1} of ${pages.length}</b></p>
  </div>
</footer>
</section>`,
  );
  const viewportWidth = (PAPER_SIZES[paper].width + 2 * PREVIEW_MARGIN) * PIXELS_PER_POINT;
  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${Math.round(viewportWidth)}">
<title>${REPORT_TITLE}, ${formatRange(records.range)}</title>
<style>${buildStylesheet(paper)}</style>
</head>
<body>${pagesHtml.join('')}</body>
</html>`;
}
