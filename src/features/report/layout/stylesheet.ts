import { printColors } from '@/design-system';

import {
  BOTTOM_MARGIN,
  CONTENT_WIDTH,
  FOOTER_HEIGHT,
  getContentHeight,
  type Paper,
  PAPER_SIZES,
  TOP_MARGIN,
} from './paper';
import { COLUMN_GAP, ROW_PADDING } from './table';
import { TEXT_STYLES } from './text';

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, { fontSize, lineHeight }]) =>
    `.${name} { height: ${lineHeight}pt; font-size: ${fontSize}pt; line-height: ${lineHeight}pt; }`,
);

/**
 * The body is as wide as the paper. Android prints that at its true size, and iOS, whose pages are
 * narrower in CSS units, shrinks it to the paper's width.
 */
export function buildStylesheet(paper: Paper): string {
  const { width, height } = PAPER_SIZES[paper];
  return `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  width: ${width}pt; color: ${printColors.text}; white-space: nowrap;
  font-family: 'Helvetica Neue', Roboto, Helvetica, Arial, sans-serif; font-variant-ligatures: no-common-ligatures;
}
.page { height: ${height - BOTTOM_MARGIN}pt; padding: ${TOP_MARGIN}pt ${(width - CONTENT_WIDTH) / 2}pt 0; overflow: hidden; background: ${printColors.page}; }
.page + .page { page-break-before: always; }
main { height: ${getContentHeight(paper)}pt; }
main > div { display: flex; flex-direction: column; justify-content: flex-end; }
footer { display: flex; justify-content: space-between; height: ${FOOTER_HEIGHT - 10}pt; margin-top: 10pt; padding-top: 5pt; border-top: 0.5pt solid ${printColors.text}; }

p { unicode-bidi: plaintext; text-align: left; }
${TEXT_RULES.join('\n')}
.muted, .caption { color: ${printColors.secondary}; }
.strong { font-weight: 700; }
.numeric p, .trailing p { text-align: right; }
h1 { font-size: 19pt; line-height: 24pt; letter-spacing: -0.2pt; }
h2 { height: 16pt; font-size: 10.5pt; line-height: 14pt; }
h3 { height: 14pt; border-bottom: 0.5pt solid ${printColors.secondary}; font-size: 9pt; line-height: 12pt; }
small { margin-left: 4pt; color: ${printColors.secondary}; font-size: 7.5pt; font-weight: 400; line-height: 1; }

.row { display: flex; height: 100%; padding-top: ${ROW_PADDING}pt; border-bottom: 0.5pt solid ${printColors.border}; }
.row > div { flex: none; padding: 0 ${COLUMN_GAP / 2}pt; }
.row > .numeric { padding-right: ${2 * COLUMN_GAP}pt; }
.labels { border-bottom-color: ${printColors.text}; }
.shaded, .flagged { background: ${printColors.fill}; }
.flagged { margin-left: -4.5pt; border-left: 4.5pt solid ${printColors.text}; }
.split { display: flex; justify-content: space-between; align-items: flex-end; }
header { height: 100%; padding-bottom: 7pt; border-bottom: 1.5pt solid ${printColors.text}; }
.figures { display: flex; height: 100%; padding: 7pt 0; border-bottom: 0.5pt solid ${printColors.border}; }
.figures > div { flex: 1; }
.figures > div + div { padding-left: 10pt; border-left: 0.5pt solid ${printColors.border}; }
.figure { height: 19pt; font-size: 16pt; font-weight: 700; line-height: 19pt; }
.figure small { margin: 0; font-size: 8.5pt; }

svg { display: block; flex: none; overflow: visible; fill: ${printColors.text}; font-size: 8.5px; }
svg .axis { fill: ${printColors.secondary}; font-size: 7px; }
svg .count { font-size: 7.5px; font-weight: 700; }
svg .bar { fill: ${printColors.graphic}; }
svg .track { fill: ${printColors.fill}; }
svg .grid { fill: ${printColors.border}; }

@media screen {
  body { margin: 0 auto; }
  .page { height: ${height}pt; margin: 4pt 0 18pt; border-radius: 8pt; box-shadow: 0 0 0 1pt rgba(0, 0, 0, 0.12); }
}`;
}
