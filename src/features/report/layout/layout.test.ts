import * as fc from 'fast-check';

import { truncateText, wrapText } from './lineBreaking';
import { addHeading, paginateBlocks } from './pagination';
import { getContentHeight, getDefaultPaper } from './paper';
import { buildRow } from './table';

const removeSpaces = (text) => text.replace(/\s/g, '');
const listHtml = (pages) => pages.map((page) => page.map(({ html }) => html));
const buildBlocks = (...names) => names.map((html) => ({ html, height: 10 }));

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(wrapText('garlic bread and soup', 6)).toEqual(['garlic bread', 'and soup']);
  });

  it('keeps line breaks and drops blank lines', () => {
    expect(wrapText('one\r\n\r\ntwo\n', 20)).toEqual(['one', 'two']);
  });

  it('breaks text that has no spaces', () => {
    expect(wrapText('味噌汁と焼き魚', 4.5)).toEqual(['味噌汁と', '焼き魚']);
  });

  it.each(['👩🏽‍🍳', '🇳🇿', 'e\u0301'])('does not break inside %s', (grapheme) => {
    expect(wrapText(grapheme.repeat(2), 0.1)).toEqual([grapheme, grapheme]);
  });

  it('loses no character of any text at any width', () => {
    const words = fc.array(fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(words, fc.integer({ min: 1, max: 40 }), (parts, maxWidth) => {
        const text = parts.join(' ');
        expect(removeSpaces(wrapText(text, maxWidth).join(''))).toBe(removeSpaces(text));
      }),
    );
  });
});

describe('truncateText', () => {
  it('returns text that fits unchanged', () => {
    expect(truncateText('garlic bread', 7)).toBe('garlic bread');
  });

  it('ends longer text with an ellipsis', () => {
    expect(truncateText('garlic bread and soup', 7)).toBe('garlic bread…');
  });
});

describe('paginateBlocks', () => {
  const heading = { html: 'title', continuedHtml: 'continued', height: 10 };

  it('moves a block that does not fit to the next page', () => {
    expect(listHtml(paginateBlocks(buildBlocks('a', 'b', 'c'), 25))).toEqual([['a', 'b'], ['c']]);
  });

  it('repeats a heading on each page of its blocks', () => {
    const pages = paginateBlocks(addHeading(heading, buildBlocks('a', 'b', 'c')), 30);
    expect(listHtml(pages)).toEqual([
      ['title', 'a', 'b'],
      ['continued', 'c'],
    ]);
  });

  it('does not end a page with a heading', () => {
    const blocks = [...buildBlocks('a', 'b'), ...addHeading(heading, buildBlocks('c'))];
    expect(listHtml(paginateBlocks(blocks, 30))).toEqual([
      ['a', 'b'],
      ['title', 'c'],
    ]);
  });
});

describe('buildRow', () => {
  it('splits a row of 2,000 lines into blocks that fit on a page', () => {
    const blocks = buildRow([{ label: 'Note', width: 200 }], ['z\n'.repeat(2000)]);
    expect(blocks.flatMap(({ html }) => html.match(/>z</g))).toHaveLength(2000);
    expect(Math.max(...blocks.map(({ height }) => height))).toBeLessThan(
      getContentHeight('letter'),
    );
  });
});

describe('getDefaultPaper', () => {
  it.each([
    ['US', 'letter'],
    ['GB', 'a4'],
    [null, 'a4'],
  ])('maps region %s to %s', (regionCode, expectedPaper) => {
    expect(getDefaultPaper(regionCode)).toBe(expectedPaper);
  });
});
