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

// Greys only, so that a black-and-white copy loses nothing.
const TEXT_COLOR = '#161616';
const MUTED_COLOR = '#505050';
const BORDER_COLOR = '#c8c8c8';
const FILL_COLOR = '#eeeeee';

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
  width: ${width}pt; color: ${TEXT_COLOR}; white-space: nowrap;
  font-family: 'Helvetica Neue', Roboto, Helvetica, Arial, sans-serif; font-variant-ligatures: no-common-ligatures;
}
.page { height: ${height - BOTTOM_MARGIN}pt; padding: ${TOP_MARGIN}pt ${(width - CONTENT_WIDTH) / 2}pt 0; overflow: hidden; background: #fff; }
.page + .page { page-break-before: always; }
main { height: ${getContentHeight(paper)}pt; }
main > div { display: flex; flex-direction: column; justify-content: flex-end; }
footer { display: flex; justify-content: space-between; height: ${FOOTER_HEIGHT - 10}pt; margin-top: 10pt; padding-top: 5pt; border-top: 0.5pt solid ${TEXT_COLOR}; }

p { unicode-bidi: plaintext; text-align: left; }
${TEXT_RULES.join('\n')}
.muted, .caption { color: ${MUTED_COLOR}; }
.strong { font-weight: 700; }
.numeric p, .trailing p { text-align: right; }
h1 { font-size: 19pt; line-height: 24pt; letter-spacing: -0.2pt; }
h2 { height: 16pt; font-size: 10.5pt; line-height: 14pt; }
h3 { height: 14pt; border-bottom: 0.5pt solid ${MUTED_COLOR}; font-size: 9pt; line-height: 12pt; }
small { margin-left: 4pt; color: ${MUTED_COLOR}; font-size: 7.5pt; font-weight: 400; line-height: 1; }

.row { display: flex; height: 100%; padding-top: ${ROW_PADDING}pt; border-bottom: 0.5pt solid ${BORDER_COLOR}; }
.row > div { flex: none; padding: 0 ${COLUMN_GAP / 2}pt; }
.row > .numeric { padding-right: ${2 * COLUMN_GAP}pt; }
.labels { border-bottom-color: ${TEXT_COLOR}; }
.shaded, .flagged { background: ${FILL_COLOR}; }
.flagged { margin-left: -4.5pt; border-left: 4.5pt solid ${TEXT_COLOR}; }
.split { display: flex; justify-content: space-between; align-items: flex-end; }
header { height: 100%; padding-bottom: 7pt; border-bottom: 1.5pt solid ${TEXT_COLOR}; }
.figures { display: flex; height: 100%; padding: 7pt 0; border-bottom: 0.5pt solid ${BORDER_COLOR}; }
.figures > div { flex: 1; }
.figures > div + div { padding-left: 10pt; border-left: 0.5pt solid ${BORDER_COLOR}; }
.figure { height: 19pt; font-size: 16pt; font-weight: 700; line-height: 19pt; }
.figure small { margin: 0; font-size: 8.5pt; }

svg { display: block; flex: none; overflow: visible; fill: ${TEXT_COLOR}; font-size: 8.5px; }
svg .axis { fill: ${MUTED_COLOR}; font-size: 7px; }
svg .count { font-size: 7.5px; font-weight: 700; }
svg .bar { fill: #3a3a3a; }
svg .track { fill: ${FILL_COLOR}; }
svg .grid { fill: ${BORDER_COLOR}; }

@media screen {
  body { margin: 0 auto; }
  .page { height: ${height}pt; margin: 4pt 0 18pt; border-radius: 8pt; box-shadow: 0 0 0 1pt rgba(0, 0, 0, 0.12); }
}`;
}
