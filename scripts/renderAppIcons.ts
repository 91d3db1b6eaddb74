/** Renders the app icon and the splash images from the leaf mark. */

import sharp from 'sharp';

import { LEAF_MARK } from '@/design-system/leafMarkPath';
import { darkTheme, lightTheme } from '@/design-system/tokens/theme';

interface IconStyle {
  color: string;
  background?: string;
  /** The space around the 100-unit mark, in its own units. */
  margin: number;
}

const ICONS: Record<string, IconStyle> = {
  icon: { color: lightTheme.colors.page, background: lightTheme.colors.action, margin: 16 },
  'adaptive-icon': { color: lightTheme.colors.page, margin: 42 },
  'splash-light': { color: lightTheme.colors.action, margin: 14 },
  'splash-dark': { color: darkTheme.colors.action, margin: 14 },
};

function buildSvg({ color, margin }: IconStyle): string {
  const edge = 100 + 2 * margin;
  const leaflets = LEAF_MARK.leafletTransforms.map(
    (transform) => `<path d="${LEAF_MARK.leaflet}" transform="${transform}" fill="${color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
      viewBox="${-margin} ${-margin} ${edge} ${edge}">
    ${leaflets.join('')}
    <path d="${LEAF_MARK.stem}" fill="none" stroke="${color}"
      stroke-width="${LEAF_MARK.stemWidth}" stroke-linecap="round"/>
  </svg>`;
}

for (const [name, style] of Object.entries(ICONS)) {
  void sharp(Buffer.from(buildSvg(style)))
    .flatten(style.background ? { background: style.background } : false)
    .toFile(`assets/${name}.png`);
}
