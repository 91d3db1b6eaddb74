import { palette } from './palette';

const { paper, ink, herb, green, amber, red, grey, blue, sand, mint, rose } = palette;

export type Tone = 'low' | 'moderate' | 'high' | 'unknown' | 'experiment' | 'selected';
export type Tint = 'sand' | 'mint' | 'rose';

export type ColorRole =
  | 'page'
  | 'card'
  | 'track'
  | 'outline'
  | 'text'
  | 'secondary'
  | 'action'
  | 'onAction'
  | 'segmentTrack'
  | 'segment'
  | 'scrim';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorRole, string>;
  /** `text` is readable on `fill`, on a card and on the page. */
  tones: Record<Tone, { text: string; graphic: string; fill: string }>;
  /** Backgrounds for artwork. */
  tints: Record<Tint, string>;
  /** The `boxShadow` of sheets and toasts. */
  shadow: string;
}

export const lightTheme: Theme = {
  scheme: 'light',
  colors: {
    page: paper[96],
    card: paper[99],
    track: paper[90],
    outline: paper[81],
    text: ink[12],
    secondary: ink[42],
    action: herb[37],
    onAction: paper[99],
    segmentTrack: paper[90],
    segment: paper[99],
    scrim: 'rgba(16, 14, 11, 0.4)',
  },
  tones: {
    low: { text: green[37], graphic: green[55], fill: green[92] },
    moderate: { text: amber[33], graphic: amber[57], fill: amber[92] },
    high: { text: red[31], graphic: red[49], fill: red[89] },
    unknown: { text: grey[36], graphic: grey[56], fill: grey[92] },
    experiment: { text: blue[33], graphic: blue[51], fill: blue[90] },
    selected: { text: herb[27], graphic: herb[37], fill: herb[92] },
  },
  tints: { sand: sand[91], mint: mint[92], rose: rose[90] },
  shadow: '0 0 28px rgba(29, 32, 28, 0.14)',
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    page: paper[8],
    card: paper[14],
    track: paper[21],
    outline: paper[35],
    text: ink[90],
    secondary: ink[68],
    action: herb[76],
    onAction: herb[11],
    segmentTrack: paper[4],
    segment: paper[21],
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
  tones: {
    low: { text: green[83], graphic: green[55], fill: green[20] },
    moderate: { text: amber[85], graphic: amber[70], fill: amber[21] },
    high: { text: red[79], graphic: red[49], fill: red[18] },
    unknown: { text: grey[80], graphic: grey[56], fill: grey[20] },
    experiment: { text: blue[79], graphic: blue[51], fill: blue[19] },
    selected: { text: herb[87], graphic: herb[76], fill: herb[22] },
  },
  tints: { sand: sand[21], mint: mint[21], rose: rose[20] },
  shadow: `0 -1px 0 ${paper[21]}, 0 0 28px rgba(0, 0, 0, 0.4)`,
};
