/** Every length in the report's layout is in points. */

export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export type Paper = keyof typeof PAPER_SIZES;

/** The same on both papers, so that lines break at the same words. */
export const CONTENT_WIDTH = 510;
export const TOP_MARGIN = 32;
export const FOOTER_HEIGHT = 35;
/** Left outside the page's box, so that a print engine's rounding never adds a blank page. */
export const BOTTOM_MARGIN = 24;

const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'PR', 'VE'];

export function getDefaultPaper(regionCode: string | null): Paper {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
}

export function getContentHeight(paper: Paper): number {
  return PAPER_SIZES[paper].height - TOP_MARGIN - FOOTER_HEIGHT - BOTTOM_MARGIN;
}
