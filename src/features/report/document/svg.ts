import { escapeHtml } from '../layout/text';

interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

interface LabelOptions extends Point {
  anchor?: 'start' | 'middle' | 'end';
  className?: 'axis' | 'count' | 'label';
}

/** One unit of the drawing is one point. */
export function renderSvg({ width, height }: Size, shapes: string[]): string {
  return `<svg width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}">${shapes.join('')}</svg>`;
}

export function renderRectangle(
  className: 'bar' | 'track' | 'grid',
  { x, y, width, height }: Point & Size,
): string {
  return `<rect class="${className}" x="${x}" y="${y}" width="${width}" height="${height}"/>`;
}

export function renderLabel(
  text: string,
  { x, y, anchor = 'start', className = 'axis' }: LabelOptions,
): string {
  return `<text class="${className}" x="${x}" y="${y}" text-anchor="${anchor}">${escapeHtml(text)}</text>`;
}
