import { darkTheme, lightTheme } from './theme';

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colorPair) {
  const luminances = colorPair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([lightTheme, darkTheme])(
  'gives all $scheme text a contrast of 4.5',
  ({ colors, tones }) => {
    const textColors = [
      colors.text,
      colors.secondary,
      colors.action,
      ...Object.values(tones).map((tone) => tone.text),
    ];
    const surfaces = [colors.page, colors.card, colors.segmentTrack, colors.segment];
    const colorPairs = [
      ...textColors.flatMap((text) => surfaces.map((surface) => [text, surface])),
      ...Object.values(tones).map((tone) => [tone.text, tone.fill]),
      [colors.onAction, colors.action],
      [colors.onAction, tones.high.text],
    ];

    expect(colorPairs.filter((pair) => computeContrast(pair) < 4.5)).toEqual([]);
  },
);
