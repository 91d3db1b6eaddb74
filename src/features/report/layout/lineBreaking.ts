/**
 * Breaks text into lines without measuring it: Android prints with JavaScript disabled, and each
 * phone has its own fonts. Widths are in ems, and are upper bounds for Helvetica and Roboto.
 */

const WIDTH_CLASSES: [pattern: RegExp, width: number][] = [
  [/^[\sijlI.,:;'’|!·]/, 0.28],
  [/^[frt()[\]"-]/, 0.37],
  [/^[cksvxyz/]/, 0.53],
  [/^[mwMæ%&]/, 0.9],
  [/^[W@Æœ]/, 1.02],
  [/^[a-z\dà-ÿ–−±]$/, 0.58],
  [/^[A-Z]/, 0.76],
  [/^[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}]|\ufe0f/u, 1.4],
  [/^[жмфшщыюω]/, 0.86],
  [/^[\p{Ll}!-~]/u, 0.66],
];
// CJK and every other script.
const DEFAULT_WIDTH = 1.05;

// A flag, or a character with its marks, skin tone and joined emoji. Hermes has no Intl.Segmenter.
const GRAPHEME = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{Mn}|\p{Me}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;
const LINE_BREAK = /[\n\r\u2028\u2029]/;

const widthByGrapheme = new Map<string, number>();

function estimateGraphemeWidth(grapheme: string): number {
  let width = widthByGrapheme.get(grapheme);
  if (width === undefined) {
    width = WIDTH_CLASSES.find(([pattern]) => pattern.test(grapheme))?.[1] ?? DEFAULT_WIDTH;
    widthByGrapheme.set(grapheme, width);
  }
  return width;
}

/** Breaks after a space, or inside a word that is wider than a line. */
function wrapParagraph(paragraph: string, maxWidth: number): string[] {
  const lines: string[] = [];
  // Each position is an index into `paragraph`, with the width of the text before it.
  let lineStart = { index: 0, offset: 0 };
  let wordStart = lineStart;
  let index = 0;
  let offset = 0;
  for (const grapheme of paragraph.match(GRAPHEME) ?? []) {
    const width = estimateGraphemeWidth(grapheme);
    const isSpace = grapheme === ' ';
    while (!isSpace && index > lineStart.index && offset + width - lineStart.offset > maxWidth) {
      const lineEnd = wordStart.index > lineStart.index ? wordStart : { index, offset };
      lines.push(paragraph.slice(lineStart.index, lineEnd.index).trimEnd());
      lineStart = lineEnd;
    }
    index += grapheme.length;
    offset += width;
    if (isSpace) wordStart = { index, offset };
  }
  return [...lines, paragraph.slice(lineStart.index)];
}

/** Returns lines of at most `maxWidth` ems. Line breaks are kept, and blank lines are dropped. */
export function wrapText(text: string, maxWidth: number): string[] {
  const paragraphs = text.split(LINE_BREAK).map((paragraph) => paragraph.trim());
  return paragraphs.filter(Boolean).flatMap((paragraph) => wrapParagraph(paragraph, maxWidth));
}

/** Returns `text` as one line of at most `maxWidth` ems, with an ellipsis if it was shortened. */
export function truncateText(text: string, maxWidth: number): string {
  const singleLine = text.trim().replace(/\s+/g, ' ');
  if (wrapText(singleLine, maxWidth).length <= 1) return singleLine;
  return `${wrapText(singleLine, maxWidth - estimateGraphemeWidth('…'))[0]}…`;
}
