/** HTML that is drawn in a box of exactly `height` points. */
export interface Box {
  html: string;
  height: number;
}

export interface Heading extends Box {
  /** Replaces `html` on each page after the heading's first. */
  continuedHtml?: string;
}

/** A box that is never split. */
export interface Block extends Box {
  /** Outermost first. Each is drawn once on every page that has one of its blocks. */
  headings?: Heading[];
}

export function addHeading(heading: Heading, blocks: Block[]): Block[] {
  return blocks.map(({ html, height, headings = [] }) => ({
    html,
    height,
    headings: [heading, ...headings],
  }));
}

function sumHeights(boxes: Box[]): number {
  return boxes.reduce((sum, box) => sum + box.height, 0);
}

/** Fills pages in order. A heading is placed with its next block, so it never ends a page. */
export function paginateBlocks(blocks: Block[], pageHeight: number): Box[][] {
  const pages: Box[][] = [];
  const lastPageByHeading = new Map<Heading, Box[]>();
  for (const block of blocks) {
    const listMissingHeadings = (page: Box[]) =>
      (block.headings ?? []).filter((heading) => lastPageByHeading.get(heading) !== page);

    let page = pages.at(-1);
    if (!page || sumHeights([...page, ...listMissingHeadings(page), block]) > pageHeight) {
      page = [];
      pages.push(page);
    }
    for (const heading of listMissingHeadings(page)) {
      const { html, continuedHtml = html, height } = heading;
      page.push({ html: lastPageByHeading.has(heading) ? continuedHtml : html, height });
      lastPageByHeading.set(heading, page);
    }
    page.push(block);
  }
  return pages;
}
