import { addHeading, type Block, type Heading } from './pagination';
import { escapeHtml, renderLines, TEXT_STYLES, truncateToWidth } from './text';

interface Column {
  label: string;
  /** The widths of a table's columns add up to CONTENT_WIDTH. */
  width: number;
  isNumeric?: boolean;
}

interface Paragraph {
  text: string;
  style: 'body' | 'muted' | 'strong';
}

export type Cell = string | Paragraph | Paragraph[];

type RowAppearance = 'plain' | 'shaded' | 'flagged';

export const COLUMN_GAP = 8;
export const ROW_PADDING = 2;
const HEADER_HEIGHT = 14;
// A row of this many lines fits on either paper, below its headings.
const MAX_ROW_LINE_COUNT = 50;

export const emphasizeText = (text: string): Paragraph => ({ text, style: 'strong' });
export const muteText = (text: string): Paragraph => ({ text, style: 'muted' });

export function renderCellLines(cell: Cell, column: Column): string[] {
  if (Array.isArray(cell)) return cell.flatMap((paragraph) => renderCellLines(paragraph, column));
  const width = column.width - COLUMN_GAP;
  if (typeof cell === 'string') return renderLines(cell, 'body', width);
  return renderLines(cell.text, cell.style, width);
}

export function truncateCell({ text, style }: Paragraph, column: Column): Paragraph {
  return { text: truncateToWidth(text, style, column.width - COLUMN_GAP), style };
}

function renderCell({ width, isNumeric }: Column, html: string): string {
  return `<div${isNumeric ? ' class="numeric"' : ''} style="width:${width}pt">${html}</div>`;
}

/** Returns one block, or for a row that is taller than a page, several that split between lines. */
export function buildRow(
  columns: Column[],
  cells: Cell[],
  appearance: RowAppearance = 'plain',
): Block[] {
  const contents = columns.map((column, index) => ({
    column,
    lines: renderCellLines(cells[index] ?? '', column),
  }));
  const lineCount = Math.max(...contents.map(({ lines }) => lines.length));
  const blocks: Block[] = [];
  for (let start = 0; start < lineCount; start += MAX_ROW_LINE_COUNT) {
    const end = Math.min(start + MAX_ROW_LINE_COUNT, lineCount);
    const cellsHtml = contents.map(({ column, lines }, index) => {
      const marker = index === 0 && start > 0 ? '<p class="muted">(cont.)</p>' : '';
      return renderCell(column, lines.slice(start, end).join('') || marker);
    });
    blocks.push({
      html: `<div class="row ${appearance}">${cellsHtml.join('')}</div>`,
      height: (end - start) * TEXT_STYLES.body.lineHeight + 2 * ROW_PADDING,
    });
  }
  return blocks;
}

/** Puts the column labels above `rows`, on each of their pages. */
export function buildTable(columns: Column[], rows: Block[]): Block[] {
  const cellsHtml = columns.map((column) =>
    renderCell(column, `<p class="caption">${escapeHtml(column.label)}</p>`),
  );
  const header: Heading = {
    html: `<div class="row labels">${cellsHtml.join('')}</div>`,
    height: HEADER_HEIGHT,
  };
  return addHeading(header, rows);
}
