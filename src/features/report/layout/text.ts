import { truncateText, wrapText } from './lineBreaking';
import { addHeading, type Block } from './pagination';
import { CONTENT_WIDTH } from './paper';

/** `widthFactor` allows for bold letters, and for a system font that is wider than estimated. */
export const TEXT_STYLES = {
  lead: { fontSize: 9.5, lineHeight: 13.5, widthFactor: 1 },
  body: { fontSize: 8.5, lineHeight: 11.5, widthFactor: 1.04 },
  muted: { fontSize: 8.5, lineHeight: 11.5, widthFactor: 1.04 },
  strong: { fontSize: 8.5, lineHeight: 11.5, widthFactor: 1.12 },
  caption: { fontSize: 7, lineHeight: 9.5, widthFactor: 1 },
};

type TextStyle = keyof typeof TEXT_STYLES;

const SECTION_HEADING_HEIGHT = 27;
const PARAGRAPH_SPACING = 3;

/** For element content. User text never goes into an attribute. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function convertToEms(width: number, style: TextStyle): number {
  return width / (TEXT_STYLES[style].fontSize * TEXT_STYLES[style].widthFactor);
}

/** Returns one element for each line. A line has a fixed height and never wraps again. */
export function renderLines(text: string, style: TextStyle, width: number): string[] {
  return wrapText(text, convertToEms(width, style)).map(
    (line) => `<p class="${style}">${escapeHtml(line)}</p>`,
  );
}

export function truncateToWidth(text: string, style: TextStyle, width: number): string {
  return truncateText(text, convertToEms(width, style));
}

/** Returns a block for each line, so that a paragraph of any length can cross pages. */
export function buildParagraph(text: string, style: TextStyle): Block[] {
  return renderLines(text, style, CONTENT_WIDTH).map((html, index) => ({
    html,
    height: TEXT_STYLES[style].lineHeight + (index === 0 ? PARAGRAPH_SPACING : 0),
  }));
}

export function renderTitle(title: string, detail: string): string {
  return `<h2>${escapeHtml(title)} <small>${escapeHtml(detail)}</small></h2>`;
}

/** A section with no blocks leaves no heading. */
export function buildSection(title: string, detail: string, blocks: Block[]): Block[] {
  const heading = {
    html: renderTitle(title, detail),
    continuedHtml: renderTitle(title, 'continued'),
    height: SECTION_HEADING_HEIGHT,
  };
  return addHeading(heading, blocks);
}
